import {
  getDatePart,
  getRuleInterval,
  getRuleTimes,
  getRuleWeekdays,
  type LogEntry,
  type OccurrenceStatus,
  type ReminderRule,
  type SupplyForecast,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import type { ReminderRow, ReminderType } from '../../database/schema/reminders'
import type { Formatter } from '../../i18n/formatter'

export const WEEKDAYS = (
  ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const
).map((key, index) => ({ key, weekday: index + 1 }))

/** "Thyroid pill, 2.5 mg". */
export function formatReminderTitle(
  reminder: Pick<ReminderRow, 'title' | 'amount'>,
  entry?: LogEntry | null
): string {
  const { amount } = entry ?? reminder
  return amount ? `${reminder.title}, ${amount}` : reminder.title
}

/** The translation key for a completion: a medicine is given, and anything else is done. */
export function getCompletionKey(type: ReminderType): 'given' | 'done' {
  return type === 'med' ? 'given' : 'done'
}

function formatList(items: string[], t: TFunction): string {
  if (items.length < 2) return items.join('')
  return t('reminders.rule.list', {
    items: items.slice(0, -1).join(', '),
    lastItem: items.at(-1) ?? '',
  })
}

function describeRepeat(rule: ReminderRule, t: TFunction, formatter: Formatter): string {
  const { repeat } = rule
  const startDate = getDatePart(rule.startAt)
  const count = getRuleInterval(rule)
  if (repeat === 'none') return t('reminders.rule.none', { date: formatter.formatDate(startDate) })
  if (repeat === 'daily') return t('reminders.rule.daily')
  if (rule.isRolling) {
    const unit = ({ weekly: 'weeks', monthly: 'months', everyNDays: 'days' } as const)[repeat]
    return t('reminders.rule.rolling', { duration: t(`common.durations.${unit}`, { count }) })
  }
  if (repeat === 'everyNDays') return t('reminders.rule.everyNDays', { count })
  if (repeat === 'monthly') {
    return count === 12
      ? t('reminders.rule.yearly', { date: formatter.formatDate(startDate, 'dayMonth') })
      : t('reminders.rule.monthly', { count, day: Number(startDate.slice(8)) })
  }
  const weekdays = WEEKDAYS.filter(({ weekday }) => getRuleWeekdays(rule).includes(weekday))
  if (weekdays.length === WEEKDAYS.length) return t('reminders.rule.daily')
  const names = weekdays.map(({ key }) => t(`reminders.weekdays.${key}`))
  return t('reminders.rule.weekly', { weekdays: formatList(names, t) })
}

/** "Every day at 08:00 and 20:00, until 14 Jan 2027". */
export function describeRule(rule: ReminderRule, t: TFunction, formatter: Formatter): string {
  const schedule = t('reminders.rule.withTimes', {
    repeat: describeRepeat(rule, t, formatter),
    times: formatList(getRuleTimes(rule), t),
  })
  if (rule.endAt) {
    return t('reminders.rule.untilDate', { schedule, date: formatter.formatDate(rule.endAt) })
  }
  return rule.count ? t('reminders.rule.withCount', { schedule, count: rule.count }) : schedule
}

export function getStatusLabel(status: OccurrenceStatus, type: ReminderType, t: TFunction): string {
  return t(`reminders.statuses.${status === 'given' ? getCompletionKey(type) : status}`)
}

export function describeForecast(
  forecast: SupplyForecast,
  { supply }: Pick<ReminderRow, 'supply'>,
  t: TFunction
): string {
  if (forecast.kind !== 'runsOut') return t(`reminders.supply.${forecast.kind}`)
  if (supply?.quantity === 0) return t('reminders.supply.empty')
  const count = forecast.remainingDayCount
  return count > 0 ? t('reminders.supply.daysLeft', { count }) : t('reminders.supply.runsOutToday')
}
