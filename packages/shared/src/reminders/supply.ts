import { addDays, getDaysBetween, getLaterDate, type CalendarDate } from '../dates'
import { iterateOpenOccurrences, type ReminderClock } from './occurrence-status'
import { getDatePart } from './rule'
import type { ReminderHistory } from './timeline'

export interface Supply {
  /** In the owner's own unit, such as pills or millilitres. */
  quantity: number
  quantityPerDose: number
  /** The refill notification comes this many days before the supply runs out. */
  alertDayCount: number
  /** When the owner counted it. A dose given earlier is not deducted. */
  countedAtMs: number
}

export type SupplyForecast =
  | { kind: 'runsOut'; runOutDate: CalendarDate; remainingDayCount: number; isLow: boolean }
  | { kind: 'coversSchedule' | 'coversHorizon' }

/** Removes the binary rounding error of repeated fractional doses. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000
}

/** `runOutDate` is the day of the first dose that the supply does not cover. */
export function forecastSupply(
  history: ReminderHistory,
  supply: Supply,
  clock: ReminderClock,
  horizonDayCount = 365
): SupplyForecast {
  const horizonDate = addDays(clock.today, horizonDayCount)
  let quantity = supply.quantity
  for (const { scheduledAt } of iterateOpenOccurrences(history, clock)) {
    const date = getLaterDate(getDatePart(scheduledAt), clock.today)
    if (date > horizonDate) return { kind: 'coversHorizon' }
    quantity = roundQuantity(quantity - supply.quantityPerDose)
    if (quantity >= 0) continue
    const remainingDayCount = getDaysBetween(clock.today, date)
    const isLow = remainingDayCount <= supply.alertDayCount
    return { kind: 'runsOut', runOutDate: date, remainingDayCount, isLow }
  }
  return { kind: 'coversSchedule' }
}
