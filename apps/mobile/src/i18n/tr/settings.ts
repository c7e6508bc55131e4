import type { settings as source } from '../en/settings'
import type { Translation } from '../translation'

export const settings: Translation<typeof source> = {
  title: 'Ayarlar',
  appearance: 'Görünüm',
  theme: 'Tema',
  themes: { light: 'Açık', oled: 'Koyu (OLED)' },
  language: 'Dil',
  languages: { system: 'Cihaz dili', tr: 'Türkçe', en: 'English' },
  walks: 'Yürüyüş',
  walkerWeight: 'Kilon',
  walkerWeightField: 'Kilon (kg)',
  walkerWeightHint: 'Yalnızca kalori tahmini için kullanılır',
  invalidWalkerWeight: '{{min}} ile {{max}} kg arasında bir değer yaz.',
}
