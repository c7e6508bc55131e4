import { getWeekday, type CalendarDate, type WallClockTime } from '../dates'

export const REPEAT_KINDS = ['none', 'daily', 'weekly', 'monthly', 'everyNDays'] as const
export const MAX_EVERY_N = 365

export interface RecurrenceRule {
  startAt: WallClockTime
  repeat: (typeof REPEAT_KINDS)[number]
  /** Days for `everyNDays`, months for `monthly`. Defaults to 1. */
  everyN?: number
  /** Inclusive. */
  endAt?: CalendarDate
  /** `HH:mm` values. Defaults to the time of `startAt`. */
  times?: string[]
  /** ISO weekdays for `weekly`. Defaults to the weekday of `startAt`. */
  weekdays?: number[]
  /** Ends the rule after this many occurrences. */
  count?: number
}

export interface ReminderRule extends RecurrenceRule {
  /** Each completion moves the start to its own date. Requires a single time of day. */
  isRolling?: boolean
}

export function getDatePart(time: WallClockTime): CalendarDate {
  return time.slice(0, 10)
}

export function getTimePart(time: WallClockTime): string {
  return time.slice(11, 16)
}

export function getRuleTimes({ times, startAt }: RecurrenceRule): string[] {
  return times?.length ? [...new Set(times)].sort() : [getTimePart(startAt)]
}

export function getRuleWeekdays({ weekdays, startAt }: RecurrenceRule): number[] {
  return weekdays?.length ? [...new Set(weekdays)].sort() : [getWeekday(startAt)]
}

export function hasInterval(repeat: RecurrenceRule['repeat']): boolean {
  return repeat === 'monthly' || repeat === 'everyNDays'
}

export function getRuleInterval(rule: RecurrenceRule): number {
  const everyN = hasInterval(rule.repeat) ? (rule.everyN ?? 1) : 1
  if (!Number.isInteger(everyN) || everyN < 1 || everyN > MAX_EVERY_N) {
    throw new RangeError(`everyN must be an integer from 1 to ${MAX_EVERY_N}, received ${everyN}`)
  }
  return everyN
}

/** The nominal length of one cycle. A rule that does not repeat is treated as monthly. */
export function getCycleDayCount(rule: RecurrenceRule): number {
  const unitDayCounts = { none: 31, daily: 1, weekly: 7, monthly: 31, everyNDays: 1 }
  return unitDayCounts[rule.repeat] * getRuleInterval(rule)
}

function serializeRule(rule: ReminderRule): string {
  return JSON.stringify([
    getDatePart(rule.startAt),
    rule.repeat,
    getRuleInterval(rule),
    getRuleTimes(rule),
    rule.repeat === 'weekly' && getRuleWeekdays(rule),
    rule.endAt,
    rule.count,
    Boolean(rule.isRolling),
  ])
}

export function isSameRule(first: ReminderRule, second: ReminderRule): boolean {
  return serializeRule(first) === serializeRule(second)
}
