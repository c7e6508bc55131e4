import {
  addDays,
  getLaterDate,
  toTimestampMs,
  type CalendarDate,
  type WallClockTime,
} from '../dates'
import { expandOccurrences, toOccurrence, type Occurrence } from './expand-occurrences'
import { getDatePart, getTimePart, type RecurrenceRule, type ReminderRule } from './rule'

const INITIAL_PAGE_SIZE = 8

/** The schedule from `fromDate` until the next version. Earlier versions are never changed. */
export interface ScheduleVersion {
  fromDate: CalendarDate
  rule: ReminderRule
  /** The reminder is paused or its pet is archived. */
  isSuspended: boolean
  /** Replaces the rule on `fromDate`, a day that is shared with the previous schedule. */
  firstDayTimes: string[]
  /** `rule.count` used before `fromDate`, less any first-day times of an earlier course. */
  priorCount: number
  /** Occurrences that were due when they were suspended or postponed. They are never missed. */
  waivedTimes: WallClockTime[]
  /** Earlier occurrences were logged, missed or postponed, so this version cannot make them due. */
  openFromAt: WallClockTime
}

export interface LogEntry {
  scheduledAt: WallClockTime
  status: 'given' | 'skipped'
  /** In the time zone in which it was logged. */
  actualAt: WallClockTime
  actualTimestampMs: number
  /** The reminder's amount when this was logged. A later change of dose leaves it. */
  amount?: string | null
}

export interface ReminderHistory {
  /** Ordered by `fromDate`. */
  versions: ScheduleVersion[]
  entries: LogEntry[]
}

export interface TimelineOccurrence extends Occurrence {
  rule: ReminderRule
  entry: LogEntry | null
}

function* iterateFixedRule(
  rule: RecurrenceRule,
  fromDate: CalendarDate,
  timeZone: string
): Generator<Occurrence> {
  let afterTimestampMs = toTimestampMs(`${fromDate}T00:00`, timeZone) - 1
  for (let limit = INITIAL_PAGE_SIZE; ; limit *= 2) {
    const page = expandOccurrences(rule, { afterTimestampMs, limit, timeZone })
    yield* page
    const lastOccurrence = page[limit - 1]
    if (!lastOccurrence) return
    afterTimestampMs = lastOccurrence.timestampMs
  }
}

/** The entries that move the start of `rule`, oldest first. */
export function listCompletions(rule: ReminderRule, entries: LogEntry[]): LogEntry[] {
  if (!rule.isRolling) return []
  return entries
    .filter(entry => entry.status === 'given' && entry.scheduledAt >= getDatePart(rule.startAt))
    .sort((first, second) => first.actualTimestampMs - second.actualTimestampMs)
}

export function* takeThroughDate<Item extends Occurrence>(
  occurrences: Iterable<Item>,
  lastDate: CalendarDate
): Generator<Item> {
  for (const occurrence of occurrences) {
    if (getDatePart(occurrence.scheduledAt) > lastDate) return
    yield occurrence
  }
}

/** Ignores `rule.count`, which spans versions. */
export function* iterateRule(
  rule: ReminderRule,
  entries: LogEntry[],
  fromDate: CalendarDate,
  timeZone: string
): Generator<Occurrence> {
  let segmentRule: RecurrenceRule = { ...rule, count: undefined }
  let nextDate = fromDate
  for (const { actualAt, scheduledAt } of listCompletions(rule, entries)) {
    const completionDate = getDatePart(actualAt)
    if (completionDate > nextDate) {
      const segment = iterateFixedRule(segmentRule, nextDate, timeZone)
      yield* takeThroughDate(segment, addDays(completionDate, -1))
    }
    if (scheduledAt >= getLaterDate(completionDate, nextDate)) {
      yield toOccurrence(scheduledAt, timeZone)
    }
    const lastDate = getLaterDate(completionDate, getDatePart(scheduledAt))
    nextDate = getLaterDate(nextDate, addDays(lastDate, 1))
    const startAt = `${completionDate}T${getTimePart(rule.startAt)}`
    segmentRule = { ...segmentRule, startAt, weekdays: undefined }
  }
  yield* iterateFixedRule(segmentRule, nextDate, timeZone)
}

/** Can start before `fromDate`. */
function* iterateVersion(
  version: ScheduleVersion,
  entries: LogEntry[],
  fromDate: CalendarDate,
  timeZone: string
): Generator<Occurrence> {
  const { rule } = version
  const completion = listCompletions(rule, entries).find(
    entry => getDatePart(entry.actualAt) === version.fromDate
  )
  const firstDay = version.firstDayTimes
    .map(time => `${version.fromDate}T${time}`)
    .filter(scheduledAt => !completion || completion.scheduledAt === scheduledAt)
  if (version.fromDate >= fromDate) yield* firstDay.map(time => toOccurrence(time, timeZone))
  if (version.isSuspended) return

  let remainingCount = (rule.count ?? Infinity) - version.priorCount - firstDay.length
  const secondDate = addDays(version.fromDate, 1)
  const startDate = rule.count ? secondDate : getLaterDate(secondDate, fromDate)
  for (const occurrence of iterateRule(rule, entries, startDate, timeZone)) {
    if (remainingCount-- <= 0) return
    yield occurrence
  }
}

function* iterateVersions(
  { versions, entries }: ReminderHistory,
  fromDate: CalendarDate,
  timeZone: string
): Generator<Occurrence & { rule: ReminderRule }> {
  for (const [index, version] of versions.entries()) {
    const endDate = versions[index + 1]?.fromDate
    if (endDate && endDate <= fromDate) continue
    for (const occurrence of iterateVersion(version, entries, fromDate, timeZone)) {
      if (endDate && occurrence.scheduledAt >= endDate) break
      if (occurrence.scheduledAt >= fromDate) yield { ...occurrence, rule: version.rule }
    }
  }
}

/** Every occurrence from `fromDate` on. A log entry appears even if the schedule has moved away. */
export function* iterateTimeline(
  history: ReminderHistory,
  fromDate: CalendarDate,
  timeZone: string
): Generator<TimelineOccurrence> {
  const entryStack = history.entries
    .filter(entry => entry.scheduledAt >= fromDate)
    .sort((first, second) => (first.scheduledAt < second.scheduledAt ? 1 : -1))
  const loggedTimes = new Set(entryStack.map(entry => entry.scheduledAt))

  function* popEntries(rule: ReminderRule, lastAt?: WallClockTime): Generator<TimelineOccurrence> {
    for (let entry = entryStack.at(-1); entry; entry = entryStack.at(-1)) {
      if (lastAt && entry.scheduledAt > lastAt) return
      entryStack.pop()
      yield { ...toOccurrence(entry.scheduledAt, timeZone), rule, entry }
    }
  }

  for (const occurrence of iterateVersions(history, fromDate, timeZone)) {
    yield* popEntries(occurrence.rule, occurrence.scheduledAt)
    if (!loggedTimes.has(occurrence.scheduledAt)) yield { ...occurrence, entry: null }
  }
  const currentVersion = history.versions.at(-1)
  if (currentVersion) yield* popEntries(currentVersion.rule)
}
