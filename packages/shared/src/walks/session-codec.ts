import type { WalkSession } from './session'
import { listPathNodes } from './track'

const NODE_VALUE_COUNT = 5

/** Mirrors the reducer's internal state, so only the release that encoded it may decode it. */
export interface EncodedWalkSession {
  /** JSON of everything but the path. */
  state: string
  /** `NODE_VALUE_COUNT` 64-bit floats per node, oldest first. */
  path: Uint8Array
}

export function encodeWalkSession(session: WalkSession): EncodedWalkSession {
  const values = listPathNodes(session.track.path).flatMap(node => [
    node.lat,
    node.lng,
    node.t,
    node.distanceM,
    Number(node.isSegmentStart),
  ])
  return {
    state: JSON.stringify(session, (key, value: unknown) => {
      if (key === 'path' || key === 'firstNode') return null
      return value === Infinity || value === -Infinity ? String(value) : value
    }),
    path: new Uint8Array(new Float64Array(values).buffer),
  }
}

export function decodeWalkSession({ state, path }: EncodedWalkSession): WalkSession {
  const session = JSON.parse(state, (_key, value: unknown) =>
    value === 'Infinity' || value === '-Infinity' ? Number(value) : value
  ) as WalkSession
  const { track } = session
  // The copy is aligned to 8 bytes.
  const values = new Float64Array(new Uint8Array(path).buffer)
  for (let offset = 0; offset < values.length; offset += NODE_VALUE_COUNT) {
    const readValue = (index: number): number => values[offset + index] ?? NaN
    track.path = {
      lat: readValue(0),
      lng: readValue(1),
      t: readValue(2),
      distanceM: readValue(3),
      isSegmentStart: readValue(4) === 1,
      previous: track.path,
    }
    if (track.filter && track.path.isSegmentStart) track.filter.firstNode = track.path
  }
  return session
}
