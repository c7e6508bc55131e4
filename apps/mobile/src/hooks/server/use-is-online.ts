import { useCallback, useSyncExternalStore } from 'react'
import { usePlatform } from '../use-service-context'

export function useIsOnline(): boolean {
  const { connectivity } = usePlatform()
  const subscribe = useCallback(
    (listener: () => void) => connectivity.subscribe(listener),
    [connectivity]
  )
  return useSyncExternalStore(subscribe, () => connectivity.isOnline())
}
