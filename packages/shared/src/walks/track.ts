import { SECOND_MS } from '../dates'
import { getDistanceM, type Coordinates } from '../geo'
import { isUsableFix, type LocationFix } from './location-fix'
import { interpolatePosition, type Route, type RoutePoint } from './route'

const MAX_SPEED_MPS = 25 / 3.6
/** Consecutive fixes that fail the speed filter but agree with each other restart the route. */
const RESTART_FIX_COUNT = 3
const SMOOTHING_S_PER_ACCURACY_M = 0.2
const MIN_STEP_M = 2

/** A linked list, newest first, so that the immutable reducer appends in constant time. */
export interface PathNode extends RoutePoint {
  /** Length of the path up to this node. */
  distanceM: number
  isSegmentStart: boolean
  previous: PathNode | null
}

interface SegmentFilter {
  firstNode: PathNode
  lastAcceptedFix: LocationFix
  /** The position without jitter. */
  position: Coordinates
  outliers: readonly LocationFix[]
}

export interface Track {
  path: PathNode | null
  /** Null until the segment's first usable fix. */
  filter: SegmentFilter | null
  lastUsableFixMs: number
}

export const EMPTY_TRACK: Track = { path: null, filter: null, lastUsableFixMs: -Infinity }

export function isReachable(from: RoutePoint, to: RoutePoint): boolean {
  return getDistanceM(from, to) <= (MAX_SPEED_MPS * (to.t - from.t)) / SECOND_MS
}

function startSegment(previous: PathNode | null, fix: LocationFix): Track {
  const { lat, lng, t } = fix
  const path = { lat, lng, t, distanceM: previous?.distanceM ?? 0, isSegmentStart: true, previous }
  return {
    path,
    filter: { firstNode: path, lastAcceptedFix: fix, position: { lat, lng }, outliers: [] },
    lastUsableFixMs: t,
  }
}

function addOutlier(path: PathNode, filter: SegmentFilter, fix: LocationFix): Track {
  const lastOutlier = filter.outliers.at(-1)
  const outliers = lastOutlier && isReachable(lastOutlier, fix) ? [...filter.outliers, fix] : [fix]
  if (outliers.length < RESTART_FIX_COUNT) {
    return { path, filter: { ...filter, outliers }, lastUsableFixMs: fix.t }
  }
  // A segment shorter than its own uncertainty was a wrong position, not movement.
  const { firstNode, lastAcceptedFix } = filter
  const isSpurious = path.distanceM - firstNode.distanceM < lastAcceptedFix.accuracyM
  return outliers.reduce(addFix, { ...EMPTY_TRACK, path: isSpurious ? firstNode.previous : path })
}

function extendSegment(path: PathNode, filter: SegmentFilter, fix: LocationFix): Track {
  const intervalS = (fix.t - filter.lastAcceptedFix.t) / SECOND_MS
  const gain = 1 - Math.exp(-intervalS / (SMOOTHING_S_PER_ACCURACY_M * fix.accuracyM))
  const position = interpolatePosition(filter.position, fix, gain)
  const stepM = getDistanceM(path, position)
  return {
    path:
      stepM < MIN_STEP_M
        ? path
        : {
            ...position,
            t: fix.t,
            distanceM: path.distanceM + stepM,
            isSegmentStart: false,
            previous: path,
          },
    filter: { firstNode: filter.firstNode, lastAcceptedFix: fix, position, outliers: [] },
    lastUsableFixMs: fix.t,
  }
}

/** The reducer behind every walk distance. Returns `track` itself for a fix that it drops. */
export function addFix(track: Track, fix: LocationFix): Track {
  const { path, filter } = track
  if (!isUsableFix(fix) || fix.t <= track.lastUsableFixMs) return track
  if (!path || !filter) return startSegment(path, fix)
  return isReachable(filter.lastAcceptedFix, fix)
    ? extendSegment(path, filter, fix)
    : addOutlier(path, filter, fix)
}

export function endSegment(track: Track): Track {
  return { ...track, filter: null }
}

export function measureWalk(fixes: readonly LocationFix[]): { distanceM: number } {
  return { distanceM: endSegment(fixes.reduce(addFix, EMPTY_TRACK)).path?.distanceM ?? 0 }
}

/** The nodes later than `afterMs`, oldest first. */
export function listPathNodes(path: PathNode | null, afterMs = -Infinity): PathNode[] {
  const nodes: PathNode[] = []
  for (let node = path; node && node.t > afterMs; node = node.previous) nodes.push(node)
  return nodes.reverse()
}

/** Copies the last segment of `route` and shares the others. */
export function appendPathNodes(route: Route, nodes: readonly PathNode[]): Route {
  const segments = route.map((segment, index) =>
    index === route.length - 1 ? [...segment] : segment
  )
  for (const { lat, lng, t, isSegmentStart, previous } of nodes) {
    // Simplification can have dropped the first points of a segment that has only just begun.
    if (isSegmentStart || segments.at(-1)?.at(-1)?.t !== previous?.t) segments.push([])
    segments.at(-1)?.push({ lat, lng, t })
  }
  return segments
}
