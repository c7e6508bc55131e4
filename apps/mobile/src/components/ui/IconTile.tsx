import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../hooks/use-theme'
import { TONES, type Tone } from '../../theme/colors'
import { Icon } from './Icon'

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const palette = usePalette()
  const { foreground, background } = TONES[tone]
  return (
    <View
      className="items-center justify-center rounded-input"
      style={{ width: size, height: size, backgroundColor: palette[background] }}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  )
}
