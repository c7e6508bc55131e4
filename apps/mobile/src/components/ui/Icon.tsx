import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../hooks/use-theme'
import type { ColorName } from '../../theme/colors'

interface IconProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
}

export function Icon({ icon: Glyph, color = 'on-surface', size = 20 }: IconProps): ReactElement {
  const palette = usePalette()
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  )
}
