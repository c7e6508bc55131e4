import type { CalendarDate } from './calendar-date'

/** Ascending comparator. `localeCompare` is a slow native call on Hermes. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
