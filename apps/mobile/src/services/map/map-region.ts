import { getCircleBoundingBox, type BoundingBox, type Coordinates } from '@patiyol/shared'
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
