import { addDays, DAY_MS, type CalendarDate } from '../dates'
import { toOccurrence, type Occurrence } from './expand-occurrences'
import { getCycleDayCount, getDatePart } from './rule'
import {
  iterateTimeline,
  listCompletions,
  takeThroughDate,
  type LogEntry,
  type ReminderHistory,
  type TimelineOccurrence,
} from './timeline'

export type OccurrenceStatus = LogEntry['status'] | 'upcoming' | 'due' | 'missed'

export interface TrackedOccurrence extends Occurrence {
  status: OccurrenceStatus
  entry: LogEntry | null
}

export interface ReminderClock {
  nowMs: number
  timeZone: string
  today: CalendarDate
}

function isStillDue(
  { rule, scheduledAt, timestampMs }: TimelineOccurrence,
  nextTimestampMs: number,
  { versions, entries }: ReminderHistory,
  { nowMs, today }: ReminderClock
): boolean {
  const version = versions.at(-1)
  if (!version || version.isSuspended) return false
  if (version.fromDate <= today && scheduledAt < version.openFromAt) return false
  const cycleDayCount = Math.min(getCycleDayCount(rule), getCycleDayCount(version.rule))
  const gapMs = Math.min(nextTimestampMs - timestampMs, cycleDayCount * DAY_MS)
  // Past the midpoint, a late dose would be closer to the next dose than to its own time.
  if (!rule.isRolling) return nowMs < timestampMs + gapMs / 2
  return (
    nowMs < timestampMs + gapMs &&
    listCompletions(rule, entries).every(entry => entry.actualAt < scheduledAt)
  )
}

/** A later dose was given after its time. Westward travel must not open it again. */
function isSuperseded({ scheduledAt }: Occurrence, entries: LogEntry[]): boolean {
  return entries.some(
    entry =>
      entry.status === 'given' && entry.scheduledAt > scheduledAt && entry.actualAt > scheduledAt
  )
}

/** Null for a waived occurrence. */
function getStatus(
  occurrence: TimelineOccurrence,
  nextTimestampMs: number,
  history: ReminderHistory,
  clock: ReminderClock
): OccurrenceStatus | null {
  if (occurrence.entry) return occurrence.entry.status
  if (!isSuperseded(occurrence, history.entries)) {
    if (occurrence.timestampMs > clock.nowMs) return 'upcoming'
    if (isStillDue(occurrence, nextTimestampMs, history, clock)) return 'due'
  }
  const isWaived = history.versions.some(version =>
    version.waivedTimes.includes(occurrence.scheduledAt)
  )
  return isWaived ? null : 'missed'
}

function* iterateTracked(
  history: ReminderHistory,
  fromDate: CalendarDate,
  clock: ReminderClock
): Generator<TrackedOccurrence> {
  const timeline = iterateTimeline(history, fromDate, clock.timeZone)
  let current = timeline.next()
  while (!current.done) {
    const next = timeline.next()
    const { scheduledAt, timestampMs, entry } = current.value
    const nextTimestampMs = next.done ? Infinity : next.value.timestampMs
    const status = getStatus(current.value, nextTimestampMs, history, clock)
    if (status) yield { scheduledAt, timestampMs, entry, status }
    current = next
  }
}

/** Starts one cycle back, which includes any occurrence that is still due. */
function iterateRecent(
  history: ReminderHistory,
  clock: ReminderClock
): Generator<TrackedOccurrence> {
  const rule = history.versions.at(-1)?.rule
  return iterateTracked(history, addDays(clock.today, rule ? -getCycleDayCount(rule) : 0), clock)
}

export function isOpenOccurrence({ status }: TrackedOccurrence): boolean {
  return status === 'due' || status === 'upcoming'
}

/** Both dates are inclusive. */
export function listOccurrences(
  history: ReminderHistory,
  { fromDate, toDate }: { fromDate: CalendarDate; toDate: CalendarDate },
  clock: ReminderClock
): TrackedOccurrence[] {
  return [...takeThroughDate(iterateTracked(history, fromDate, clock), toDate)]
}

/** The occurrence that is due, if any, and then the upcoming ones that are not logged. */
export function* iterateOpenOccurrences(
  history: ReminderHistory,
  clock: ReminderClock
): Generator<TrackedOccurrence> {
  if (history.versions.at(-1)?.isSuspended) return
  for (const occurrence of iterateRecent(history, clock)) {
    if (isOpenOccurrence(occurrence)) yield occurrence
  }
}

export function findOpenOccurrence(
  history: ReminderHistory,
  clock: ReminderClock
): TrackedOccurrence | null {
  const [occurrence] = iterateOpenOccurrences(history, clock)
  return occurrence ?? null
}

export function listUpcomingOccurrences(
  history: ReminderHistory,
  limit: number,
  clock: ReminderClock
): TrackedOccurrence[] {
  const occurrences: TrackedOccurrence[] = []
  for (const occurrence of iterateOpenOccurrences(history, clock)) {
    if (occurrence.status === 'upcoming') occurrences.push(occurrence)
    if (occurrences.length >= limit) break
  }
  return occurrences
}

/**
 * Occurrences that are scheduled today, were given today or are still due. Yesterday's last one
 * also stays while it is missed and nothing has followed it, so that it can be logged late.
 */
export function listTodayOccurrences(
  history: ReminderHistory,
  clock: ReminderClock
): TrackedOccurrence[] {
  const { today, nowMs, timeZone } = clock
  const recent = [...takeThroughDate(iterateRecent(history, clock), today)]
  const latestPast = recent.filter(occurrence => occurrence.timestampMs <= nowMs).at(-1)
  const givenForOtherDays = history.entries
    .filter(({ status, actualAt }) => status === 'given' && getDatePart(actualAt) === today)
    .filter(entry => getDatePart(entry.scheduledAt) !== today)
    .map(entry => ({ ...toOccurrence(entry.scheduledAt, timeZone), status: entry.status, entry }))
  const isLatestMissed =
    latestPast?.status === 'missed' &&
    latestPast.scheduledAt >= addDays(today, -1) &&
    history.entries.every(entry => entry.actualTimestampMs < latestPast.timestampMs)

  return recent
    .filter(
      occurrence =>
        occurrence.scheduledAt >= today ||
        occurrence.status === 'due' ||
        (occurrence === latestPast && isLatestMissed)
    )
    .concat(givenForOtherDays)
    .sort((first, second) => first.timestampMs - second.timestampMs)
}
