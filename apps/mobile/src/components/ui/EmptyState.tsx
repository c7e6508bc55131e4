import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '../../theme/colors'
import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { Illustration } from './Illustration'

export interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  tone?: Tone
  action?: ButtonProps
  /** Secondary actions. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-2">
      <Illustration icon={icon} tone={tone} />
      <AppText variant="heading" role="heading" aria-level={2} className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="on-surface-variant" className="text-center">
        {message}
      </AppText>
      <View className="mt-4 gap-2 self-stretch">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  )
}
