import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { usePalette } from '../../hooks/use-theme'
import { insertNoBreakSpaces } from '../../i18n/line-breaks'
import type { ColorName } from '../../theme/colors'
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  /** Fixed-width digits, for numbers that change while visible. */
  isTabular?: boolean
}

export function AppText({
  variant = 'body',
  color = 'on-surface',
  isTabular,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette()
  const variantStyle = TEXT_VARIANTS[variant]
  return (
    <Text
      // As in the system's own type ramps, large text grows less than body text.
      maxFontSizeMultiplier={variantStyle.fontSize >= 24 ? 1.4 : 2}
      style={[
        variantStyle,
        { color: palette[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  )
}
