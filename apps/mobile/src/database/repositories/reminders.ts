import { and, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { pets } from '../schema/pets'
import {
  reminders,
  reminderSchedules,
  type ReminderRow,
  type ScheduleRow,
} from '../schema/reminders'

/** An empty filter matches every reminder. */
export interface ReminderFilter {
  petId?: string
  reminderId?: string
}

export interface ReminderWithPet extends ReminderRow {
  petName: string
  petArchivedAt: number | null
}

export function matchReminders({ petId, reminderId }: ReminderFilter): SQL {
  const condition = and(
    petId === undefined ? undefined : eq(reminders.petId, petId),
    reminderId === undefined ? undefined : eq(reminders.id, reminderId)
  )
  return condition ?? sql`true`
}

export function selectReminders(
  db: DatabaseExecutor,
  filter: ReminderFilter
): Promise<ReminderWithPet[]> {
  return db
    .select({ ...getTableColumns(reminders), petName: pets.name, petArchivedAt: pets.archivedAt })
    .from(reminders)
    .innerJoin(pets, eq(pets.id, reminders.petId))
    .where(matchReminders(filter))
    .orderBy(reminders.createdAt, sql`${reminders}.rowid`)
}

export async function insertReminder(
  db: DatabaseExecutor,
  reminder: typeof reminders.$inferInsert
): Promise<void> {
  await db.insert(reminders).values(reminder)
}

export async function updateReminder(
  db: DatabaseExecutor,
  reminderId: string,
  changes: Partial<ReminderRow>
): Promise<void> {
  await db.update(reminders).set(changes).where(eq(reminders.id, reminderId))
}

export async function deleteReminderRow(db: DatabaseExecutor, reminderId: string): Promise<void> {
  await db.delete(reminders).where(eq(reminders.id, reminderId))
}

export function selectSchedules(
  db: DatabaseExecutor,
  filter: ReminderFilter
): Promise<ScheduleRow[]> {
  return db
    .select(getTableColumns(reminderSchedules))
    .from(reminderSchedules)
    .innerJoin(reminders, eq(reminders.id, reminderSchedules.reminderId))
    .where(matchReminders(filter))
    .orderBy(reminderSchedules.fromDate)
}

/** Replaces the versions from `schedule.fromDate` on. Later ones exist after westward travel. */
export async function appendSchedule(db: DatabaseExecutor, schedule: ScheduleRow): Promise<void> {
  const { reminderId, fromDate } = reminderSchedules
  await db
    .delete(reminderSchedules)
    .where(and(eq(reminderId, schedule.reminderId), gte(fromDate, schedule.fromDate)))
  await db.insert(reminderSchedules).values(schedule)
}
