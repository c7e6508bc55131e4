import { EARTH_RADIUS_M, getDistanceM, RADIANS_PER_DEGREE, type Coordinates } from '@patiyol/shared'
import type { StoredHazard } from '../../database/schema/hazards'

/** About a minute's walk before the edge of the reported area. */
export const WARNING_MARGIN_M = 75
export const NEARBY_HAZARD_RADIUS_M = 3000

const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

export type WithDistance<Item> = Item & { distanceM: number }

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  maxDistanceM = Infinity
): WithDistance<Item>[] {
  return items
    .map(item => ({ ...item, distanceM: getDistanceM(origin, item) }))
    .filter(item => item.distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM)
}

/** Unexpired hazards whose area is within `marginM` of `position`: poison first, then by distance. */
export function findHazardsInRange(
  hazards: readonly StoredHazard[],
  position: Coordinates,
  nowMs: number,
  marginM = WARNING_MARGIN_M
): WithDistance<StoredHazard>[] {
  const matches = sortByDistance(
    hazards.filter(
      hazard =>
        // Runs for each GPS fix; the latitude test spares most of the trigonometry.
        Math.abs(hazard.lat - position.lat) * METRES_PER_LATITUDE_DEGREE <=
          hazard.radiusM + marginM &&
        getDistanceM(position, hazard) <= hazard.radiusM + marginM &&
        nowMs < hazard.expiresAtMs
    ),
    position
  )
  return [
    ...matches.filter(hazard => hazard.hazardType === 'poison'),
    ...matches.filter(hazard => hazard.hazardType !== 'poison'),
  ]
}
