import { PALETTES, type ThemeName } from '@patiyol/mobile/src/theme/colors'
import type { CSSProperties } from 'react'

export const SCREEN_ELEMENT_ID = 'phone-screen'

/** The app's colour tokens as CSS variables, for DOM outside the app's theme view. */
export function getThemeStyle(themeName: ThemeName): CSSProperties {
  const variables = Object.entries(PALETTES[themeName]).map(([name, color]) => [
    `--color-${name}`,
    color,
  ])
  return { ...Object.fromEntries(variables), colorScheme: themeName === 'oled' ? 'dark' : 'light' }
}
