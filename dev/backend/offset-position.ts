import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinates } from '@patiyol/shared'

/** A flat-earth approximation, accurate over a few kilometres away from the poles. */
export function offsetPosition(origin: Coordinates, northM: number, eastM = 0): Coordinates {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE
  return {
    lat: origin.lat + northM / metresPerDegree,
    lng: origin.lng + eastM / metresPerDegree / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  }
}
