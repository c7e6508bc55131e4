import type { Coordinates } from '@patiyol/shared'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { getSnapshotCells, refreshHazardSnapshot } from '../../services/hazards/hazard-snapshot'
import { useIsOnline } from '../server/use-is-online'
import { useItemEvents } from '../server/use-live-cells'
import { useServiceContext } from '../use-service-context'

/** Stores the hazards around `position`, so that a walk that starts offline still has warnings. */
export function useHazardPrefetch(
  position: Coordinates | null,
  { refreshesOnFocus = false } = {}
): void {
  const context = useServiceContext()
  const isOnline = useIsOnline()
  const isVisible = useIsFocused() && position !== null

  function refreshSnapshot(isForced: boolean): void {
    if (position) void refreshHazardSnapshot(context, position, { isForced })
  }
  const handleChange = useEffectEvent(refreshSnapshot)
  useEffect(() => {
    if (isVisible && refreshesOnFocus) handleChange(true)
  }, [isVisible, refreshesOnFocus])
  useEffect(() => handleChange(false), [isOnline, position])
  useItemEvents(isVisible ? getSnapshotCells(position) : [], events => {
    if (!events || events.some(event => event.kind === 'hazard')) refreshSnapshot(true)
  })
}
