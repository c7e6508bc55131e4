import { MINUTE_MS, SECOND_MS, type LocationFix } from '@patiyol/shared'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { hasPositionAccess } from '../../services/location/location-access'
import { usePlatform } from '../use-service-context'
import { useLocationAccess } from './use-location-access'

const POSITION_QUERY_KEY = ['current-position']
const FIX_TIMEOUT_MS = 10 * SECOND_MS
const MAX_FALLBACK_AGE_MS = 2 * MINUTE_MS

interface CurrentPositionState {
  /** Null without permission, and until the first fix. */
  position: LocationFix | null
  isLocating: boolean
  refreshPosition: () => Promise<LocationFix | null>
}

/** Never prompts. Reads on mount and on each foreground, and continuously while `isWatching`. */
export function useCurrentPosition({ isWatching = false } = {}): CurrentPositionState {
  const { clock, location } = usePlatform()
  const queryClient = useQueryClient()
  const { access } = useLocationAccess()
  const hasAccess = hasPositionAccess(access)
  const query = useQuery({
    queryKey: POSITION_QUERY_KEY,
    async queryFn() {
      const fix = await location.getCurrentFix(FIX_TIMEOUT_MS)
      const lastFix = queryClient.getQueryData<LocationFix | null>(POSITION_QUERY_KEY)
      return (
        fix ??
        (lastFix && clock.getTimestampMs() - lastFix.t < MAX_FALLBACK_AGE_MS ? lastFix : null)
      )
    },
    enabled: hasAccess,
  })

  useEffect(() => {
    if (!hasAccess || !isWatching) return undefined
    return location.watchFixes(fix => queryClient.setQueryData(POSITION_QUERY_KEY, fix))
  }, [hasAccess, isWatching, location, queryClient])

  const position = (hasAccess && query.data) || null
  return {
    position,
    isLocating:
      !position && (access === undefined || (hasAccess && (query.isPending || query.isFetching))),
    refreshPosition: async () => (await query.refetch()).data ?? null,
  }
}
