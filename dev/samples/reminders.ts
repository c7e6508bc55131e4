import { insertLogEntries } from '@patiyol/mobile/src/database/repositories/reminder-log'
import type { LogEntryRow } from '@patiyol/mobile/src/database/schema/reminders'
import { getLanguage } from '@patiyol/mobile/src/i18n/create-i18n'
import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import {
  saveReminder,
  type ReminderInput,
} from '@patiyol/mobile/src/services/reminders/save-reminder'
import { readClock } from '@patiyol/mobile/src/store/clock-store'
import {
  addDays,
  expandOccurrences,
  MINUTE_MS,
  toTimestampMs,
  toWallClockTime,
} from '@patiyol/shared'
import type { SamplePets } from './pets'

const INSERT_BATCH_SIZE = 500
const MAX_DELAY_MINUTES = 20
const MEDICINE_TEXTS = {
  en: { title: 'Thyroid pill', amount: '2.5 mg', instructions: 'With food. Don’t crush it.' },
  tr: { title: 'Tiroit hapı', amount: '2,5 mg', instructions: 'Mamayla birlikte, ezmeden ver.' },
}

/** Creates the reminder as of its start, and logs each past occurrence a few minutes late. */
export async function addReminderWithHistory(
  context: ServiceContext,
  input: ReminderInput,
  exceptionsByIndex: Record<number, 'skipped' | 'missed'> = {}
): Promise<string> {
  const { platform, database } = context
  const { nowMs, timeZone, today } = readClock(platform.clock)
  const createdAtMs = toTimestampMs(input.rule.startAt, timeZone) - MINUTE_MS
  const clock = { ...platform.clock, getTimestampMs: () => createdAtMs }
  const reminderId = await saveReminder({ ...context, platform: { ...platform, clock } }, input)

  const commonFields = { reminderId, amount: input.amount ?? null, deductedQuantity: 0 }
  const entries = expandOccurrences(
    { ...input.rule, endAt: today },
    { afterTimestampMs: createdAtMs, limit: Infinity, timeZone }
  ).flatMap(({ scheduledAt, timestampMs }, index): LogEntryRow[] => {
    const status = exceptionsByIndex[index] ?? 'given'
    const actualTimestampMs = timestampMs + ((index * 12) % MAX_DELAY_MINUTES) * MINUTE_MS
    if (status === 'missed' || actualTimestampMs > nowMs) return []
    const actualAt = toWallClockTime(actualTimestampMs, timeZone)
    return [{ ...commonFields, scheduledAt, status, actualAt, actualTimestampMs }]
  })
  await database.write(async db => {
    while (entries.length > 0) await insertLogEntries(db, entries.splice(0, INSERT_BATCH_SIZE))
  })
  return reminderId
}

export async function addSampleReminders(context: ServiceContext, pets: SamplePets): Promise<void> {
  const { i18n, platform } = context
  const { today } = readClock(platform.clock)
  await addReminderWithHistory(
    context,
    {
      ...MEDICINE_TEXTS[getLanguage(i18n)],
      petId: pets.cat.id,
      type: 'med',
      rule: { startAt: `${addDays(today, -40)}T08:00`, repeat: 'daily', times: ['08:00', '20:00'] },
      supply: { quantity: 23, quantityPerDose: 1, alertDayCount: 7 },
    },
    { 21: 'missed', 48: 'skipped', 67: 'missed', 74: 'skipped' }
  )
  await addReminderWithHistory(context, {
    petId: pets.puppy.id,
    type: 'nail',
    title: i18n.t('reminders.defaultTitles.nail'),
    rule: {
      startAt: `${addDays(today, -14)}T09:00`,
      repeat: 'everyNDays',
      everyN: 14,
      isRolling: true,
    },
  })
}
