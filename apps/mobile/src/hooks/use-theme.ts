import { use } from 'react'
import { ThemeNameContext } from '../providers/ThemeProvider'
import { PALETTES, type Palette, type ThemeName } from '../theme/colors'

export function useThemeName(): ThemeName {
  return use(ThemeNameContext)
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()]
}
