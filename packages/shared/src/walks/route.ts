import simplify from 'simplify-js'
import { EARTH_RADIUS_M, getDistanceM, RADIANS_PER_DEGREE, type Coordinates } from '../geo'

export interface RoutePoint extends Coordinates {
  /** Epoch milliseconds. */
  t: number
}

/** One array of points per segment. The gap between two segments adds no distance. */
export type Route = RoutePoint[][]

export interface PlanePoint {
  x: number
  y: number
}

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

export function interpolatePosition(
  from: Coordinates,
  to: Coordinates,
  fraction: number
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  }
}

/** Metres east and north of `origin`. The projection is equirectangular, exact enough for a walk. */
export function projectPosition(position: Coordinates, origin: Coordinates): PlanePoint {
  return {
    x: (position.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (position.lat - origin.lat) * METRES_PER_DEGREE,
  }
}

/** Douglas-Peucker simplification. */
export function simplifyLine<Point extends PlanePoint>(
  points: Point[],
  tolerance: number
): Point[] {
  // simplify returns a subset of the objects that it is given.
  return simplify(points, tolerance, true) as Point[]
}

/** A segment that stays within `toleranceM` of its start is dropped. */
export function simplifyRoute(route: Route, toleranceM: number): Route {
  return route.flatMap(segment => {
    const [origin] = segment
    if (!origin || segment.every(point => getDistanceM(origin, point) <= toleranceM)) return []
    const vertices = segment.map(point => ({ ...projectPosition(point, origin), point }))
    return [simplifyLine(vertices, toleranceM).map(({ point }) => point)]
  })
}

export function countRoutePoints(route: Route): number {
  return route.reduce((pointCount, segment) => pointCount + segment.length, 0)
}

export function limitRoutePoints(route: Route, maxPointCount: number): Route {
  let limitedRoute = route
  for (let toleranceM = 0.5; countRoutePoints(limitedRoute) > maxPointCount; toleranceM *= 1.5) {
    limitedRoute = simplifyRoute(limitedRoute, toleranceM)
  }
  return limitedRoute
}
