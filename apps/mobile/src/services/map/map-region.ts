import {
  getCircleBoundingBox,
  type BoundingBox,
  type Coordinates,
  type LocationFix,
} from '@patiyol/shared'
import type { MapRegion } from '../../platform/map-view'

export function getRegionAround({ lat, lng }: Coordinates, radiusM: number): MapRegion {
  const { south, west, north, east } = getCircleBoundingBox({ lat, lng }, radiusM)
  return { lat, lng, latDelta: north - south, lngDelta: east - west }
}

/** Central Istanbul, shown until the user's position or an earlier view is known. */
export const DEFAULT_REGION = getRegionAround({ lat: 41.01, lng: 29.01 }, 5000)

/** `scale` enlarges the box around its centre. */
export function getRegionBox({ lat, lng, latDelta, lngDelta }: MapRegion, scale = 1): BoundingBox {
  const latOffset = (latDelta * scale) / 2
  const lngOffset = Math.min((lngDelta * scale) / 2, 180)
  return {
    south: Math.max(lat - latOffset, -90),
    west: lng - lngOffset,
    north: Math.min(lat + latOffset, 90),
    east: lng + lngOffset,
  }
}

export function isInRegion({ lat, lng }: Coordinates, region: MapRegion, scale = 1): boolean {
  const lngDistance = Math.abs(((lng - region.lng + 540) % 360) - 180)
  return (
    Math.abs(lat - region.lat) <= (region.latDelta * scale) / 2 &&
    lngDistance <= (region.lngDelta * scale) / 2
  )
}

/** About 3 km. The centre of a taller view is not a spot that the user has chosen. */
const MAX_PIN_LAT_DELTA = 0.03
const MAX_PIN_ACCURACY_M = 100

/** Where a new pin starts: at a precise position that is in view, or else at the centre of a close view. */
export function getDefaultPinPosition(
  region: MapRegion,
  fix: LocationFix | null
): Coordinates | null {
  if (fix && isInRegion(fix, region))
    return fix.accuracyM <= MAX_PIN_ACCURACY_M ? { lat: fix.lat, lng: fix.lng } : null
  return region.latDelta <= MAX_PIN_LAT_DELTA ? { lat: region.lat, lng: region.lng } : null
}
