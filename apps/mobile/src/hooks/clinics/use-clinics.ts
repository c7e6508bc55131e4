import {
  getDistanceM,
  roundDevicePosition,
  type ClinicList,
  type Coordinates,
} from '@patiyol/shared'
import { useMemo } from 'react'
import { fetchClinics } from '../../api/clinics'
import { groupClinics, type ClinicGroups } from '../../services/clinics/clinic-groups'
import { useMinuteRefetch } from '../server/use-minute-refetch'
import type { ServerQuery } from '../server/use-server-query'
import { useSingleEntryQuery } from '../server/use-single-entry-query'
import { useClock } from '../use-clock'

/** A list that was fetched farther away omits too many of the nearest clinics. */
const MAX_ORIGIN_OFFSET_M = 5000

export interface NearbyClinics {
  groups: ClinicGroups
  dataset: ClinicList['dataset']
}

/** Each `scope` has its own cache entry, so that panning the map keeps the list for offline use. */
export function useClinics(
  scope: 'list' | 'map',
  center: Coordinates,
  isEnabled: boolean
): ServerQuery<NearbyClinics> {
  const { nowMs, timeZone } = useClock()
  const query = useSingleEntryQuery(
    ['clinics', scope],
    isEnabled ? roundDevicePosition(center) : null,
    fetchClinics
  )
  useMinuteRefetch(query, isEnabled)

  const { data: entry, fetchedAtMs } = query
  const { lat, lng } = center
  const data = useMemo(() => {
    if (!entry || fetchedAtMs === undefined) return undefined
    if (getDistanceM(entry.input, { lat, lng }) > MAX_ORIGIN_OFFSET_M) return undefined
    const { items, dataset } = entry.response
    return { dataset, groups: groupClinics(items, { lat, lng }, { fetchedAtMs, nowMs, timeZone }) }
  }, [entry, fetchedAtMs, lat, lng, nowMs, timeZone])
  return { ...query, data }
}
