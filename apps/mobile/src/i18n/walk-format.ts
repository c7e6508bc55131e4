import type { WallClockTime } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import type { Formatter } from './formatter'

const MAX_PACE_S_PER_KM = 3600
const DAY_PARTS = [
  { name: 'morning', startHour: 5, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 17 },
  { name: 'evening', startHour: 17, endHour: 22 },
] as const

/** "Morning walk". */
export function formatWalkTitle(t: TFunction, startTime: WallClockTime): string {
  const hour = Number(startTime.slice(11, 13))
  const dayPart = DAY_PARTS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour)
  return t(`walks.dayParts.${dayPart?.name ?? 'night'}`)
}

/** "15:00", "1:02:30". */
export function formatStopwatch(durationS: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0')
  const hourCount = Math.floor(durationS / 3600)
  const minuteCount = Math.floor(durationS / 60) % 60
  const prefix = hourCount > 0 ? `${hourCount}:${padDigits(minuteCount)}` : minuteCount
  return `${prefix}:${padDigits(durationS % 60)}`
}

/** "12:30", or a dash while the walker is not moving. */
export function formatPace(paceSPerKm: number | null): string {
  const roundedPace = Math.round(paceSPerKm ?? Infinity)
  return roundedPace < MAX_PACE_S_PER_KM ? formatStopwatch(roundedPace) : '–'
}

/** "1.20". */
export function formatKilometres(formatter: Formatter, distanceM: number): string {
  return formatter.formatNumber(distanceM / 1000, 2)
}

/** "1.20 km". */
export function formatWalkDistance(formatter: Formatter, distanceM: number): string {
  return `${formatKilometres(formatter, distanceM)} km`
}
