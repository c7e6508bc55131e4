import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { usePressHandler } from '../../hooks/use-press-handler'
import type { HapticKind } from '../../platform/feedback'

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown
  haptic?: HapticKind
}

export function Touchable({ onPress, haptic, className, ...props }: TouchableProps): ReactElement {
  const { handlePress } = usePressHandler(onPress, haptic)
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className={clsx('active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  )
}
