import { clsx } from 'clsx'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'

export interface FieldProps {
  label: string
  error?: string
  hint?: string
  /** For layout, such as `flex-1`. */
  className?: string
}

export function getInputClassName(error: string | undefined): string {
  return clsx('min-h-12 rounded-input border bg-surface', error ? 'border-error' : 'border-outline')
}

export function Field({
  label,
  error,
  hint,
  className,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      <AppText variant="smallStrong" color="on-surface-variant">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="small" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="on-surface-variant">
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}
