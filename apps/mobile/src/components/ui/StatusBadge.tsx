import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../hooks/use-theme'
import { TONES, type Tone } from '../../theme/colors'
import { AppText } from './AppText'
import { Icon } from './Icon'

interface StatusBadgeProps {
  label: string
  tone: Tone
  icon?: LucideIcon
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps): ReactElement {
  const palette = usePalette()
  const { foreground, background } = TONES[tone]
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1.5"
      style={{ backgroundColor: palette[background] }}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <AppText variant="captionStrong" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  )
}
