import {
  DAY_MS,
  getDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  type CalendarDate,
  type WallClockTime,
} from '@patiyol/shared'
import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { tr } from 'date-fns/locale/tr'
import { parseISO } from 'date-fns/parseISO'
import type { i18n } from 'i18next'
import { getLanguage } from './create-i18n'

const DATE_LOCALES = { en: enUS, tr }
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const

type DateStyle = 'dayMonth' | 'medium' | 'long' | 'weekday' | 'weekdayName' | 'month'

export interface Formatter {
  /** Exactly `fractionDigitCount` decimals or, without it, up to three. */
  formatNumber(value: number, fractionDigitCount?: number): string
  /** "240 m", "3.2 km". */
  formatDistance(distanceM: number): string
  /** In the order of DateStyle: "8 Jan", "8 Jan 2027" (default), "8 January 2027", "Fri 8 Jan", "Fri", "January 2027". */
  formatDate(date: CalendarDate, style?: DateStyle): string
  /** "8 Jan", with the year when it is not the current one. */
  formatShortDate(date: CalendarDate, today: CalendarDate): string
  /** "Today", "Tomorrow", "Fri 8 Jan" or, in another year, "8 Jan 2028". */
  formatDay(date: CalendarDate, today: CalendarDate): string
  /** "Today, 07:40". */
  formatDayTime(time: WallClockTime, today: CalendarDate): string
  /** "3 h ago". */
  formatTimeAgo(elapsedMs: number): string
}

export function createFormatter(instance: i18n, language = getLanguage(instance)): Formatter {
  const t = instance.getFixedT(language)
  // Constructing an Intl.NumberFormat is a slow native call on Hermes.
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>()

  function formatNumber(value: number, fractionDigitCount?: number): string {
    const numberFormat =
      numberFormats.get(fractionDigitCount) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigitCount ?? 0,
        maximumFractionDigits: fractionDigitCount ?? 3,
      })
    numberFormats.set(fractionDigitCount, numberFormat)
    return numberFormat.format(value)
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
    return format(parseISO(date), t(`common.datePatterns.${style}`), {
      locale: DATE_LOCALES[language],
    })
  }

  function formatWithinYear(date: CalendarDate, today: CalendarDate, style: DateStyle): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'medium')
  }

  function formatDay(date: CalendarDate, today: CalendarDate): string {
    const relativeDay = RELATIVE_DAYS[getDaysBetween(today, date) + 1]
    return relativeDay ? t(`common.${relativeDay}`) : formatWithinYear(date, today, 'weekday')
  }

  return {
    formatNumber,
    formatDate,
    formatDay,
    formatShortDate: (date, today) => formatWithinYear(date, today, 'dayMonth'),
    formatDayTime: (time, today) => `${formatDay(time.slice(0, 10), today)}, ${time.slice(11)}`,
    formatDistance(distanceM) {
      const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10
      return roundedM < 1000 ? `${roundedM} m` : `${formatNumber(distanceM / 1000, 1)} km`
    },
    formatTimeAgo(elapsedMs) {
      if (elapsedMs < MINUTE_MS) return t('common.timeAgo.now')
      if (elapsedMs < HOUR_MS)
        return t('common.timeAgo.minutes', { count: Math.floor(elapsedMs / MINUTE_MS) })
      if (elapsedMs < DAY_MS)
        return t('common.timeAgo.hours', { count: Math.floor(elapsedMs / HOUR_MS) })
      return t('common.timeAgo.days', { count: Math.floor(elapsedMs / DAY_MS) })
    },
  }
}
