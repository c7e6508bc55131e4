import { addDays, getLaterDate, type CalendarDate } from '../dates'
import { addDoseInterval, type DoseInterval } from './interval'
import {
  FINAL_DOSE_AGE_WEEKS,
  getAgeWeeks,
  MATERNAL_IMMUNITY_WEEKS,
  MIN_DOSE_GAP_DAYS,
  type SeriesParameters,
  type SeriesState,
} from './series'

export type DueReason =
  | { kind: 'startDate' | 'override' }
  | { kind: 'firstAge' | 'finalAge' | 'afterInvalidDose'; weekCount: number }
  | { kind: 'afterSeriesDose'; weekCount: number; seriesDoseNumber: number }
  | { kind: 'repeat'; interval: DoseInterval }

export interface NextDose {
  dueDate: CalendarDate
  reason: DueReason
}

/** Postpones `dose` until the pet is `weekCount` weeks old. */
function applyAgeLimit(
  dose: NextDose,
  birthDate: CalendarDate | null,
  reason: { kind: 'firstAge' | 'finalAge'; weekCount: number }
): NextDose {
  const dueDate = birthDate && addDays(birthDate, reason.weekCount * 7)
  return dueDate && dueDate >= dose.dueDate ? { dueDate, reason } : dose
}

function getRepeatInterval(
  { rule, birthDate, intervalOverride }: SeriesParameters,
  lastValidDate: CalendarDate
): DoseInterval | null {
  return (
    intervalOverride ??
    rule.juvenileIntervals?.find(
      ({ maxAgeWeeks }) => getAgeWeeks(birthDate, lastValidDate) < maxAgeWeeks
    )?.interval ??
    (rule.intervalMonths === null ? null : { count: rule.intervalMonths, unit: 'months' })
  )
}

/** Null when the item does not repeat and has been given. */
export function getNextDose(parameters: SeriesParameters, state: SeriesState): NextDose | null {
  const { rule, birthDate, startDate, boosterWeeksOverride } = parameters
  const { lastDate, lastValidDate, validDoseCount } = state
  const firstAge = { kind: 'firstAge', weekCount: rule.firstAgeWeeks } as const
  if (lastDate === null) {
    return applyAgeLimit({ dueDate: startDate, reason: { kind: 'startDate' } }, birthDate, firstAge)
  }

  const weekCount = boosterWeeksOverride ?? rule.boosterWeeks
  const seriesDose: NextDose = {
    dueDate: addDays(lastDate, weekCount * 7),
    reason:
      lastDate === lastValidDate
        ? { kind: 'afterSeriesDose', weekCount, seriesDoseNumber: validDoseCount }
        : { kind: 'afterInvalidDose', weekCount },
  }
  if (lastValidDate === null) return applyAgeLimit(seriesDose, birthDate, firstAge)

  if (!state.isComplete) {
    const isFinalDose =
      validDoseCount >= 2 && getAgeWeeks(birthDate, lastValidDate) >= MATERNAL_IMMUNITY_WEEKS
    return isFinalDose
      ? applyAgeLimit(seriesDose, birthDate, { kind: 'finalAge', weekCount: FINAL_DOSE_AGE_WEEKS })
      : seriesDose
  }

  const interval = getRepeatInterval(parameters, lastValidDate)
  if (!interval) return null
  const dueDate = addDoseInterval(lastValidDate, interval)
  // A run of invalid doses can extend past the repeat date.
  if (dueDate <= lastDate) return seriesDose
  return applyAgeLimit({ dueDate, reason: { kind: 'repeat', interval } }, birthDate, firstAge)
}

/** For the 16-week and 26-week doses: the first date on which the dose costs no extra shot. */
export function getNotBeforeDate(
  { rule, birthDate }: SeriesParameters,
  { lastDate, lastValidDate, isComplete }: SeriesState,
  dueDate: CalendarDate
): CalendarDate | null {
  if (rule.seriesType !== 'ageBased' || isComplete) return null
  if (birthDate === null || lastDate === null || lastValidDate === null) return null
  const thresholdDate = [FINAL_DOSE_AGE_WEEKS, MATERNAL_IMMUNITY_WEEKS]
    .map(weekCount => addDays(birthDate, weekCount * 7))
    .find(date => lastValidDate < date && date <= dueDate)
  return thresholdDate ? getLaterDate(thresholdDate, addDays(lastDate, MIN_DOSE_GAP_DAYS)) : null
}
