import {
  CLINIC_SEARCH_RADIUS_M,
  getDistanceM,
  MINUTE_MS,
  toWallClockTime,
  type Clinic,
  type Coordinates,
} from '@patiyol/shared'

/** A visible list is refetched each minute, so this tolerates one failed request. */
const OPEN_STATUS_TTL_MS = 2 * MINUTE_MS

/** `stale` was open when the list was fetched, and may have closed since. */
export const CLINIC_AVAILABILITIES = ['open', 'stale', 'unknown'] as const
export type ClinicAvailability = (typeof CLINIC_AVAILABILITIES)[number]

export interface NearbyClinic extends Clinic {
  availability: ClinicAvailability
}

export type ClinicGroups = Record<ClinicAvailability, NearbyClinic[]>

interface ListAge {
  fetchedAtMs: number
  nowMs: number
  timeZone: string
}

function getAvailability(
  { status, isAlwaysOpen, closingTime }: Clinic,
  { fetchedAtMs, nowMs, timeZone }: ListAge
): ClinicAvailability {
  if (status === 'unknown' || isAlwaysOpen) return status
  if (Math.abs(nowMs - fetchedAtMs) > OPEN_STATUS_TTL_MS) return 'stale'
  for (let minuteMs = nowMs - (nowMs % MINUTE_MS); minuteMs > fetchedAtMs; minuteMs -= MINUTE_MS)
    if (toWallClockTime(minuteMs, timeZone).slice(11) === closingTime) return 'stale'
  return 'open'
}

/** Applies the current time and position to a fetched list. Each group is sorted by distance. */
export function groupClinics(
  clinics: readonly Clinic[],
  position: Coordinates,
  age: ListAge
): ClinicGroups {
  const groups: ClinicGroups = { open: [], stale: [], unknown: [] }
  const nearbyClinics = clinics
    .map(clinic => ({
      ...clinic,
      distanceM: getDistanceM(position, clinic),
      availability: getAvailability(clinic, age),
    }))
    .filter(clinic => clinic.distanceM <= CLINIC_SEARCH_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM)
  for (const clinic of nearbyClinics) groups[clinic.availability].push(clinic)
  return groups
}
