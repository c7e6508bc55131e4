import { isDeepStrictEqual } from 'node:util'
import { toCalendarDate, toWallClockTime, type Clinic } from '@patiyol/shared'
import OpeningHours from 'opening_hours'
import { getPossibleDayTypes, replaceHolidaySelectors } from './turkish-holidays'

interface ClinicSchedule {
  openingHours: string | null
  timeZone: string
  countryCode: string
}

interface OpeningState extends Pick<Clinic, 'isAlwaysOpen' | 'closingTime'> {
  status: Clinic['status'] | 'closed'
}

const UNKNOWN_STATE: OpeningState = { status: 'unknown', isAlwaysOpen: false, closingTime: null }
const CLOSED_STATE: OpeningState = { ...UNKNOWN_STATE, status: 'closed' }

// Parsing takes about a millisecond. The cache is bounded by the distinct values in the dataset.
const parsedHoursCache = new Map<string, OpeningHours | null>()

function parseOpeningHours(text: string, countryCode: string): OpeningHours | null {
  // The library has no Turkish school holidays, and would print an error on evaluating the rule.
  if (countryCode === 'tr' && /\bSH\b/.test(text)) return null
  // Turkish writes "24/7" as "7/24" or "24 saat", which the parser would read as a date or a time.
  const value = /^(7\s*[/x]\s*24|24 saat)( açık)?$/i.test(text) ? '24/7' : text
  // Coordinates are withheld: the parser would compute sunrise in the server's time zone.
  const location = { address: { country_code: countryCode, state: '' } }
  try {
    return new OpeningHours(value, location as ConstructorParameters<typeof OpeningHours>[1])
  } catch {
    return null
  }
}

function addLocalDays(date: Date, dayCount: number): Date {
  const result = new Date(date)
  result.setDate(result.getDate() + dayCount)
  return result
}

function evaluateHours(hours: OpeningHours, localDate: Date): OpeningState {
  if (hours.getUnknown(localDate)) return UNKNOWN_STATE
  if (!hours.getState(localDate)) return CLOSED_STATE
  const weekEnd = addLocalDays(localDate, 7)
  const closingDate = hours.getNextChange(localDate, weekEnd) ?? weekEnd
  return {
    status: 'open',
    isAlwaysOpen: closingDate >= weekEnd,
    closingTime:
      closingDate < addLocalDays(localDate, 1) ? closingDate.toTimeString().slice(0, 5) : null,
  }
}

function evaluateSchedule(schedule: ClinicSchedule, nowMs: number): OpeningState {
  const { openingHours, countryCode, timeZone } = schedule
  if (!openingHours) return UNKNOWN_STATE
  const key = `${countryCode}:${openingHours}`
  if (!parsedHoursCache.has(key))
    parsedHoursCache.set(key, parseOpeningHours(openingHours, countryCode))
  const hours = parsedHoursCache.get(key)
  if (!hours) return UNKNOWN_STATE
  try {
    // The parser reads a Date's local fields, so they are set to the clinic's wall-clock time.
    return evaluateHours(hours, new Date(toWallClockTime(nowMs, timeZone)))
  } catch {
    // Some values parse and then fail. The library prints each failure, so none is tried again.
    parsedHoursCache.set(key, null)
    return UNKNOWN_STATE
  }
}

export function getOpeningState(schedule: ClinicSchedule, nowMs: number): OpeningState {
  const { openingHours, countryCode, timeZone } = schedule
  if (countryCode !== 'tr' || !openingHours?.includes('PH'))
    return evaluateSchedule(schedule, nowMs)

  // The library has no Turkish public holidays, so `PH` is resolved before parsing.
  const [state = UNKNOWN_STATE, alternativeState = state] = getPossibleDayTypes(
    toCalendarDate(nowMs, timeZone)
  ).map(dayType =>
    evaluateSchedule(
      { ...schedule, openingHours: replaceHolidaySelectors(openingHours, dayType) },
      nowMs
    )
  )
  if (state.status !== alternativeState.status) return UNKNOWN_STATE
  return isDeepStrictEqual(state, alternativeState)
    ? state
    : { ...UNKNOWN_STATE, status: state.status }
}
