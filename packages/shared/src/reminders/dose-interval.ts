import { DAY_MS, toTimestampMs } from '../dates'
import { getCycleDayCount, getRuleTimes, getRuleWeekdays, type RecurrenceRule } from './rule'
import type { LogEntry } from './timeline'

/** Fractions of the shortest interval: 8 hours and 90 minutes for a dose every 12 hours. */
const MIN_GAP_FRACTION = 2 / 3
const MAX_EARLY_FRACTION = 1 / 8

function getShortestIntervalMs(rule: RecurrenceRule): number {
  const dayOffsets = rule.repeat === 'weekly' ? getRuleWeekdays(rule) : [0]
  const timeOffsetsMs = getRuleTimes(rule).map(time => toTimestampMs(`1970-01-01T${time}`, 'UTC'))
  const offsetsMs = dayOffsets.flatMap(day => timeOffsetsMs.map(timeMs => day * DAY_MS + timeMs))
  const nextCycleMs = Math.min(...offsetsMs) + getCycleDayCount(rule) * DAY_MS
  return Math.min(
    ...offsetsMs.map((offsetMs, index) => (offsetsMs[index + 1] ?? nextCycleMs) - offsetMs)
  )
}

export function findLastGivenEntry(entries: LogEntry[]): LogEntry | null {
  const [lastEntry] = entries
    .filter(entry => entry.status === 'given')
    .sort((first, second) => second.actualTimestampMs - first.actualTimestampMs)
  return lastEntry ?? null
}

/** Whether a dose at `timestampMs` is much closer to `givenEntry` than `rule` intends. */
export function isTooCloseToDose(
  rule: RecurrenceRule,
  givenEntry: LogEntry,
  timestampMs: number
): boolean {
  const gapMs = Math.abs(timestampMs - givenEntry.actualTimestampMs)
  return gapMs < getShortestIntervalMs(rule) * MIN_GAP_FRACTION
}

export function isTooEarly(rule: RecurrenceRule, scheduledMs: number, actualMs: number): boolean {
  return scheduledMs - actualMs > getShortestIntervalMs(rule) * MAX_EARLY_FRACTION
}
