import { MINUTE_MS } from '../dates'
import { getActiveDurationMs, type WalkSession } from './session'

interface WalkProgress {
  distanceM: number
  durationMs: number
}

/** The quantity named by `kind` is a multiple of its interval; the other is the current value. */
export interface Milestone extends WalkProgress {
  kind: 'distance' | 'time'
}

/** Uses fix timestamps only, because JavaScript timers stop in the background. */
function getProgress(session: WalkSession): WalkProgress {
  return {
    distanceM: session.track.path?.distanceM ?? 0,
    durationMs: getActiveDurationMs(session, session.lastFixMs),
  }
}

/** The last multiple of `interval` in (from, to], and how far through that range it lies. */
function findCrossing(
  from: number,
  to: number,
  interval: number
): { value: number; fraction: number } | null {
  const value = Math.floor(to / interval) * interval
  return value > from ? { value, fraction: (value - from) / (to - from) } : null
}

/** The newest milestone reached between two states of a walk. */
export function findMilestone(
  previous: WalkSession,
  current: WalkSession,
  { voiceEveryM, voiceEveryMin }: { voiceEveryM: number; voiceEveryMin: number }
): Milestone | null {
  const from = getProgress(previous)
  const to = getProgress(current)
  const distance = findCrossing(from.distanceM, to.distanceM, voiceEveryM)
  const time = findCrossing(from.durationMs, to.durationMs, voiceEveryMin * MINUTE_MS)
  if (distance && distance.fraction >= (time?.fraction ?? 0)) {
    return { ...to, kind: 'distance', distanceM: distance.value }
  }
  return time && { ...to, kind: 'time', durationMs: time.value }
}
