import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold }

interface TextVariantStyle {
  fontFamily: keyof typeof FONT_ASSETS
  fontSize: number
  lineHeight: number
}

export const TEXT_VARIANTS = {
  hero: { fontFamily: 'Inter_700Bold', fontSize: 56, lineHeight: 64 },
  display: { fontFamily: 'Inter_700Bold', fontSize: 30, lineHeight: 38 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 28 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextVariantStyle>
export type TextVariant = keyof typeof TEXT_VARIANTS
