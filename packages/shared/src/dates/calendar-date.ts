import { LocalDate } from '@js-joda/core'

/** A date without a time zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string

// LocalDate.of validates like LocalDate.parse, without running the general-purpose formatter.
export function toLocalDate(date: CalendarDate): LocalDate {
  return LocalDate.of(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8, 10)))
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toLocalDate(date).plusDays(dayCount).toString()
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toLocalDate(date).plusMonths(monthCount).toString()
}

/** Negative when `endDate` precedes `startDate`. */
export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toLocalDate(endDate).toEpochDay() - toLocalDate(startDate).toEpochDay()
}

/** The largest `monthCount` for which `addMonths(startDate, monthCount) <= endDate`. */
export function getMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const start = toLocalDate(startDate)
  const end = toLocalDate(endDate)
  const monthCount = (end.year() - start.year()) * 12 + end.monthValue() - start.monthValue()
  return start.plusMonths(monthCount).isAfter(end) ? monthCount - 1 : monthCount
}

/** ISO 8601 weekday: 1 is Monday, 7 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return toLocalDate(date).dayOfWeek().value()
}

/** The Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getWeekday(date))
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second
}
