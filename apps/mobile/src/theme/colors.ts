import tokens from './tokens.json'

export const THEME_NAMES = ['light', 'oled'] as const
export type ThemeName = (typeof THEME_NAMES)[number]
export type ColorName = keyof typeof tokens.palettes.light
export type Palette = Record<ColorName, string>

export const PALETTES: Record<ThemeName, Palette> = tokens.palettes

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  primary: { foreground: 'primary-text', background: 'primary-tint' },
  success: { foreground: 'success', background: 'success-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  error: { foreground: 'error', background: 'error-tint' },
  info: { foreground: 'info', background: 'info-tint' },
  neutral: { foreground: 'on-surface-variant', background: 'surface-variant' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>
export type Tone = keyof typeof TONES
