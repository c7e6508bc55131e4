import { SECOND_MS } from '../dates'
import { getDistanceM, type Coordinates } from '../geo'
import { isUsableFix, MAX_FIX_ACCURACY_M, type LocationFix } from './location-fix'
import { interpolatePosition, type Route, type RoutePoint } from './route'

const MAX_SPEED_MPS = 25 / 3.6
/** Consecutive fixes that fail the speed filter but agree with each other restart the route. */
const RESTART_FIX_COUNT = 3
/** A fix with an accuracy of 10 m is smoothed over 2 s. */
const SMOOTHING_S_PER_ACCURACY_M = 0.2
/** Half a minute of movement at one fix a second. */
const SPEED_SAMPLE_COUNT = 31
const MIN_MOVING_SPEED_MPS = 0.2
/** A larger step would cut the corners of a walk with many turns. */
const MIN_STEP_M = 2
/** Slower progress, as a share of the walker's recent speed, is a stop with drift. */
const MIN_SPEED_RATIO = 1 / 3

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
  /** Speeds implied by recent fixes. Stops are left out, so that walking on is not throttled. */
  speedsMps: readonly number[]
  /** The reported speed integrated since the last node. Infinity when a speed was unknown. */
  reportedDistanceM: number
  outliers: readonly LocationFix[]
}

export interface Track {
  path: PathNode | null
  /** Null until the segment's first usable fix. */
  filter: SegmentFilter | null
  lastUsableFixMs: number
}

export const EMPTY_TRACK: Track = { path: null, filter: null, lastUsableFixMs: -Infinity }

function isReachable(from: RoutePoint, to: RoutePoint): boolean {
  return getDistanceM(from, to) <= (MAX_SPEED_MPS * (to.t - from.t)) / SECOND_MS
}

function startSegment(previous: PathNode | null, fix: LocationFix): Track {
  const { lat, lng, t } = fix
  const path = { lat, lng, t, distanceM: previous?.distanceM ?? 0, isSegmentStart: true, previous }
  return {
    path,
    filter: {
      firstNode: path,
      lastAcceptedFix: fix,
      position: { lat, lng },
      speedsMps: [],
      reportedDistanceM: 0,
      outliers: [],
    },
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

/** 0 at rest. An unknown speed is Infinity, because it rules out no movement. */
function getReportedSpeedMps({ speedMps }: LocationFix): number {
  if (speedMps === null || speedMps < 0) return Infinity
  return speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps
}

function appendNode(path: PathNode, { lat, lng, t }: RoutePoint, minStepM: number): PathNode {
  const stepM = getDistanceM(path, { lat, lng })
  if (stepM <= minStepM) return path
  return { lat, lng, t, distanceM: path.distanceM + stepM, isSegmentStart: false, previous: path }
}

function getMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? 0
}

function extendSegment(path: PathNode, filter: SegmentFilter, fix: LocationFix): Track {
  const intervalS = (fix.t - filter.lastAcceptedFix.t) / SECOND_MS
  const impliedSpeedMps = getDistanceM(filter.lastAcceptedFix, fix) / intervalS
  // An unknown speed is -1 on iOS and 0 on Android.
  const speedMps = fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps : impliedSpeedMps
  const speedsMps =
    speedMps < MIN_MOVING_SPEED_MPS
      ? filter.speedsMps
      : [...filter.speedsMps.slice(1 - SPEED_SAMPLE_COUNT), impliedSpeedMps]

  // The position follows the fix no faster than the walker has been moving, within a bounded lag.
  const offsetM = getDistanceM(filter.position, fix)
  const gain = Math.min(1, intervalS / (SMOOTHING_S_PER_ACCURACY_M * fix.accuracyM))
  const medianSpeedMps = getMedian(speedsMps)
  const limitedStepM = Math.min(offsetM * gain, medianSpeedMps * intervalS)
  const stepM = Math.max(limitedStepM, offsetM - MAX_FIX_ACCURACY_M)
  const position = interpolatePosition(filter.position, fix, offsetM > 0 ? stepM / offsetM : 0)

  // Movement within the fix's accuracy is drift, unless both its pace and the receiver confirm it.
  const reportedSpeedMps = getReportedSpeedMps(fix)
  const reportedDistanceM = filter.reportedDistanceM + reportedSpeedMps * intervalS
  const progressMps = (getDistanceM(path, position) * SECOND_MS) / (fix.t - path.t)
  const isWalking =
    progressMps >= MIN_SPEED_RATIO * medianSpeedMps &&
    reportedSpeedMps > 0 &&
    reportedDistanceM >= MIN_STEP_M / 2
  const nextPath = appendNode(
    path,
    { ...position, t: fix.t },
    isWalking ? MIN_STEP_M : Math.max(MIN_STEP_M, fix.accuracyM)
  )
  return {
    path: nextPath,
    filter: {
      firstNode: filter.firstNode,
      lastAcceptedFix: fix,
      position,
      speedsMps,
      reportedDistanceM: nextPath === path ? reportedDistanceM : 0,
      outliers: [],
    },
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

/** Completes the path to the last accepted fix. The next fix starts a new segment. */
export function endSegment(track: Track): Track {
  if (!track.path || !track.filter) return track
  const fix = track.filter.lastAcceptedFix
  const minStepM = getReportedSpeedMps(fix) > 0 ? 0 : fix.accuracyM
  return { ...track, path: appendNode(track.path, fix, minStepM), filter: null }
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
