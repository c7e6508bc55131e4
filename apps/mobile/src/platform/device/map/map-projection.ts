import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinates } from '@patiyol/shared'
import type { MapRegion } from '../../map-view'

const MIN_SPAN_DEGREES = 0.0005
const MAX_SPAN_DEGREES = 20
const MAX_LATITUDE = 80

export interface Point {
  x: number
  y: number
}

export interface ViewSize {
  width: number
  height: number
}

export interface MapProjection {
  visibleRegion: MapRegion
  pointsPerMetre: number
  toPoint(position: Coordinates): Point
  toPosition(point: Point): Coordinates
}

/** An equirectangular projection that is true to scale at the centre and shows all of `region`. */
export function createProjection(region: MapRegion, { width, height }: ViewSize): MapProjection {
  const lat = Math.min(Math.max(region.lat, -MAX_LATITUDE), MAX_LATITUDE)
  const lng = Math.min(Math.max(region.lng, -180), 180)
  const lngRatio = Math.cos(lat * RADIANS_PER_DEGREE)
  const fittedSpan = Math.max(region.latDelta, (region.lngDelta * lngRatio * height) / width)
  const latDelta = Math.min(Math.max(fittedSpan, MIN_SPAN_DEGREES), MAX_SPAN_DEGREES)
  const yScale = height / latDelta
  const xScale = yScale * lngRatio
  return {
    visibleRegion: { lat, lng, latDelta, lngDelta: width / xScale },
    pointsPerMetre: yScale / (EARTH_RADIUS_M * RADIANS_PER_DEGREE),
    toPoint: position => ({
      x: width / 2 + (position.lng - lng) * xScale,
      y: height / 2 - (position.lat - lat) * yScale,
    }),
    toPosition: ({ x, y }) => ({
      lat: lat - (y - height / 2) / yScale,
      lng: lng + (x - width / 2) / xScale,
    }),
  }
}

/** The region after its content is dragged by `offset` and magnified by `scale`. */
export function transformRegion(
  region: MapRegion,
  size: ViewSize,
  offset: Point,
  scale: number
): MapRegion {
  const { visibleRegion, toPosition } = createProjection(region, size)
  return {
    ...toPosition({ x: size.width / 2 - offset.x, y: size.height / 2 - offset.y }),
    latDelta: visibleRegion.latDelta / scale,
    lngDelta: 0,
  }
}
