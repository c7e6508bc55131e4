import { toTimestampMs, toWallClockTime } from '@patiyol/shared'
import type { DateTimePickerProps } from '../views'
import { clock } from './system'

interface PickerDates {
  value: Date
  minimumDate?: Date
  maximumDate?: Date
}

/** Noon keeps the calendar date even where the zone's historical offset is not known exactly. */
function toNoon(date: string): Date {
  return new Date(toTimestampMs(`${date}T12:00`, clock.getTimeZone()))
}

/** Mid-January has no clock change, so every time exists exactly once. */
function toJanuaryTime(time: string): Date {
  return new Date(
    toTimestampMs(`${new Date().getUTCFullYear()}-01-15T${time}`, clock.getTimeZone())
  )
}

/** The native pickers use the system's current zone, which Hermes' `Date` does not follow. */
export function toPickerDates({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): PickerDates {
  if (mode === 'time') return { value: toJanuaryTime(value) }
  const [minimum, maximum] = [minimumDate, maximumDate].map(date =>
    date ? toNoon(date) : undefined
  )
  // iOS shows the nearest allowed date without reporting it as a change.
  const clampedMs = Math.min(
    Math.max(+toNoon(value), +(minimum ?? -Infinity)),
    +(maximum ?? Infinity)
  )
  return { value: new Date(clampedMs), minimumDate: minimum, maximumDate: maximum }
}

export function fromPickerDate(date: Date, mode: DateTimePickerProps['mode']): string {
  const time = toWallClockTime(date.getTime(), clock.getTimeZone())
  return mode === 'date' ? time.slice(0, 10) : time.slice(11)
}
