import {
  findLastGivenEntry,
  findOpenOccurrence,
  isTooCloseToDose,
  isTooEarly,
  MINUTE_MS,
  roundQuantity,
  toTimestampMs,
  toWallClockTime,
  type LogEntry,
  type Supply,
} from '@patiyol/shared'
import type { DatabaseExecutor } from '../../database/database'
import {
  deleteLogEntry,
  insertLogEntries,
  type OccurrenceKey,
} from '../../database/repositories/reminder-log'
import { selectReminders, updateReminder } from '../../database/repositories/reminders'
import type { LogEntryRow } from '../../database/schema/reminders'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { requireReminder } from './load-reminders'

export const SNOOZE_MINUTES = 15

export interface LogInput extends OccurrenceKey {
  status: LogEntry['status']
  /** Defaults to the current time. */
  actualTimestampMs?: number
}

type EntryValues = Omit<LogEntry, 'scheduledAt'>

function getDeduction(supply: Supply, values: EntryValues | null): number {
  const isDeducted = values?.status === 'given' && values.actualTimestampMs >= supply.countedAtMs
  return isDeducted ? Math.min(supply.quantity, supply.quantityPerDose) : 0
}

/** The supply changes in the same transaction as the log, so the two cannot diverge. */
async function replaceLogEntry(
  db: DatabaseExecutor,
  { reminderId, scheduledAt }: OccurrenceKey,
  values: (EntryValues & { deductedQuantity?: number }) | null
): Promise<LogEntryRow | null> {
  const previousEntry = await deleteLogEntry(db, { reminderId, scheduledAt })
  const [reminder] = await selectReminders(db, { reminderId })
  let deductedQuantity = 0
  if (reminder?.supply) {
    const availableQuantity = reminder.supply.quantity + (previousEntry?.deductedQuantity ?? 0)
    const isTimeCorrection = previousEntry?.status === 'given' && values?.status === 'given'
    deductedQuantity = Math.min(
      getDeduction({ ...reminder.supply, quantity: availableQuantity }, values),
      values?.deductedQuantity ?? (isTimeCorrection ? previousEntry.deductedQuantity : Infinity)
    )
    const quantity = roundQuantity(availableQuantity - deductedQuantity)
    await updateReminder(db, reminderId, { supply: { ...reminder.supply, quantity } })
  }
  if (values) {
    const amount = (previousEntry ?? reminder)?.amount ?? null
    await insertLogEntries(db, [{ amount, ...values, reminderId, scheduledAt, deductedQuantity }])
  }
  return previousEntry
}

/** An occurrence has one entry at most. Returns the one that was replaced, for Undo. */
export async function logOccurrence(
  { database, platform }: ServiceContext,
  input: LogInput
): Promise<LogEntryRow | null> {
  const { nowMs, timeZone } = readClock(platform.clock)
  const { status, actualTimestampMs = nowMs } = input
  if (actualTimestampMs > nowMs) {
    throw new RangeError(
      `actualTimestampMs must be at most ${nowMs}, received ${actualTimestampMs}`
    )
  }
  const actualAt = toWallClockTime(actualTimestampMs, timeZone)
  return database.write(db => replaceLogEntry(db, input, { status, actualAt, actualTimestampMs }))
}

/** Restores `entry` or, when it is null, removes the entry. Returns the one that was replaced. */
export function setLogEntry(
  { database }: ServiceContext,
  { entry, ...key }: OccurrenceKey & { entry: LogEntryRow | null }
): Promise<LogEntryRow | null> {
  return database.write(db => replaceLogEntry(db, key, entry))
}

/** The last dose of a medicine, when `input` would log another one too early or too close to it. */
export async function findConflictingDose(
  { database, platform }: ServiceContext,
  input: LogInput
): Promise<LogEntry | null> {
  const { nowMs, timeZone, today } = readClock(platform.clock)
  const { reminderId, scheduledAt, status, actualTimestampMs = nowMs } = input
  const { type, rule, entries } = await database.read(db => requireReminder(db, reminderId, today))
  const lastDose = findLastGivenEntry(entries)
  if (type !== 'med' || status !== 'given' || !lastDose) return null
  const isConflict =
    isTooCloseToDose(rule, lastDose, actualTimestampMs) ||
    isTooEarly(rule, toTimestampMs(scheduledAt, timeZone), actualTimestampMs)
  return isConflict && lastDose.scheduledAt !== scheduledAt ? lastDose : null
}

/**
 * Returns when the occurrence rings again. A pending snooze is not extended. Returns null when the
 * occurrence is logged, or would be missed by then.
 */
export function snoozeOccurrence(
  { database, platform }: ServiceContext,
  { reminderId, scheduledAt }: OccurrenceKey
): Promise<number | null> {
  const clock = readClock(platform.clock)
  return database.write(async db => {
    const reminder = await requireReminder(db, reminderId, clock.today)
    const { snooze } = reminder
    const isPending = snooze?.scheduledAt === scheduledAt && snooze.untilMs > clock.nowMs
    const untilMs = isPending ? snooze.untilMs : clock.nowMs + SNOOZE_MINUTES * MINUTE_MS
    const openOccurrence = findOpenOccurrence(reminder, { ...clock, nowMs: untilMs })
    if (openOccurrence?.scheduledAt !== scheduledAt) return null
    await updateReminder(db, reminderId, { snooze: { scheduledAt, untilMs } })
    return untilMs
  })
}
