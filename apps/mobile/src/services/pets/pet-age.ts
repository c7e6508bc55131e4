import {
  addDays,
  addMonths,
  getDaysBetween,
  getMonthsBetween,
  type CalendarDate,
} from '@patiyol/shared'

export const AGE_UNITS = ['weeks', 'months', 'years'] as const
export type AgeUnit = (typeof AGE_UNITS)[number]

export interface Age {
  count: number
  unit: AgeUnit
}

/** Vaccine schedules count in weeks up to this age. */
const MAX_WEEK_AGE_MONTHS = 4
const MEAN_MONTH_DAYS = 30

export function getAge(birthDate: CalendarDate, today: CalendarDate): Age {
  const monthCount = getMonthsBetween(birthDate, today)
  if (monthCount >= 24) return { count: Math.floor(monthCount / 12), unit: 'years' }
  if (monthCount > MAX_WEEK_AGE_MONTHS) return { count: monthCount, unit: 'months' }
  return { count: Math.max(0, Math.floor(getDaysBetween(birthDate, today) / 7)), unit: 'weeks' }
}

/** `count` may be fractional. */
export function estimateBirthDate({ count, unit }: Age, today: CalendarDate): CalendarDate {
  if (unit === 'weeks') return addDays(today, -Math.round(count * 7))
  const monthCount = unit === 'years' ? count * 12 : count
  return addDays(
    addMonths(today, -Math.floor(monthCount)),
    -Math.round((monthCount % 1) * MEAN_MONTH_DAYS)
  )
}
