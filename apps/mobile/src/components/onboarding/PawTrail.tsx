import PawPrint from 'lucide-react-native/icons/paw-print'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { usePalette } from '../../hooks/use-theme'
import { Icon } from '../ui/Icon'

const STEP_DURATION_MS = 180
const STEPS = [
  { left: 20, top: 84, angleDegrees: 10 },
  { left: 70, top: 58, angleDegrees: 35 },
  { left: 125, top: 60, angleDegrees: 50 },
  { left: 180, top: 50, angleDegrees: 15 },
  { left: 226, top: 16, angleDegrees: 0 },
]

function PawStep({
  left,
  top,
  angleDegrees,
  index,
}: (typeof STEPS)[number] & { index: number }): ReactElement {
  const progress = useSharedValue(0)
  useEffect(
    () =>
      progress.set(
        withDelay(index * STEP_DURATION_MS, withTiming(1, { duration: STEP_DURATION_MS }))
      ),
    [index, progress]
  )
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${angleDegrees}deg` }, { scale: 1.4 - 0.4 * progress.get() }],
  }))
  return (
    <Animated.View style={[{ position: 'absolute', left, top }, animatedStyle]}>
      <Icon icon={PawPrint} color="on-primary" size={30} />
    </Animated.View>
  )
}

export function PawTrail(): ReactElement {
  const palette = usePalette()
  return (
    <View aria-hidden className="h-[134px] w-[280px]">
      <Svg width={280} height={134}>
        <Path
          d="M34 100C70 66 100 72 140 75S210 66 242 31"
          fill="none"
          stroke={palette.primary}
          strokeWidth={58}
          strokeLinecap="round"
        />
      </Svg>
      {STEPS.map((step, index) => (
        <PawStep key={step.left} index={index} {...step} />
      ))}
    </View>
  )
}
