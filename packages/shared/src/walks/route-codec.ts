import { SECOND_MS } from '../dates'
import type { Route, RoutePoint } from './route'

/**
 * One array per segment, with three integers per point: latitude and longitude in millionths of a
 * degree, and epoch seconds. After a segment's first point, each is the difference from the previous.
 */
export type EncodedRoute = number[][]

const UNITS_PER_DEGREE = 1e6
const VALUES_PER_POINT = 3

export function encodeRoute(route: Route): EncodedRoute {
  return route.map(segment =>
    segment
      .flatMap(({ lat, lng, t }) => [lat * UNITS_PER_DEGREE, lng * UNITS_PER_DEGREE, t / SECOND_MS])
      .map(Math.round)
      .map((value, index, values) => value - (values[index - VALUES_PER_POINT] ?? 0))
  )
}

export function decodeRoute(encodedRoute: EncodedRoute): Route {
  return encodedRoute.map(deltas => {
    const segment: RoutePoint[] = []
    let [lat, lng, t] = [0, 0, 0]
    for (let index = 0; index < deltas.length; index += VALUES_PER_POINT) {
      lat += deltas[index] ?? 0
      lng += deltas[index + 1] ?? 0
      t += deltas[index + 2] ?? 0
      segment.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE, t: t * SECOND_MS })
    }
    return segment
  })
}
