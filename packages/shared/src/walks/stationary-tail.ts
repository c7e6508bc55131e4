import { MINUTE_MS } from '../dates'
import { getDistanceM } from '../geo'
import { MAX_FIX_ACCURACY_M } from './location-fix'
import { getActiveDurationMs, type WalkSession } from './session'
import { getWalkEndMs, MIN_WALK_DISTANCE_M } from './summary'
import { endSegment, listPathNodes, type PathNode } from './track'

const MIN_TAIL_DURATION_MS = 10 * MINUTE_MS
/** Two accepted fixes of a phone at rest can be this far apart. */
const TAIL_RADIUS_M = 2 * MAX_FIX_ACCURACY_M
/** The walker has arrived after this long within ARRIVAL_RADIUS_M. */
const ARRIVAL_DURATION_MS = MINUTE_MS / 2
const ARRIVAL_RADIUS_M = 10

export interface StationaryTail {
  startMs: number
  durationMs: number
}

/** The approach to the final position is inside the tail's radius too, and is not part of the tail. */
function findArrival(tailNodes: readonly PathNode[]): PathNode | undefined {
  for (const [index, node] of tailNodes.entries()) {
    for (let nextIndex = index + 1; ; nextIndex++) {
      const next = tailNodes[nextIndex]
      if (!next || next.t > node.t + ARRIVAL_DURATION_MS) return tailNodes[nextIndex - 1]
      if (getDistanceM(node, next) > ARRIVAL_RADIUS_M) break
    }
  }
  return undefined
}

/** The time at the end of a walk that was spent in one spot, when the owner forgot to end it. */
export function findStationaryTail(session: WalkSession): StationaryTail | null {
  const { path } = endSegment(session.track)
  if (!path) return null
  let lastDistantNode = path.previous
  while (lastDistantNode && getDistanceM(lastDistantNode, path) <= TAIL_RADIUS_M) {
    lastDistantNode = lastDistantNode.previous
  }
  const arrival = findArrival(listPathNodes(path, lastDistantNode?.t))
  if (!arrival || arrival.distanceM < MIN_WALK_DISTANCE_M) return null

  // Whoever drops a pin is still out with the pet.
  const startMs = Math.max(arrival.t, session.pins.at(-1)?.t ?? -Infinity)
  const durationMs =
    getActiveDurationMs(session, getWalkEndMs(session)) - getActiveDurationMs(session, startMs)
  return durationMs >= MIN_TAIL_DURATION_MS ? { startMs, durationMs } : null
}
