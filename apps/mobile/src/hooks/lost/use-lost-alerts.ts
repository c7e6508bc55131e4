import {
  getCircleBoundingBox,
  getDistanceM,
  getLostAlertStatus,
  getQueryCells,
  LOST_ALERT_RADIUS_M,
  roundDevicePosition,
  type Coordinates,
  type LostAlert,
} from '@patiyol/shared'
import type { QueryKey } from '@tanstack/react-query'
import { useMemo } from 'react'
import { fetchNearbyLostAlerts, fetchOwnLostAlerts } from '../../api/lost-alerts'
import { useLiveCells } from '../server/use-live-cells'
import { useServerQuery } from '../server/use-server-query'
import { useSingleEntryQuery } from '../server/use-single-entry-query'
import { useClock } from '../use-clock'

export function getLostAlertKey({ id }: Pick<LostAlert, 'id'>): QueryKey {
  return ['lost', 'detail', id]
}

export const LOST_ALERT_MUTATION_OPTIONS = {
  invalidatedKeys: [['lost']],
  getResultKey: getLostAlertKey,
}

/** The account's active alerts, wherever they are. */
export function useOwnLostAlerts(): LostAlert[] {
  const { nowMs } = useClock()
  const { data } = useServerQuery(['lost', 'own'], fetchOwnLostAlerts, { requiresSignIn: true })
  return useMemo(
    () => data?.filter(alert => getLostAlertStatus(alert, nowMs) === 'active') ?? [],
    [data, nowMs]
  )
}

/** The account's own active alerts, and those of others within 5 km of `viewer`. */
export function useVisibleLostAlerts(viewer: Coordinates, isEnabled: boolean): LostAlert[] {
  const { nowMs } = useClock()
  const ownAlerts = useOwnLostAlerts()
  // Rounded like the position that selects push recipients, so that a push and its pin agree.
  const { lat, lng } = roundDevicePosition(viewer)
  const nearbyAlerts = useSingleEntryQuery(
    ['lost', 'nearby'],
    isEnabled ? { lat, lng } : null,
    fetchNearbyLostAlerts
  ).data?.response
  const cells = useMemo(
    () => getQueryCells(getCircleBoundingBox({ lat, lng }, LOST_ALERT_RADIUS_M)) ?? [],
    [lat, lng]
  )
  useLiveCells(isEnabled ? cells : [])

  return useMemo(
    () =>
      ownAlerts.concat(
        nearbyAlerts?.filter(
          alert =>
            !ownAlerts.some(ownAlert => ownAlert.id === alert.id) &&
            getLostAlertStatus(alert, nowMs) === 'active' &&
            getDistanceM({ lat, lng }, alert) <= LOST_ALERT_RADIUS_M
        ) ?? []
      ),
    [lat, lng, nearbyAlerts, nowMs, ownAlerts]
  )
}
