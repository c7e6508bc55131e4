import { addMonths, type CalendarDate } from './calendar-date'

export interface Birthday {
  date: CalendarDate
  ageYears: number
}

/** The first birthday on or after `fromDate`. 29 February maps to 28 February in a common year. */
export function getNextBirthday(birthDate: CalendarDate, fromDate: CalendarDate): Birthday {
  const yearCount = Math.max(1, Number(fromDate.slice(0, 4)) - Number(birthDate.slice(0, 4)))
  const ageYears = addMonths(birthDate, yearCount * 12) < fromDate ? yearCount + 1 : yearCount
  return { date: addMonths(birthDate, ageYears * 12), ageYears }
}
