import { HOUR_MS, SECOND_MS } from '../dates'
import { simplifyRoute, type Route, type RoutePoint } from './route'
import { getActiveDurationMs, type PottyKind, type WalkSession } from './session'
import { appendPathNodes, endSegment, listPathNodes } from './track'

export const MIN_WALK_DISTANCE_M = 50
const WALKING_MET = 3.5
const PACE_WINDOW_M = 200
const MIN_PACE_DISTANCE_M = 20
/** Well below the accuracy of a phone's fix. */
const STORED_ROUTE_TOLERANCE_M = 1

export interface PottyPin extends RoutePoint {
  kind: PottyKind
}

export interface WalkTotals {
  distanceM: number
  durationS: number
  kcal: number
}

export interface WalkSummary extends WalkTotals {
  startedAt: number
  endedAt: number
  route: Route
  pottyPins: PottyPin[]
}

export function getWalkTotals(
  distanceM: number,
  durationMs: number,
  walkerWeightKg: number
): WalkTotals {
  return {
    distanceM,
    durationS: Math.floor(durationMs / SECOND_MS),
    kcal: Math.round((WALKING_MET * walkerWeightKg * durationMs) / HOUR_MS),
  }
}

/** Seconds per kilometre, or null over a distance too short to tell. */
export function getPaceSPerKm(distanceM: number, durationS: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : (durationS * 1000) / distanceM
}

export function getCurrentPaceSPerKm(session: WalkSession, nowMs: number): number | null {
  const { path } = session.track
  if (!path) return null
  let start = path
  while (start.previous && path.distanceM - start.distanceM < PACE_WINDOW_M) start = start.previous
  const durationMs = getActiveDurationMs(session, nowMs) - getActiveDurationMs(session, start.t)
  return getPaceSPerKm(path.distanceM - start.distanceM, durationMs / SECOND_MS)
}

/** A pin that still waits for a fix is at the end of the path. */
export function listPottyPins({ pins, track }: WalkSession): PottyPin[] {
  return pins.flatMap(({ kind, t, position }) => {
    const point = position ?? track.path
    return point ? [{ kind, t, lat: point.lat, lng: point.lng }] : []
  })
}

export function getWalkEndMs({ intervals, lastEventMs }: WalkSession): number {
  return Math.min(intervals.at(-1)?.endMs ?? Infinity, lastEventMs)
}

/** An earlier `endedAt` cuts off the rest of the walk. */
export function summarizeWalk(
  session: WalkSession,
  walkerWeightKg: number,
  endedAt = getWalkEndMs(session)
): WalkSummary {
  const nodes = listPathNodes(endSegment(session.track).path).filter(node => node.t <= endedAt)
  const distanceM = nodes.at(-1)?.distanceM ?? 0
  return {
    ...getWalkTotals(distanceM, getActiveDurationMs(session, endedAt), walkerWeightKg),
    startedAt: session.startedAt,
    endedAt,
    route: simplifyRoute(appendPathNodes([], nodes), STORED_ROUTE_TOLERANCE_M),
    pottyPins: listPottyPins(session),
  }
}
