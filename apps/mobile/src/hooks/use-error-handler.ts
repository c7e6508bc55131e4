import { use, useCallback } from 'react'
import { ServiceReactContext } from '../providers/ServiceProvider'
import { recordError } from '../services/crash-reports'
import { showToast } from '../store/overlay-store'

// One rejection reaches both its mutation and the press handler that awaited it.
const handledErrors = new WeakSet<object>()

/** For an error that the caller presents itself, such as a refusal from the server. */
export function markErrorHandled(error: unknown): void {
  if (error instanceof Object) handledErrors.add(error)
}

/** Returns a handler that records an unexpected error and shows `message` in a toast. */
export function useErrorHandler(): (error: unknown, message?: string) => void {
  // Null on the start-up error screen, which renders without a database.
  const context = use(ServiceReactContext)
  return useCallback(
    (error, message) => {
      if (!context || (error instanceof Object && handledErrors.has(error))) return
      markErrorHandled(error)
      recordError(context.platform, error)
      showToast({ message: message ?? context.i18n.t('common.errors.action'), isError: true })
    },
    [context]
  )
}
