import type { Coordinates } from '@patiyol/shared'
import { useEffect } from 'react'
import { refreshHazardSnapshot } from '../../services/hazards/hazard-snapshot'
import { useIsOnline } from '../server/use-is-online'
import { useServiceContext } from '../use-service-context'

/** Stores the hazards around `position`, so that a walk that starts offline still has warnings. */
export function useHazardPrefetch(position: Coordinates | null): void {
  const context = useServiceContext()
  const isOnline = useIsOnline()
  useEffect(() => {
    if (position) void refreshHazardSnapshot(context, position)
  }, [context, isOnline, position])
}
