import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { usePressHandler } from '../../hooks/use-press-handler'
import { usePalette } from '../../hooks/use-theme'
import type { HapticKind } from '../../platform/feedback'
import type { ColorName } from '../../theme/colors'
import { AppText } from './AppText'
import { Icon } from './Icon'

const VARIANTS = {
  primary: { className: 'border-transparent bg-primary', color: 'on-primary' },
  outline: { className: 'border-outline bg-transparent', color: 'on-surface' },
  tonal: { className: 'border-transparent bg-primary-tint', color: 'primary-text' },
  neutral: { className: 'border-transparent bg-surface-variant', color: 'on-surface' },
  destructive: { className: 'border-transparent bg-error-tint', color: 'error' },
  text: { className: 'border-transparent bg-transparent', color: 'primary-text' },
} as const satisfies Record<string, { className: string; color: ColorName }>

const SIZE_CLASSES = { small: 'min-h-11 px-3', medium: 'min-h-12 px-4', large: 'min-h-14 px-3' }
const PRESS_SPRING = { duration: 150, dampingRatio: 0.8 }

export interface ButtonProps {
  label: string
  /** When it returns a promise, the button is busy until that settles. */
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZE_CLASSES
  icon?: LucideIcon
  isDisabled?: boolean
  haptic?: HapticKind
  accessibilityLabel?: string
  /** For layout, such as `flex-1`. */
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  haptic,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const palette = usePalette()
  const { handlePress, isPending } = usePressHandler(onPress, haptic)
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  const { className: variantClassName, color } = VARIANTS[variant]

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(0.97, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      className={clsx('rounded-card active:opacity-80', isDisabled && 'opacity-40', className)}
    >
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>
        <View
          className={clsx(
            'min-w-16 grow flex-row items-center justify-center gap-2 rounded-card border py-2',
            SIZE_CLASSES[size],
            variantClassName
          )}
        >
          {isPending && size !== 'small' ? (
            <ActivityIndicator aria-hidden color={palette[color]} />
          ) : (
            icon && <Icon icon={icon} color={color} size={size === 'small' ? 16 : 20} />
          )}
          <AppText
            variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
            color={color}
            className="shrink text-center"
          >
            {label}
          </AppText>
        </View>
      </Animated.View>
    </Pressable>
  )
}
