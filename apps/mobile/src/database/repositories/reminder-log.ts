import type { CalendarDate } from '@patiyol/shared'
import { and, between, eq, gt, sql } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { reminderLogEntries as entries, reminders, type LogEntryRow } from '../schema/reminders'
import { matchReminders, type ReminderFilter } from './reminders'

export type OccurrenceKey = Pick<LogEntryRow, 'reminderId' | 'scheduledAt'>

/**
 * For each reminder: the entries from `sinceDate` on, the one before those, and the last one given.
 * Each part is an index seek, so the length of the log adds no cost. CROSS JOIN fixes the join order.
 */
export function selectRecentLogEntries(
  db: DatabaseExecutor,
  filter: ReminderFilter,
  sinceDate: CalendarDate
): Promise<LogEntryRow[]> {
  const condition = matchReminders(filter)
  return db.select().from(entries).where(sql`rowid in (
    select entry.rowid from ${reminders} cross join ${entries} entry
    where ${condition} and entry.reminder_id = ${reminders.id} and entry.scheduled_at >= ${sinceDate}
    union all select (
      select rowid from ${entries} where reminder_id = ${reminders.id} and scheduled_at < ${sinceDate}
      order by scheduled_at desc limit 1
    ) from ${reminders} where ${condition}
    union all select (
      select rowid from ${entries} where reminder_id = ${reminders.id} and status = 'given'
      order by actual_timestamp_ms desc limit 1
    ) from ${reminders} where ${condition}
  )`)
}

/** The whole log or, with `range`, the entries scheduled on those dates inclusive. */
export function selectLogEntries(
  db: DatabaseExecutor,
  reminderId: string,
  range?: { fromDate: CalendarDate; toDate: CalendarDate }
): Promise<LogEntryRow[]> {
  const isInRange = range && between(entries.scheduledAt, range.fromDate, `${range.toDate}T23:59`)
  return db
    .select()
    .from(entries)
    .where(and(eq(entries.reminderId, reminderId), isInRange))
}

export async function insertLogEntries(db: DatabaseExecutor, rows: LogEntryRow[]): Promise<void> {
  if (rows.length > 0) await db.insert(entries).values(rows)
}

export async function deleteLogEntry(
  db: DatabaseExecutor,
  { reminderId, scheduledAt }: OccurrenceKey
): Promise<LogEntryRow | null> {
  const [entry] = await db
    .delete(entries)
    .where(and(eq(entries.reminderId, reminderId), eq(entries.scheduledAt, scheduledAt)))
    .returning()
  return entry ?? null
}

export async function clearDeductions(db: DatabaseExecutor, reminderId: string): Promise<void> {
  await db
    .update(entries)
    .set({ deductedQuantity: 0 })
    .where(and(eq(entries.reminderId, reminderId), gt(entries.deductedQuantity, 0)))
}
