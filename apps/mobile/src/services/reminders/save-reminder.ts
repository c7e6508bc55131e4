import {
  applyScheduleChange,
  isSameRule,
  MINUTE_MS,
  roundQuantity,
  type ReminderRule,
  type ScheduleChange,
  type Supply,
} from '@patiyol/shared'
import type { DatabaseExecutor } from '../../database/database'
import { selectPet } from '../../database/repositories/pets'
import {
  clearDeductions,
  deleteLogEntry,
  insertLogEntries,
} from '../../database/repositories/reminder-log'
import {
  appendSchedule,
  deleteReminderRow,
  insertReminder,
  updateReminder,
} from '../../database/repositories/reminders'
import type { ReminderType } from '../../database/schema/reminders'
import { readClock, type ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { loadReminder, loadReminders, requireReminder, type Reminder } from './load-reminders'

export interface ReminderInput {
  id?: string
  petId: string
  type: ReminderType
  title: string
  amount?: string | null
  instructions?: string | null
  rule: ReminderRule
  /** Without `quantity`, the stored one stays: a dose can be logged while the form is open. */
  supply?: (Pick<Supply, 'quantityPerDose' | 'alertDayCount'> & { quantity?: number }) | null
}

async function writeScheduleChange(
  db: DatabaseExecutor,
  reminder: Pick<Reminder, 'id' | 'versions' | 'entries'>,
  change: ScheduleChange,
  clock: ClockSnapshot
): Promise<void> {
  const current = reminder.versions.at(-1)
  if (current?.isSuspended === change.isSuspended && isSameRule(current.rule, change.rule)) return
  const { version, entries } = applyScheduleChange(reminder, change, clock)
  await appendSchedule(db, { ...version, reminderId: reminder.id })

  const isMoved = (_entry: unknown, index: number): boolean =>
    entries[index] !== reminder.entries[index]
  for (const entry of reminder.entries.filter(isMoved)) await deleteLogEntry(db, entry)
  await insertLogEntries(db, entries.filter(isMoved))
}

function mergeSupply(
  input: ReminderInput['supply'],
  storedSupply: Supply | null | undefined,
  nowMs: number
): Supply | null {
  if (!input) return null
  const { quantity, ...options } = input
  if (storedSupply && quantity === undefined) return { ...storedSupply, ...options }
  // A time from the picker has no seconds, and a dose in the minute of the count is deducted.
  return { ...options, quantity: quantity ?? 0, countedAtMs: nowMs - (nowMs % MINUTE_MS) }
}

/** Creates or updates a reminder and returns its id. A changed rule applies from now on. */
export function saveReminder(
  { database, platform }: ServiceContext,
  { id = platform.createUuid(), petId, rule, ...input }: ReminderInput
): Promise<string> {
  const clock = readClock(platform.clock)
  return database.write(async db => {
    const stored = await loadReminder(db, id, clock.today)
    const fields = {
      type: input.type,
      title: input.title,
      amount: input.amount ?? null,
      instructions: input.instructions ?? null,
      supply: mergeSupply(input.supply, stored?.supply, clock.nowMs),
    }
    if (stored) await updateReminder(db, id, fields)
    else await insertReminder(db, { ...fields, id, petId, createdAt: clock.nowMs })
    // A new count already reflects the earlier doses, so removing one of them returns nothing.
    if (input.supply?.quantity !== undefined) await clearDeductions(db, id)

    const isSuspended = stored?.isSuspended ?? Boolean((await selectPet(db, petId))?.archivedAt)
    const history = stored ?? { id, versions: [], entries: [] }
    await writeScheduleChange(db, history, { rule, isSuspended }, clock)
    return id
  })
}

export function setReminderPaused(
  { database, platform }: ServiceContext,
  { reminderId, isPaused }: { reminderId: string; isPaused: boolean }
): Promise<void> {
  const clock = readClock(platform.clock)
  return database.write(async db => {
    await updateReminder(db, reminderId, { isPaused })
    const reminder = await requireReminder(db, reminderId, clock.today)
    await writeScheduleChange(db, reminder, reminder, clock)
  })
}

/** Must follow a change of the pet's `archivedAt` in its transaction, or that period is missed. */
export async function syncReminderSuspension(
  db: DatabaseExecutor,
  petId: string,
  clock: ClockSnapshot
): Promise<void> {
  for (const reminder of await loadReminders(db, { petId }, clock.today)) {
    await writeScheduleChange(db, reminder, reminder, clock)
  }
}

export function deleteReminder({ database }: ServiceContext, reminderId: string): Promise<void> {
  return database.write(db => deleteReminderRow(db, reminderId))
}

/** A negative `addedQuantity` undoes a refill. */
export function refillSupply(
  { database, platform }: ServiceContext,
  { reminderId, addedQuantity }: { reminderId: string; addedQuantity: number }
): Promise<void> {
  return database.write(async db => {
    const { supply } = await requireReminder(db, reminderId, readClock(platform.clock).today)
    if (!supply) throw new Error(`reminder ${reminderId} does not track a supply`)
    const quantity = Math.max(0, roundQuantity(supply.quantity + addedQuantity))
    await updateReminder(db, reminderId, { supply: { ...supply, quantity } })
  })
}
