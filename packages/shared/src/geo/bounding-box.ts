import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinates } from './distance'

/** In degrees. A box that crosses the antimeridian has `west > east`, or an edge beyond ±180. */
export interface BoundingBox {
  south: number
  west: number
  north: number
  east: number
}

// Keeps a position exactly on the circle inside the box despite floating-point rounding.
const RADIUS_MARGIN_M = 0.01

export function getCircleBoundingBox(center: Coordinates, radiusM: number): BoundingBox {
  const angularRadius = (radiusM + RADIUS_MARGIN_M) / EARTH_RADIUS_M
  const south = center.lat - angularRadius / RADIANS_PER_DEGREE
  const north = center.lat + angularRadius / RADIANS_PER_DEGREE
  if (south <= -90 || north >= 90) {
    // A circle that contains a pole spans every longitude.
    return { south: Math.max(south, -90), west: -180, north: Math.min(north, 90), east: 180 }
  }
  const sine = Math.sin(angularRadius) / Math.cos(center.lat * RADIANS_PER_DEGREE)
  const lngOffset = Math.asin(Math.min(1, sine)) / RADIANS_PER_DEGREE
  return { south, west: center.lng - lngOffset, north, east: center.lng + lngOffset }
}
