import type { Coordinates } from '../geo'
import type { LocationFix } from './location-fix'
import { addFix, EMPTY_TRACK, endSegment, type Track } from './track'

export const POTTY_KINDS = ['pee', 'poop'] as const
export type PottyKind = (typeof POTTY_KINDS)[number]

export type WalkAction = PottyKind | 'undoPin' | 'pause' | 'resume' | 'end'
export type WalkEvent = ({ kind: 'fix' } & LocationFix) | { kind: WalkAction; t: number }

export interface SessionPin {
  kind: PottyKind
  t: number
  /** Null until the segment has a fix. */
  position: Coordinates | null
}

/** A walk that is not saved yet: the fold of its events. */
export interface WalkSession {
  status: 'recording' | 'paused' | 'ended'
  startedAt: number
  /** The recorded periods. `endMs` of the last one is Infinity while recording. */
  intervals: readonly { startMs: number; endMs: number }[]
  track: Track
  pins: readonly SessionPin[]
  /** Includes unusable fixes, which still show that time has passed. */
  lastFixMs: number
  lastEventMs: number
}

export function createWalkSession(startedAt: number): WalkSession {
  return {
    status: 'recording',
    startedAt,
    intervals: [{ startMs: startedAt, endMs: Infinity }],
    track: EMPTY_TRACK,
    pins: [],
    lastFixMs: -Infinity,
    lastEventMs: startedAt,
  }
}

/** Time walked up to `timestampMs`, without pauses. */
export function getActiveDurationMs({ intervals }: WalkSession, timestampMs: number): number {
  return intervals.reduce(
    (totalMs, { startMs, endMs }) => totalMs + Math.max(0, Math.min(endMs, timestampMs) - startMs),
    0
  )
}

/** Moves pins without a position, or on a discarded segment, to the start of the new segment. */
function placePins({ pins, track }: WalkSession, nextTrack: Track): readonly SessionPin[] {
  const previousStart = track.filter?.firstNode
  const start = nextTrack.filter?.firstNode
  if (!start || start === previousStart) return pins
  const isReplacement = start.previous === previousStart?.previous
  return pins.map(pin =>
    !pin.position || (isReplacement && pin.t > (start.previous?.t ?? -Infinity))
      ? { ...pin, position: { lat: start.lat, lng: start.lng } }
      : pin
  )
}

function applyFix(session: WalkSession, fix: LocationFix): WalkSession {
  const interval = session.intervals.at(-1)
  if (!interval || !(fix.t >= interval.startMs && fix.t <= interval.endMs)) return session
  const track = addFix(session.track, fix)
  if (track === session.track && fix.t <= session.lastFixMs) return session
  return {
    ...session,
    track,
    pins: placePins(session, track),
    lastFixMs: Math.max(session.lastFixMs, fix.t),
    lastEventMs: Math.max(session.lastEventMs, fix.t),
  }
}

function applyAction(session: WalkSession, kind: WalkAction, t: number): Partial<WalkSession> {
  const { status, intervals, track, pins } = session
  switch (kind) {
    case 'pee':
    case 'poop':
      return { pins: [...pins, { kind, t, position: track.filter?.lastAcceptedFix ?? null }] }
    case 'undoPin':
      return { pins: pins.slice(0, -1) }
    case 'pause':
    case 'end':
      return {
        status: kind === 'end' ? 'ended' : 'paused',
        intervals: intervals.map(interval =>
          interval.endMs === Infinity ? { ...interval, endMs: t } : interval
        ),
      }
    case 'resume':
      if (status === 'recording') return {}
      return {
        status: 'recording',
        intervals: [...intervals, { startMs: t, endMs: Infinity }],
        track: endSegment(track),
      }
  }
}

/** Returns `session` itself for a fix that is stale, repeated or from a pause. */
export function applyWalkEvent(session: WalkSession, event: WalkEvent): WalkSession {
  if (event.kind === 'fix') return applyFix(session, event)
  return {
    ...session,
    ...applyAction(session, event.kind, event.t),
    lastEventMs: Math.max(session.lastEventMs, event.t),
  }
}
