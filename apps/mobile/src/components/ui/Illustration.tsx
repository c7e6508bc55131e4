import type { LucideIcon } from 'lucide-react-native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { usePalette } from '../../hooks/use-theme'
import { TONES, type Tone } from '../../theme/colors'
import { Icon } from './Icon'
import { IconTile } from './IconTile'

/** On a shorter window the full drawing pushes an empty state's action out of view. */
const MIN_WINDOW_HEIGHT = 700

export function Illustration({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  const palette = usePalette()
  const { foreground, background } = TONES[tone]
  const windowHeight = useWindowDimensions().height
  if (windowHeight < MIN_WINDOW_HEIGHT) return <IconTile icon={icon} tone={tone} size={48} />
  return (
    <View aria-hidden className="h-[140px] w-[200px]">
      <Svg width={200} height={140} viewBox="0 0 200 140">
        <Path
          d="M42 58C46 22 80 4 114 9c33 5 52 32 48 64-4 35-30 60-66 58-35-2-58-36-54-73Z"
          fill={palette[background]}
        />
        <Path
          d="M8 118c26 14 44-10 72 2s70 12 88-18 4-40 12-52"
          fill="none"
          stroke={palette.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
        <Circle cx={30} cy={36} r={9} fill={palette['warning-tint']} />
        <Circle cx={16} cy={64} r={5} fill={palette['info-tint']} />
      </Svg>
      <View className="absolute left-[62px] top-[28px] h-20 w-20 items-center justify-center rounded-sheet bg-surface">
        <Icon icon={icon} color={foreground} size={40} />
      </View>
      <View className="absolute right-0 top-[18px]">
        <Icon icon={PawPrint} color="primary" size={24} />
      </View>
    </View>
  )
}
