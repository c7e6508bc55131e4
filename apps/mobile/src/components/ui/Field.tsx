import { clsx } from 'clsx'
import { use, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'
import { RevealErrorContext } from './ScreenScrollView'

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

function FieldError({ message }: { message: string }): ReactElement {
  const revealError = use(RevealErrorContext)
  const viewRef = useRef<View>(null)
  useEffect(() => {
    if (viewRef.current) revealError?.(viewRef.current)
  }, [revealError])

  return (
    <View ref={viewRef}>
      <AppText role="alert" variant="small" color="error">
        {message}
      </AppText>
    </View>
  )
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
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="small" color="on-surface-variant">
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}
