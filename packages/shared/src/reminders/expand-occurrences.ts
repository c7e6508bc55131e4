import {
  addDays,
  addMonths,
  getDaysBetween,
  getLaterDate,
  getMonthsBetween,
  getWeekday,
  toCalendarDate,
  toTimestampMs,
  type CalendarDate,
  type WallClockTime,
} from '../dates'
import {
  getDatePart,
  getRuleInterval,
  getRuleTimes,
  getRuleWeekdays,
  type RecurrenceRule,
} from './rule'

export interface Occurrence {
  /** Identifies the occurrence within its reminder, in every time zone. */
  scheduledAt: WallClockTime
  timestampMs: number
}

/** A rule's dates in cycles. Arithmetic finds any cycle, so the rule's age adds no cost. */
interface Cycles {
  getDates(cycleIndex: number): CalendarDate[]
  getCycleIndex(date: CalendarDate): number
}

function createCycles(rule: RecurrenceRule): Cycles {
  const startDate = getDatePart(rule.startAt)
  const interval = getRuleInterval(rule)
  if (rule.repeat === 'monthly') {
    return {
      getDates: cycleIndex => [addMonths(startDate, cycleIndex * interval)],
      getCycleIndex: date => Math.floor(getMonthsBetween(startDate, date) / interval),
    }
  }
  const isWeekly = rule.repeat === 'weekly'
  const dayCount = isWeekly ? 7 : interval
  const dayOffsets = isWeekly
    ? getRuleWeekdays(rule)
        .map(weekday => (weekday - getWeekday(startDate) + 7) % 7)
        .sort()
    : [0]
  return {
    getDates: cycleIndex =>
      dayOffsets.map(offset => addDays(startDate, cycleIndex * dayCount + offset)),
    getCycleIndex: date => Math.floor(getDaysBetween(startDate, date) / dayCount),
  }
}

export function toOccurrence(scheduledAt: WallClockTime, timeZone: string): Occurrence {
  return { scheduledAt, timestampMs: toTimestampMs(scheduledAt, timeZone) }
}

/** The first `limit` occurrences later than `afterTimestampMs`, in strictly ascending order. */
export function expandOccurrences(
  rule: RecurrenceRule,
  options: { afterTimestampMs: number; limit: number; timeZone: string }
): Occurrence[] {
  const { afterTimestampMs, limit, timeZone } = options
  const { getDates, getCycleIndex } = createCycles(rule)
  const times = getRuleTimes(rule)
  const listCycleTimes = (cycleIndex: number): WallClockTime[] =>
    getDates(cycleIndex).flatMap(date => times.map(time => `${date}T${time}`))

  const firstCycle = listCycleTimes(0)
  const firstIndex = firstCycle.filter(time => time < rule.startAt).length
  const endIndex = Math.min(
    firstIndex + (rule.count ?? Infinity),
    rule.repeat === 'none' ? firstCycle.length : Infinity
  )
  // A clock change can move a late time of the previous day past midnight.
  const fromDate = addDays(toCalendarDate(afterTimestampMs, timeZone), -1)
  let cycleIndex = getCycleIndex(getLaterDate(fromDate, getDatePart(rule.startAt)))

  const occurrences: Occurrence[] = []
  for (; occurrences.length < limit; cycleIndex++) {
    const cycleTimes = listCycleTimes(cycleIndex)
      .slice(0, Math.max(0, endIndex - cycleIndex * firstCycle.length))
      .filter(time => !rule.endAt || getDatePart(time) <= rule.endAt)
    if (cycleTimes.length === 0) break
    const candidates = cycleTimes
      .filter(time => time >= rule.startAt)
      .map(time => toOccurrence(time, timeZone))
      .sort((first, second) => first.timestampMs - second.timestampMs)
    for (const candidate of candidates) {
      const previousMs = occurrences.at(-1)?.timestampMs ?? afterTimestampMs
      if (candidate.timestampMs > previousMs) occurrences.push(candidate)
    }
  }
  return occurrences.slice(0, limit)
}
