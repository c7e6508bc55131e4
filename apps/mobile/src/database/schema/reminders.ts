import type { ReminderRule, Supply, WallClockTime } from '@patiyol/shared'
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { pets } from './pets'

export const REMINDER_TYPES = ['med', 'checkup', 'nail', 'other'] as const
export type ReminderType = (typeof REMINDER_TYPES)[number]

export const reminders = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    petId: text('pet_id')
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    type: text('type', { enum: REMINDER_TYPES }).notNull(),
    title: text('title').notNull(),
    amount: text('amount'),
    instructions: text('instructions'),
    isPaused: integer('is_paused', { mode: 'boolean' }).notNull().default(false),
    supply: text('supply', { mode: 'json' }).$type<Supply>(),
    snooze: text('snooze', { mode: 'json' }).$type<{
      scheduledAt: WallClockTime
      untilMs: number
    }>(),
    createdAt: integer('created_at').notNull(),
  },
  table => [index('reminders_pet_id').on(table.petId)]
)

/** Each row is a `ScheduleVersion`. The latest one holds the reminder's current rule. */
export const reminderSchedules = sqliteTable(
  'reminder_schedules',
  {
    reminderId: text('reminder_id')
      .notNull()
      .references(() => reminders.id, { onDelete: 'cascade' }),
    fromDate: text('from_date').notNull(),
    rule: text('rule', { mode: 'json' }).$type<ReminderRule>().notNull(),
    isSuspended: integer('is_suspended', { mode: 'boolean' }).notNull(),
    firstDayTimes: text('first_day_times', { mode: 'json' }).$type<string[]>().notNull(),
    priorCount: integer('prior_count').notNull(),
    waivedTimes: text('waived_times', { mode: 'json' }).$type<WallClockTime[]>().notNull(),
    openFromAt: text('open_from_at').notNull(),
  },
  table => [primaryKey({ columns: [table.reminderId, table.fromDate] })]
)

/** A missed occurrence has no row: it is derived from the schedule. */
export const reminderLogEntries = sqliteTable(
  'reminder_log_entries',
  {
    reminderId: text('reminder_id')
      .notNull()
      .references(() => reminders.id, { onDelete: 'cascade' }),
    scheduledAt: text('scheduled_at').notNull(),
    status: text('status', { enum: ['given', 'skipped'] }).notNull(),
    actualAt: text('actual_at').notNull(),
    actualTimestampMs: integer('actual_timestamp_ms').notNull(),
    amount: text('amount'),
    /** What this entry took from the supply, and what removing it returns. */
    deductedQuantity: real('deducted_quantity').notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.reminderId, table.scheduledAt] }),
    index('reminder_log_entries_actual_time').on(
      table.reminderId,
      table.status,
      table.actualTimestampMs
    ),
  ]
)

export type ReminderRow = typeof reminders.$inferSelect
export type ScheduleRow = typeof reminderSchedules.$inferSelect
export type LogEntryRow = typeof reminderLogEntries.$inferSelect
