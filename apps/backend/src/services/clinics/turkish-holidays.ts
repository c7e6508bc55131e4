import type { CalendarDate } from '@patiyol/shared'

export type DayType = 'holiday' | 'regular'

const FIXED_HOLIDAYS = ['01-01', '04-23', '05-01', '05-19', '07-15', '08-30', '10-29']
const FIXED_HALF_DAY = '10-28'
// Ramazan Bayramı and Kurban Bayramı as Hijri MM/DD. Each range starts two days early: the eve is a
// half day, and the official Turkish calendar can be a day ahead of Umm al-Qura.
const LUNAR_HOLIDAY_RANGES = [
  { first: '09/28', last: '10/03' },
  { first: '12/08', last: '12/13' },
]
const PAST_DATE_SELECTOR = '2000 Jan 01'

const hijriDateFormat = new Intl.DateTimeFormat('en-US', {
  calendar: 'islamic-umalqura',
  timeZone: 'UTC',
  month: '2-digit',
  day: '2-digit',
})

/** Returns both types when `date` is a half day or depends on the lunar calendar. */
export function getPossibleDayTypes(date: CalendarDate): DayType[] {
  if (FIXED_HOLIDAYS.includes(date.slice(5))) return ['holiday']
  const hijriDate = hijriDateFormat.format(new Date(date))
  const isUncertain =
    date.slice(5) === FIXED_HALF_DAY ||
    LUNAR_HOLIDAY_RANGES.some(({ first, last }) => first <= hijriDate && hijriDate <= last)
  return isUncertain ? ['regular', 'holiday'] : ['regular']
}

/** Replaces each `PH` selector with one that matches every day or no day, by `dayType`. */
export function replaceHolidaySelectors(openingHours: string, dayType: DayType): string {
  if (dayType === 'holiday') return openingHours.replace(/\bPH\b/g, 'Mo-Su')
  return openingHours
    .replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su) *, *PH\b|\bPH *, *(?=Mo|Tu|We|Th|Fr|Sa|Su)/g, '')
    .replace(/\bPH\b/g, PAST_DATE_SELECTOR)
}
