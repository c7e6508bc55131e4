import PawPrint from 'lucide-react-native/icons/paw-print'
import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { BrandMark } from '../ui/BrandMark'
import { Icon } from '../ui/Icon'

const STEP_DURATION_MS = 180
const PAW_STEPS = [
  { stepIndex: 0, left: 4, top: 78 },
  { stepIndex: 1, left: 44, top: 56 },
  { stepIndex: 3, left: 212, top: 28 },
  { stepIndex: 4, left: 252, top: 6 },
]

function AnimatedStep({
  stepIndex,
  left,
  top,
  children,
}: PropsWithChildren<(typeof PAW_STEPS)[number]>): ReactElement {
  const progress = useSharedValue(0)
  useEffect(
    () =>
      progress.set(
        withDelay(stepIndex * STEP_DURATION_MS, withTiming(1, { duration: STEP_DURATION_MS }))
      ),
    [stepIndex, progress]
  )
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 1.3 - 0.3 * progress.get() }],
  }))
  return (
    <Animated.View style={[{ position: 'absolute', left, top }, animatedStyle]}>
      {children}
    </Animated.View>
  )
}

export function SplashAnimation(): ReactElement {
  return (
    <View aria-hidden className="mb-2 h-28 w-[280px]">
      {PAW_STEPS.map(step => (
        <AnimatedStep key={step.stepIndex} {...step}>
          <Icon icon={PawPrint} color="primary" size={24} />
        </AnimatedStep>
      ))}
      <AnimatedStep stepIndex={2} left={84} top={0}>
        <BrandMark size={112} />
      </AnimatedStep>
    </View>
  )
}
