import { Instant, LocalDateTime, ZoneId } from '@js-joda/core'
import '@js-joda/timezone/dist/js-joda-timezone-10-year-range.js'
import { toLocalDate, type CalendarDate } from './calendar-date'

/** A wall-clock time without a time zone, as `YYYY-MM-DDTHH:mm`. */
export type WallClockTime = string

/** A skipped time moves forward by the gap; a repeated time resolves to its first instant. */
export function toTimestampMs(wallClockTime: WallClockTime, timeZone: string): number {
  return toLocalDate(wallClockTime)
    .atTime(Number(wallClockTime.slice(11, 13)), Number(wallClockTime.slice(14, 16)))
    .atZone(ZoneId.of(timeZone))
    .toInstant()
    .toEpochMilli()
}

export function toWallClockTime(timestampMs: number, timeZone: string): WallClockTime {
  const instant = Instant.ofEpochMilli(Math.floor(timestampMs))
  return LocalDateTime.ofInstant(instant, ZoneId.of(timeZone)).toString().slice(0, 16)
}

export function toCalendarDate(timestampMs: number, timeZone: string): CalendarDate {
  return toWallClockTime(timestampMs, timeZone).slice(0, 10)
}
