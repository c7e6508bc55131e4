import { describe, expect, test } from 'vitest'
import { REMINDER_TYPES } from '../../database/schema/reminders'
import { createI18n } from '../../i18n/create-i18n'
import { createFormatter } from '../../i18n/formatter'
import {
  createReminderFormSchema,
  getDefaultFormValues,
  toReminderInput,
  type ReminderFormValues,
} from './reminder-form'
import { describeRule } from './reminder-text'
import { toRule, toScheduleValues } from './schedule-form'

const { t } = createI18n('en')
const schema = createReminderFormSchema(t, null, {
  getTimestampMs: () => Date.parse('2027-03-10T10:00+03:00'),
  getTimeZone: () => 'Europe/Istanbul',
  subscribe: () => () => undefined,
})
const defaults = { ...getDefaultFormValues('med', '2027-03-10', t), title: 'Pill' }

test.each(REMINDER_TYPES)('%s needs only a title, and is fixed from tomorrow at 09:00', type => {
  const values = schema.parse({ ...getDefaultFormValues(type, '2027-03-10', t), title: 'Title' })
  expect(toRule(values).startAt).toBe('2027-03-11T09:00')
  expect(toRule(values).isRolling).toBeUndefined()
})

test.each<[Partial<ReminderFormValues>, string, string]>([
  [{ endKind: 'date', endDate: '2027-03-10' }, 'endDate', 'before the start'],
  [{ repeat: 'everyNDays', everyNDays: '0' }, 'everyNDays', 'from 1 to 365'],
  [{ repeat: 'everyNDays', everyNDays: '1,5' }, 'everyNDays', 'from 1 to 365'],
  [{ repeat: 'monthly', everyNMonths: '' }, 'everyNMonths', 'from 1 to 60'],
  [{ endKind: 'count', endCount: '1000' }, 'endCount', 'from 1 to 999'],
  [{ repeat: 'weekly', weekdays: [] }, 'weekdays', 'at least one day'],
  [{ repeat: 'none', startDate: '2027-03-10' }, 'startDate', 'in the future'],
  [
    { repeat: 'weekly', weekdays: [1], endKind: 'date', endDate: '2027-03-13' },
    'endDate',
    'future',
  ],
  [{ startDate: '2027-03-01', endKind: 'count', endCount: '5' }, 'endCount', 'in the future'],
  [{ hasSupply: true, supplyQuantity: '-1' }, 'supplyQuantity', 'from 0 to 9999'],
  [{ hasSupply: true, supplyQuantity: '9', quantityPerDose: '0' }, 'quantityPerDose', 'above 0'],
])('%j is refused at %s', (changes, field, message) => {
  expect(schema.safeParse({ ...defaults, ...changes }).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ])
})

test('an invalid value in a hidden field is ignored', () => {
  const changes = { everyNDays: '0', endCount: 'x', supplyQuantity: 'x', amount: 'x'.repeat(99) }
  expect(schema.safeParse({ ...defaults, ...changes, type: 'nail' }).success).toBe(true)
})

test('a quantity takes a decimal comma, and is sent only when it was changed', () => {
  const values = { ...defaults, hasSupply: true, supplyQuantity: '4,5', quantityPerDose: '0.5' }
  expect(toReminderInput(values, defaults).supply).toMatchObject({ quantity: 4.5 })
  expect(toReminderInput(values, values).supply?.quantity).toBeUndefined()
})

describe.each<[Partial<ReminderFormValues>, string, string]>([
  [{ times: ['08:00', '20:00'] }, 'Every day at 08:00 and 20:00', 'Her gün, saat 08:00 ve 20:00'],
  [{ repeat: 'none' }, 'Once, on 11 Mar 2027 at 09:00', 'Bir kez: 11 Mar 2027, saat 09:00'],
  [
    { repeat: 'weekly', weekdays: [1, 3, 5], endKind: 'count', endCount: '6' },
    'Every Monday, Wednesday and Friday at 09:00, 6 times in all',
    'Her pazartesi, çarşamba ve cuma, saat 09:00; toplam 6 kez',
  ],
  [
    { repeat: 'monthly', everyNMonths: '3', endKind: 'date', endDate: '2028-01-05' },
    'Every 3 months on day 11 at 09:00, until 5 Jan 2028',
    '3 ayda bir, ayın 11. günü, saat 09:00; son gün 5 Oca 2028',
  ],
  [
    { repeat: 'everyNDays', everyNDays: '21', isRolling: true },
    '21 days after the last time, at 09:00',
    'Son yapıldığı günden 21 gün sonra, saat 09:00',
  ],
])('%j', (changes, english, turkish) => {
  const rule = toRule({ ...defaults, ...changes })

  test('is described in both languages', () => {
    const descriptions = [createI18n('en'), createI18n('tr')].map(i18n =>
      describeRule(rule, i18n.t, createFormatter(i18n))
    )
    expect(descriptions).toEqual([english, turkish])
  })

  test('is unchanged by a round trip through the form', () => {
    expect(toRule(toScheduleValues(rule))).toEqual(rule)
  })
})
