export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { light: 'Light', oled: 'Dark (OLED)' },
  language: 'Language',
  languages: { system: 'Device', tr: 'Türkçe', en: 'English' },
  walks: 'Walks',
  walkerWeight: 'Your weight',
  walkerWeightField: 'Your weight (kg)',
  walkerWeightHint: 'Used only to estimate your calories',
  invalidWalkerWeight: 'Enter a weight from {{min}} to {{max}} kg.',
} as const
