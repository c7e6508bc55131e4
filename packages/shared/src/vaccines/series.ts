import { addMonths, getDaysBetween, getLaterDate, type CalendarDate } from '../dates'
import { addDoseInterval, type DoseInterval } from './interval'
import type { DosingRule } from './protocols'

export const MIN_DOSE_GAP_DAYS = 14
export const MAX_SECOND_DOSE_GAP_DAYS = 42
/** Under this age, maternal antibodies often neutralize a combination vaccine. */
export const MATERNAL_IMMUNITY_WEEKS = 16
/** An `ageBased` series ends with a dose at this age or older. */
export const FINAL_DOSE_AGE_WEEKS = 26

export interface GivenDose {
  givenDate: CalendarDate
  /** Stands for a finished series that was not entered. Applies to the earliest valid dose only. */
  isBooster?: boolean
  /** The owner ended the series at this dose, which then counts regardless of age and gap. */
  endsSeries?: boolean
}

export interface DoseEvaluation {
  invalidReason: 'beforeBirth' | 'tooYoung' | 'tooSoon' | null
  restartReason: 'lateSecondDose' | 'lapsed' | null
  /** Position in a multi-dose primary series. Null for any other dose, and for an invalid one. */
  seriesDoseNumber: number | null
}

export interface SeriesParameters {
  rule: DosingRule
  /** Null selects the adult series. */
  birthDate: CalendarDate | null
  startDate: CalendarDate
  intervalOverride?: DoseInterval | null
  boosterWeeksOverride?: number | null
}

export interface SeriesState {
  lastDate: CalendarDate | null
  lastValidDate: CalendarDate | null
  /** Counted from the latest restart. */
  validDoseCount: number
  isComplete: boolean
}

export const INITIAL_SERIES_STATE: SeriesState = {
  lastDate: null,
  lastValidDate: null,
  validDoseCount: 0,
  isComplete: false,
}

/** Infinite without a `birthDate`, so that every age limit is met. */
export function getAgeWeeks(birthDate: CalendarDate | null, date: CalendarDate): number {
  return birthDate === null ? Infinity : getDaysBetween(birthDate, date) / 7
}

/** Whether a pet is old enough on `givenDate` to have finished a multi-dose series. */
export function canCompleteSeries(
  rule: DosingRule,
  birthDate: CalendarDate | null,
  givenDate: CalendarDate
): boolean {
  if (rule.seriesType === 'singleDose') return false
  const minAgeWeeks =
    rule.seriesType === 'ageBased' ? FINAL_DOSE_AGE_WEEKS : rule.minAgeWeeks + MIN_DOSE_GAP_DAYS / 7
  return getAgeWeeks(birthDate, givenDate) >= minAgeWeeks
}

function getInvalidReason(
  { rule, birthDate }: SeriesParameters,
  { lastDate, lastValidDate }: SeriesState,
  givenDate: CalendarDate
): DoseEvaluation['invalidReason'] {
  // Doses are in ascending order, so all after the first valid one meet the age limit.
  if (lastValidDate === null) {
    const ageWeeks = getAgeWeeks(birthDate, givenDate)
    if (ageWeeks < rule.minAgeWeeks) return ageWeeks < 0 ? 'beforeBirth' : 'tooYoung'
  }
  if (rule.seriesType === 'singleDose' || lastDate === null) return null
  return getDaysBetween(lastDate, givenDate) < MIN_DOSE_GAP_DAYS ? 'tooSoon' : null
}

function getRestartReason(
  { rule, intervalOverride }: SeriesParameters,
  { lastValidDate, isComplete }: SeriesState,
  givenDate: CalendarDate
): DoseEvaluation['restartReason'] {
  if (rule.seriesType !== 'twoDose' || lastValidDate === null) return null
  if (!isComplete) {
    const isLate = getDaysBetween(lastValidDate, givenDate) > MAX_SECOND_DOSE_GAP_DAYS
    return isLate ? 'lateSecondDose' : null
  }
  if (!rule.maxIntervalMonths) return null

  let lapseDate = addMonths(lastValidDate, rule.maxIntervalMonths)
  if (intervalOverride) {
    // A longer interval keeps the protocol's grace period; otherwise every dose would be a lapse.
    const graceMonths = rule.maxIntervalMonths - (rule.intervalMonths ?? 0)
    const dueDate = addDoseInterval(lastValidDate, intervalOverride)
    lapseDate = getLaterDate(lapseDate, addMonths(dueDate, graceMonths))
  }
  return givenDate >= lapseDate ? 'lapsed' : null
}

/** `dose.givenDate` must not precede `state.lastDate`. */
export function evaluateDose(
  parameters: SeriesParameters,
  state: SeriesState,
  { givenDate, isBooster = false, endsSeries = false }: GivenDose
): { state: SeriesState; evaluation: DoseEvaluation } {
  const invalidReason = endsSeries ? null : getInvalidReason(parameters, state, givenDate)
  if (invalidReason) {
    return {
      state: { ...state, lastDate: givenDate },
      evaluation: { invalidReason, restartReason: null, seriesDoseNumber: null },
    }
  }

  const { rule, birthDate } = parameters
  const restartReason = endsSeries ? null : getRestartReason(parameters, state, givenDate)
  const validDoseCount = restartReason ? 1 : state.validDoseCount + 1
  const isOutsideSeries =
    rule.seriesType === 'singleDose' ||
    (state.isComplete && !restartReason) ||
    (isBooster && state.lastValidDate === null)
  const isComplete =
    isOutsideSeries ||
    endsSeries ||
    (validDoseCount >= 2 && canCompleteSeries(rule, birthDate, givenDate))
  return {
    state: { lastDate: givenDate, lastValidDate: givenDate, validDoseCount, isComplete },
    evaluation: {
      invalidReason: null,
      restartReason,
      seriesDoseNumber: isOutsideSeries ? null : validDoseCount,
    },
  }
}
