import {
  applyScheduleChange,
  getDatePart,
  getRuleInterval,
  getRuleTimes,
  hasInterval,
  isSameRule,
  listUpcomingOccurrences,
  MAX_EVERY_N,
  REPEAT_KINDS,
  type Occurrence,
  type ReminderRule,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import type { ClockSnapshot } from '../../store/clock-store'
import type { Reminder } from './load-reminders'

export const MAX_TIME_COUNT = 12
const MAX_OCCURRENCE_COUNT = 999
const MAX_MONTH_COUNT = 60
const PREVIEW_COUNT = 3

export const scheduleFieldsSchema = z.object({
  repeat: z.enum(REPEAT_KINDS),
  /** Null follows the weekday of `startDate`. */
  weekdays: z.array(z.number()).nullable(),
  everyNDays: z.string(),
  everyNMonths: z.string(),
  times: z.array(z.iso.time()).min(1).max(MAX_TIME_COUNT),
  startDate: z.iso.date(),
  endKind: z.enum(['never', 'date', 'count']),
  endDate: z.iso.date().nullable(),
  endCount: z.string(),
  isRolling: z.boolean(),
})

export type ScheduleValues = z.infer<typeof scheduleFieldsSchema>

export type ScheduleEvaluation =
  | { rule: ReminderRule; nextOccurrences: Occurrence[]; issue?: undefined }
  | { issue: { field: keyof ScheduleValues; message: string } }

export function supportsRolling(values: Pick<ScheduleValues, 'repeat' | 'times'>): boolean {
  return values.times.length === 1 && (values.repeat === 'weekly' || hasInterval(values.repeat))
}

export function toScheduleValues(rule: ReminderRule): ScheduleValues {
  const interval = String(getRuleInterval(rule))
  return {
    repeat: rule.repeat,
    weekdays: rule.weekdays ?? null,
    everyNDays: rule.repeat === 'everyNDays' ? interval : '2',
    everyNMonths: rule.repeat === 'monthly' ? interval : '1',
    times: getRuleTimes(rule),
    startDate: getDatePart(rule.startAt),
    endKind: rule.endAt ? 'date' : rule.count ? 'count' : 'never',
    endDate: rule.endAt ?? null,
    endCount: String(rule.count ?? ''),
    isRolling: rule.isRolling ?? false,
  }
}

/** Ignores the fields that the form hides for these `values`. */
export function toRule(values: ScheduleValues): ReminderRule {
  const { repeat, times, weekdays, endDate } = values
  const isRolling = values.isRolling && supportsRolling(values)
  const endKind = repeat === 'none' ? 'never' : values.endKind
  const rule: ReminderRule = { startAt: `${values.startDate}T${times[0]}`, repeat, times }
  if (repeat === 'everyNDays') rule.everyN = Number(values.everyNDays)
  if (repeat === 'monthly') rule.everyN = Number(values.everyNMonths)
  if (repeat === 'weekly' && weekdays && !isRolling) rule.weekdays = weekdays
  if (endKind === 'date' && endDate) rule.endAt = endDate
  if (endKind === 'count') rule.count = Number(values.endCount)
  if (isRolling) rule.isRolling = true
  return rule
}

function findRuleIssue(rule: ReminderRule, t: TFunction): ScheduleEvaluation['issue'] {
  const integerFields = [
    rule.repeat === 'monthly'
      ? (['everyNMonths', rule.everyN, MAX_MONTH_COUNT] as const)
      : (['everyNDays', rule.everyN, MAX_EVERY_N] as const),
    ['endCount', rule.count, MAX_OCCURRENCE_COUNT] as const,
  ]
  for (const [field, value = 1, max] of integerFields) {
    if (Number.isInteger(value) && value >= 1 && value <= max) continue
    return { field, message: t('reminders.form.errors.integerRange', { max }) }
  }
  if (rule.weekdays?.length === 0) {
    return { field: 'weekdays', message: t('reminders.form.errors.weekdays') }
  }
  if (rule.endAt && rule.endAt < getDatePart(rule.startAt)) {
    return { field: 'endDate', message: t('reminders.form.errors.endBeforeStart') }
  }
  return undefined
}

/** Applies `values` as a save would, so the preview and the validation show the real outcome. */
export function evaluateSchedule(
  values: ScheduleValues,
  reminder: Reminder | null,
  clock: ClockSnapshot,
  t: TFunction
): ScheduleEvaluation {
  const rule = toRule(values)
  const issue = findRuleIssue(rule, t)
  if (issue) return { issue }

  const isUnchanged = reminder !== null && isSameRule(reminder.rule, rule)
  const storedHistory = reminder ?? { versions: [], entries: [] }
  const history =
    isUnchanged && !reminder.isSuspended
      ? storedHistory
      : applyScheduleChange(storedHistory, { rule, isSuspended: false }, clock)
  const nextOccurrences = listUpcomingOccurrences(history, PREVIEW_COUNT, clock)
  // A finished reminder can still be renamed.
  if (nextOccurrences.length > 0 || isUnchanged) return { rule, nextOccurrences }
  const field = rule.endAt ? 'endDate' : rule.count ? 'endCount' : 'startDate'
  return { issue: { field, message: t('reminders.form.errors.noFutureOccurrence') } }
}
