import { addDays, parseDecimal, type CalendarDate, type ReminderRule } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import { REMINDER_TYPES, type ReminderType } from '../../database/schema/reminders'
import type { Clock } from '../../platform/system'
import { readClock } from '../../store/clock-store'
import type { Reminder } from './load-reminders'
import type { ReminderInput } from './save-reminder'
import { evaluateSchedule, scheduleFieldsSchema, toRule, toScheduleValues } from './schedule-form'

export const ALERT_DAY_COUNTS = [3, 7, 14] as const
const MAX_AMOUNT_LENGTH = 30
const MAX_QUANTITY = 9999
const MIN_POSITIVE_QUANTITY = 0.001
const DEFAULT_TIME = '09:00'
const DEFAULT_REPEATS: Record<ReminderType, Pick<ReminderRule, 'repeat' | 'everyN'>> = {
  med: { repeat: 'daily' },
  checkup: { repeat: 'monthly', everyN: 12 },
  nail: { repeat: 'everyNDays', everyN: 21 },
  other: { repeat: 'none' },
}

const fieldsSchema = scheduleFieldsSchema.extend({
  type: z.enum(REMINDER_TYPES),
  title: z.string().trim().min(1).max(60),
  amount: z.string().trim(),
  instructions: z.string().trim().max(300),
  hasSupply: z.boolean(),
  supplyQuantity: z.string(),
  quantityPerDose: z.string(),
  alertDayCount: z.number(),
})

export type ReminderFormValues = z.infer<typeof fieldsSchema>

/** The message for `text` that is not a quantity above zero. */
export function validatePositiveQuantity(text: string, t: TFunction): string | undefined {
  const quantity = parseDecimal(text)
  if (quantity >= MIN_POSITIVE_QUANTITY && quantity <= MAX_QUANTITY) return undefined
  return t('reminders.form.errors.positiveQuantity', { max: MAX_QUANTITY })
}

export function createReminderFormSchema(
  t: TFunction,
  reminder: Reminder | null,
  clock: Clock
): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    function addIssue(field: keyof ReminderFormValues, message: string | undefined): void {
      if (message) context.addIssue({ code: 'custom', path: [field], message })
    }

    const { issue } = evaluateSchedule(values, reminder, readClock(clock), t)
    if (issue) addIssue(issue.field, issue.message)
    if (values.type !== 'med') return
    if (values.amount.length > MAX_AMOUNT_LENGTH) {
      addIssue('amount', t('common.validation.maxLength', { max: MAX_AMOUNT_LENGTH }))
    }
    if (!values.hasSupply) return
    addIssue('quantityPerDose', validatePositiveQuantity(values.quantityPerDose, t))
    if (!(parseDecimal(values.supplyQuantity) <= MAX_QUANTITY)) {
      addIssue('supplyQuantity', t('reminders.form.errors.quantity', { max: MAX_QUANTITY }))
    }
  })
}

export function toReminderFormValues({
  supply,
  ...reminder
}: Pick<
  Reminder,
  'type' | 'title' | 'amount' | 'instructions' | 'rule' | 'supply'
>): ReminderFormValues {
  return {
    ...toScheduleValues(reminder.rule),
    type: reminder.type,
    title: reminder.title,
    amount: reminder.amount ?? '',
    instructions: reminder.instructions ?? '',
    hasSupply: supply !== null,
    // Not localized: a thousands separator would be read back as a decimal mark.
    supplyQuantity: String(supply?.quantity ?? ''),
    quantityPerDose: String(supply?.quantityPerDose ?? 1),
    alertDayCount: supply?.alertDayCount ?? 7,
  }
}

export function getDefaultFormValues(
  type: ReminderType,
  today: CalendarDate,
  t: TFunction
): ReminderFormValues {
  return toReminderFormValues({
    type,
    title: type === 'checkup' || type === 'nail' ? t(`reminders.defaultTitles.${type}`) : '',
    rule: { ...DEFAULT_REPEATS[type], startAt: `${addDays(today, 1)}T${DEFAULT_TIME}` },
    amount: null,
    instructions: null,
    supply: null,
  })
}

export function toReminderInput(
  values: ReminderFormValues,
  initialValues: ReminderFormValues
): Omit<ReminderInput, 'id' | 'petId'> {
  const isMedicine = values.type === 'med'
  const isRecounted = values.supplyQuantity !== initialValues.supplyQuantity
  return {
    type: values.type,
    title: values.title,
    amount: (isMedicine && values.amount) || null,
    instructions: values.instructions || null,
    rule: toRule(values),
    supply:
      isMedicine && values.hasSupply
        ? {
            quantity: isRecounted ? parseDecimal(values.supplyQuantity) : undefined,
            quantityPerDose: parseDecimal(values.quantityPerDose),
            alertDayCount: values.alertDayCount,
          }
        : null,
  }
}
