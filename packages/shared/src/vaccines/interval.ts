import { addDays, addMonths, type CalendarDate } from '../dates'

export const DOSE_INTERVAL_UNITS = ['days', 'weeks', 'months', 'years'] as const

export interface DoseInterval {
  count: number
  unit: (typeof DOSE_INTERVAL_UNITS)[number]
}

export function addDoseInterval(date: CalendarDate, { count, unit }: DoseInterval): CalendarDate {
  switch (unit) {
    case 'days':
      return addDays(date, count)
    case 'weeks':
      return addDays(date, count * 7)
    case 'months':
      return addMonths(date, count)
    case 'years':
      return addMonths(date, count * 12)
  }
}
