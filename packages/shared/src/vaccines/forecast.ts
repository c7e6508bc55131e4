import { compareDates, getLaterDate, type CalendarDate } from '../dates'
import { getNextDose, getNotBeforeDate, type NextDose } from './next-dose'
import { PROTOCOL_ITEMS } from './protocols'
import {
  evaluateDose,
  INITIAL_SERIES_STATE,
  type DoseEvaluation,
  type GivenDose,
  type SeriesParameters,
  type SeriesState,
} from './series'

/** A shorter gap invalidates a dose and a longer one restarts the series, so it would never end. */
export const BOOSTER_WEEK_OPTIONS: readonly number[] = [2, 3, 4, 5, 6]

export interface PlannedDose extends NextDose, DoseEvaluation {
  /** Position among all given and planned doses of the item, from 1. It identifies the dose. */
  doseNumber: number
  notBeforeDate: CalendarDate | null
}

export interface ForecastInput<Dose extends GivenDose> extends SeriesParameters {
  /** In any order. */
  givenDoses: readonly Dose[]
  /** Replaces the next due date, unless a dose was given on or after it. */
  dueDateOverride?: CalendarDate | null
  today: CalendarDate
}

export interface Forecast<Dose extends GivenDose> {
  /** Oldest first. */
  history: { dose: Dose; evaluation: DoseEvaluation }[]
  /** The next dose, then the rest of an unfinished primary series. */
  plannedDoses: PlannedDose[]
  isSeriesComplete: boolean
}

/** Assumes that each dose is given on its due date, or today if that has passed. */
function projectDoses(input: ForecastInput<GivenDose>, initialState: SeriesState): PlannedDose[] {
  const { dueDateOverride, givenDoses, today } = input
  const plannedDoses: PlannedDose[] = []
  let state = initialState
  do {
    const protocolDose = getNextDose(input, state)
    const nextDose: NextDose | null =
      dueDateOverride && dueDateOverride > (state.lastDate ?? '')
        ? { dueDate: dueDateOverride, reason: { kind: 'override' } }
        : protocolDose
    if (!nextDose) break
    const result = evaluateDose(input, state, { givenDate: getLaterDate(nextDose.dueDate, today) })
    plannedDoses.push({
      ...nextDose,
      ...result.evaluation,
      doseNumber: givenDoses.length + plannedDoses.length + 1,
      notBeforeDate:
        protocolDose &&
        getNotBeforeDate(input, state, getLaterDate(protocolDose.dueDate, nextDose.dueDate)),
    })
    state = result.state
  } while (!state.isComplete)
  return plannedDoses
}

export function createForecast<Dose extends GivenDose>(input: ForecastInput<Dose>): Forecast<Dose> {
  const boosterWeeks = input.boosterWeeksOverride ?? input.rule.boosterWeeks
  if (!BOOSTER_WEEK_OPTIONS.includes(boosterWeeks)) {
    throw new RangeError(
      `boosterWeeks must be one of ${BOOSTER_WEEK_OPTIONS.join(', ')}, received ${boosterWeeks}`
    )
  }

  let state = INITIAL_SERIES_STATE
  const history = [...input.givenDoses]
    .sort((first, second) => compareDates(first.givenDate, second.givenDate))
    .map(dose => {
      const result = evaluateDose(input, state, dose)
      state = result.state
      return { dose, evaluation: result.evaluation }
    })
  return { history, plannedDoses: projectDoses(input, state), isSeriesComplete: state.isComplete }
}

/** The next dose of a protocol item, then the rest of an unfinished primary series. */
export function forecastDoses(input: {
  protocolItemId: string
  birthDate: CalendarDate | null
  givenDoses: readonly GivenDose[]
  protocolStartDate: CalendarDate
  today: CalendarDate
}): { dueDate: CalendarDate }[] {
  const rule = PROTOCOL_ITEMS.find(item => item.id === input.protocolItemId)
  if (!rule) {
    throw new RangeError(
      `protocolItemId must name a protocol item, received ${input.protocolItemId}`
    )
  }
  const forecast = createForecast({ ...input, rule, startDate: input.protocolStartDate })
  return forecast.plannedDoses.map(({ dueDate }) => ({ dueDate }))
}
