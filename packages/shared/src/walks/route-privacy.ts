import { getDistanceM, type Coordinates } from '../geo'
import { interpolatePosition, type Route } from './route'

export const HIDDEN_END_RADIUS_M = 200
/** Of the route's greatest distance from its ends, so that part of a short walk remains. */
const MAX_HIDDEN_FRACTION = 2 / 3
const SAMPLE_SPACING_M = 2

function resampleSegment(segment: readonly Coordinates[]): Coordinates[] {
  return segment.flatMap((point, index) => {
    const previous = segment[index - 1]
    if (!previous) return [point]
    const stepCount = Math.ceil(getDistanceM(previous, point) / SAMPLE_SPACING_M)
    return Array.from({ length: stepCount }, (_, stepIndex) =>
      interpolatePosition(previous, point, (stepIndex + 1) / stepCount)
    )
  })
}

/** Removes everything near the start or the end, including a pass by them in mid-walk. */
export function hideRouteEnds(route: Route): Coordinates[][] {
  const start = route[0]?.[0]
  const end = route.at(-1)?.at(-1)
  if (!start || !end) return []

  const segments = route.map(segment =>
    resampleSegment(segment).map(position => ({
      position,
      clearanceM: Math.min(getDistanceM(position, start), getDistanceM(position, end)),
    }))
  )
  const maxClearanceM = segments
    .flat()
    .reduce((max, { clearanceM }) => Math.max(max, clearanceM), 0)
  const radiusM = Math.min(HIDDEN_END_RADIUS_M, maxClearanceM * MAX_HIDDEN_FRACTION)

  const lines: Coordinates[][] = []
  for (const segment of segments) {
    let isLineOpen = false
    for (const { position, clearanceM } of segment) {
      const isVisible = clearanceM >= radiusM
      if (isVisible && !isLineOpen) lines.push([])
      if (isVisible) lines.at(-1)?.push(position)
      isLineOpen = isVisible
    }
  }
  return lines.filter(line => line.length > 1)
}
