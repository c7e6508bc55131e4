import { MINUTE_MS } from '../dates'
import { getDistanceM } from '../geo'
import { MAX_FIX_ACCURACY_M } from './location-fix'
import { getActiveDurationMs, type WalkSession } from './session'
import { getWalkEndMs, MIN_WALK_DISTANCE_M } from './summary'
import { listPathNodes, type PathNode } from './track'

const MIN_TAIL_DURATION_MS = 10 * MINUTE_MS
/** Two accepted fixes of a phone at rest can be this far apart. */
const TAIL_RADIUS_M = 2 * MAX_FIX_ACCURACY_M
/** The walker has arrived once a minute passes within this distance. */
const ARRIVAL_RADIUS_M = 10

export interface StationaryTail {
  startMs: number
  durationMs: number
}

/** The approach to the final position is inside the tail's radius too, and is not part of the tail. */
function findArrival(tailNodes: readonly PathNode[]): PathNode | undefined {
  const arrival = tailNodes.find((node, index) => {
    for (let nextIndex = index + 1; ; nextIndex++) {
      const next = tailNodes[nextIndex]
      if (!next || next.t > node.t + MINUTE_MS) return true
      if (getDistanceM(node, next) > ARRIVAL_RADIUS_M) return false
    }
  })
  return arrival ?? tailNodes[0]
}

/** The time at the end of a walk that was spent in one spot, when the owner forgot to end it. */
export function findStationaryTail(session: WalkSession): StationaryTail | null {
  const { path } = session.track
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
