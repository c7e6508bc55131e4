import { getActiveDurationMs, getWalkTotals, type WalkTotals } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState, useSyncExternalStore, useCallback } from 'react'
import { loadActiveWalk } from '../../services/walks/walk-actions'
import { getWalkRecorder, type ActiveWalk } from '../../services/walks/walk-recorder'
import { useSetting } from '../settings/use-settings'
import { useErrorHandler } from '../use-error-handler'
import { usePlatform, useServiceContext } from '../use-service-context'

/** Renders nothing while the phone is in a pocket, and catches up on the next foreground. */
function useWalkSelector<Value>(selectValue: (walk: ActiveWalk | null) => Value): Value {
  const context = useServiceContext()
  const { lifecycle } = context.platform
  const { store } = getWalkRecorder(context)
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        store.subscribe(() => lifecycle.isForeground() && listener()),
        lifecycle.subscribe(listener),
      ]
      return () => subscriptions.forEach(unsubscribe => unsubscribe())
    },
    [lifecycle, store]
  )
  return useSyncExternalStore(subscribe, () => selectValue(store.getState().walk ?? null))
}

/** Re-renders with each fix. */
export function useActiveWalk(): ActiveWalk | null {
  return useWalkSelector(walk => walk)
}

export function useHasActiveWalk(): boolean {
  return useWalkSelector(walk => walk !== null)
}

/** Re-renders about once a second. */
export function useLiveTotals({
  session,
  isInterrupted,
}: ActiveWalk): WalkTotals & { nowMs: number } {
  const { clock } = usePlatform()
  const walkerWeightKg = useSetting('walkerWeightKg')
  const [clockMs, setClockMs] = useState(() => clock.getTimestampMs())
  useEffect(() => clock.subscribe(() => setClockMs(clock.getTimestampMs())), [clock])

  const nowMs = isInterrupted ? session.lastEventMs : Math.max(clockMs, session.lastEventMs)
  const distanceM = session.track.path?.distanceM ?? 0
  return { nowMs, ...getWalkTotals(distanceM, getActiveDurationMs(session, nowMs), walkerWeightKg) }
}

/** Opens an unfinished walk at launch, unless a link or a notification has opened another screen. */
export function useWalkRecovery(): void {
  const context = useServiceContext()
  const navigation = useNavigation()
  const handleError = useErrorHandler()
  const openWalk = useEffectEvent((walk: ActiveWalk | null) => {
    if (walk && navigation.isFocused()) navigation.navigate('ActiveWalk')
  })
  useEffect(() => {
    loadActiveWalk(context).then(walk => openWalk(walk), handleError)
  }, [context, handleError])
}
