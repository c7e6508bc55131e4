import { dealSchema, MAX_EVERY_N, REPEAT_KINDS } from '@patiyol/shared'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { createSelectSchema } from 'drizzle-zod'
import { z } from 'zod'
import type { TableRow } from '../../database/repositories/table-rows'
import { savedDeals } from '../../database/schema/deals'
import { pets } from '../../database/schema/pets'
import { reminderLogEntries, reminders, reminderSchedules } from '../../database/schema/reminders'
import { vaccineDoses, vaccineItems } from '../../database/schema/vaccines'
import { walkRoutes, walks } from '../../database/schema/walks'
import { PHOTO_DIRECTORY } from '../pets/pet-photos'

interface BackupTable {
  table: SQLiteTable
  /** Rows per line of the file. */
  batchSize: number
  batchSchema: z.ZodType<TableRow[]>
}

const MAX_BATCH_SIZE = 200

/** A path from a file must not reach outside the photo directory. */
export const photoPathSchema = z.string().regex(new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]+\\.jpg$`))

const dateSchema = z.iso.date()
const timeSchema = z.iso.datetime({ local: true })

/** `columnSchemas` narrows the columns whose SQL type admits values that the app cannot read. */
function defineTable(
  table: SQLiteTable,
  columnSchemas: z.ZodRawShape,
  batchSize = MAX_BATCH_SIZE
): BackupTable {
  // Lazy, to keep the construction out of the app's start-up.
  const rowSchema = z.lazy(() => createSelectSchema(table).extend(columnSchemas))
  return { table, batchSize, batchSchema: z.array(rowSchema).min(1).max(MAX_BATCH_SIZE) }
}

/** A table precedes those that reference it. */
export const BACKUP_TABLES = {
  pets: defineTable(pets, {
    birthDate: dateSchema.nullable(),
    photoPath: photoPathSchema.nullable(),
  }),
  vaccineItems: defineTable(vaccineItems, {
    startDate: dateSchema,
    dueDateOverride: dateSchema.nullable(),
  }),
  vaccineDoses: defineTable(vaccineDoses, { givenDate: dateSchema }),
  reminders: defineTable(reminders, {}),
  reminderSchedules: defineTable(reminderSchedules, {
    fromDate: dateSchema,
    rule: z.looseObject({
      startAt: timeSchema,
      repeat: z.enum(REPEAT_KINDS),
      everyN: z.int().min(1).max(MAX_EVERY_N).optional(),
    }),
    firstDayTimes: z.array(z.string()),
    waivedTimes: z.array(timeSchema),
  }),
  reminderLogEntries: defineTable(reminderLogEntries, {
    scheduledAt: timeSchema,
    actualAt: timeSchema,
  }),
  walks: defineTable(walks, {
    pottyPins: z.array(z.looseObject({ lat: z.number(), lng: z.number() })),
  }),
  walkRoutes: defineTable(
    walkRoutes,
    {
      route: z.array(
        z.custom(segment => Array.isArray(segment) && segment.every(Number.isInteger))
      ),
    },
    10
  ),
  savedDeals: defineTable(savedDeals, { deal: dealSchema.pick({ id: true, url: true }) }),
}

export type BackupTableName = keyof typeof BACKUP_TABLES
export const BACKUP_TABLE_NAMES = Object.keys(BACKUP_TABLES) as BackupTableName[]
