import { use, useRef, useState } from 'react'
import type { HapticKind } from '../platform/feedback'
import { ServiceReactContext } from '../providers/ServiceProvider'
import { useErrorHandler } from './use-error-handler'

interface PressHandler {
  handlePress: () => void
  isPending: boolean
}

/** While a promise returned by `onPress` is pending, further presses are ignored. */
export function usePressHandler(onPress: () => unknown, haptic?: HapticKind): PressHandler {
  const context = use(ServiceReactContext)
  const handleError = useErrorHandler()
  const isLockedRef = useRef(false)
  const [isPending, setIsPending] = useState(false)

  function handlePress(): void {
    if (isLockedRef.current) return
    if (haptic) context?.platform.haptics.playHaptic(haptic)
    const result = onPress()
    if (!(result instanceof Object && 'then' in result)) return
    isLockedRef.current = true
    setIsPending(true)
    void Promise.resolve(result)
      .catch(handleError)
      .finally(() => {
        isLockedRef.current = false
        setIsPending(false)
      })
  }
  return { handlePress, isPending }
}
