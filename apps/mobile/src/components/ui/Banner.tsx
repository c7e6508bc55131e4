import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../hooks/use-theme'
import { TONES, type Tone } from '../../theme/colors'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface BannerProps {
  message: string
  detail?: string
  tone?: Tone
  icon?: LucideIcon
  onPress?: () => unknown
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon,
  onPress,
}: BannerProps): ReactElement {
  const palette = usePalette()
  const { foreground, background } = TONES[tone]
  const isAlert = tone === 'error' || tone === 'warning'
  const content = (
    <View
      role={isAlert && !onPress ? 'alert' : undefined}
      className="min-h-12 flex-row items-center gap-3 rounded-input p-3"
      style={{ backgroundColor: palette[background] }}
    >
      <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} color={foreground} />
      <View className="flex-1">
        <AppText variant="smallStrong" color={foreground}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="small" color={foreground}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} color={foreground} />}
    </View>
  )
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content
}
