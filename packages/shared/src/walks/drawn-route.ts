import { countRoutePoints, limitRoutePoints, type Route } from './route'
import { appendPathNodes, listPathNodes, type PathNode } from './track'

export const MAX_DRAWN_POINT_COUNT = 1000
/** Leaves room for many appends between two simplifications. */
const SIMPLIFIED_POINT_COUNT = 700

/** The line of a live map. Its point count, and so the cost of each update, is bounded. */
export interface DrawnRoute {
  segments: Route
  path: PathNode | null
}

export const EMPTY_DRAWN_ROUTE: DrawnRoute = { segments: [], path: null }

export function updateDrawnRoute(drawnRoute: DrawnRoute, path: PathNode | null): DrawnRoute {
  if (path === drawnRoute.path) return drawnRoute
  const newNodes = listPathNodes(path, drawnRoute.path?.t)
  // The reducer has discarded nodes that are already drawn.
  if (newNodes[0]?.previous !== drawnRoute.path) return updateDrawnRoute(EMPTY_DRAWN_ROUTE, path)

  const segments = appendPathNodes(drawnRoute.segments, newNodes)
  return countRoutePoints(segments) > MAX_DRAWN_POINT_COUNT
    ? { path, segments: limitRoutePoints(segments, SIMPLIFIED_POINT_COUNT) }
    : { path, segments }
}
