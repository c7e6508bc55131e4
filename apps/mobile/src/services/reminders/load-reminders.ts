import {
  addDays,
  findLastGivenEntry,
  isTooCloseToDose,
  listOccurrences,
  type CalendarDate,
  type LogEntry,
  type ReminderRule,
  type ScheduleVersion,
  type TrackedOccurrence,
} from '@patiyol/shared'
import type { DatabaseExecutor } from '../../database/database'
import { selectLogEntries, selectRecentLogEntries } from '../../database/repositories/reminder-log'
import {
  selectReminders,
  selectSchedules,
  type ReminderFilter,
  type ReminderWithPet,
} from '../../database/repositories/reminders'
import type { LogEntryRow } from '../../database/schema/reminders'
import type { ClockSnapshot } from '../../store/clock-store'

export interface Reminder extends ReminderWithPet {
  rule: ReminderRule
  /** Paused, or its pet is archived. */
  isSuspended: boolean
  versions: ScheduleVersion[]
  /** Enough of the log to derive every occurrence from yesterday on, and the one that is due. */
  entries: LogEntryRow[]
}

export async function loadReminders(
  db: DatabaseExecutor,
  filter: ReminderFilter,
  today: CalendarDate
): Promise<Reminder[]> {
  const rows = await selectReminders(db, filter)
  if (rows.length === 0) return []
  const schedules = await selectSchedules(db, filter)
  const recentEntries = await selectRecentLogEntries(db, filter, addDays(today, -1))

  const reminders: Reminder[] = []
  for (const row of rows) {
    const versions = schedules.filter(schedule => schedule.reminderId === row.id)
    const rule = versions.at(-1)?.rule
    if (!rule) throw new Error(`reminder ${row.id} has no schedule version`)
    // Past dates of a rolling rule depend on each completion. A count or a calendar needs them.
    const needsWholeLog =
      versions.some(version => version.rule.isRolling) && Boolean(rule.count ?? filter.reminderId)
    const entries = needsWholeLog
      ? await selectLogEntries(db, row.id)
      : recentEntries.filter(entry => entry.reminderId === row.id)
    const isSuspended = row.isPaused || row.petArchivedAt !== null
    reminders.push({ ...row, rule, isSuspended, versions, entries })
  }
  return reminders
}

export async function loadReminder(
  db: DatabaseExecutor,
  reminderId: string,
  today: CalendarDate
): Promise<Reminder | null> {
  const [reminder] = await loadReminders(db, { reminderId }, today)
  return reminder ?? null
}

export async function requireReminder(
  db: DatabaseExecutor,
  reminderId: string,
  today: CalendarDate
): Promise<Reminder> {
  const reminder = await loadReminder(db, reminderId, today)
  if (!reminder) throw new Error(`reminderId must name a reminder, received ${reminderId}`)
  return reminder
}

/** `reminder` must come from `loadReminder`. */
export async function loadOccurrences(
  db: DatabaseExecutor,
  reminder: Reminder,
  range: { fromDate: CalendarDate; toDate: CalendarDate },
  clock: ClockSnapshot
): Promise<TrackedOccurrence[]> {
  const entries = [...reminder.entries, ...(await selectLogEntries(db, reminder.id, range))]
  const uniqueEntries = new Map(entries.map(entry => [entry.scheduledAt, entry]))
  return listOccurrences({ ...reminder, entries: [...uniqueEntries.values()] }, range, clock)
}

/** The last dose of a medicine, when another one at `timestampMs` would follow it too closely. */
export function findRecentDose(
  { type, rule, entries }: Pick<Reminder, 'type' | 'rule' | 'entries'>,
  timestampMs: number
): LogEntry | null {
  const lastDose = type === 'med' ? findLastGivenEntry(entries) : null
  return lastDose && isTooCloseToDose(rule, lastDose, timestampMs) ? lastDose : null
}
