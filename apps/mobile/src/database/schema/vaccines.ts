import { DOSE_INTERVAL_UNITS, PROTOCOL_KEYS } from '@patiyol/shared'
import { sql } from 'drizzle-orm'
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'
import { pets } from './pets'

/** A vaccine or treatment that a pet follows, with the owner's overrides. */
export const vaccineItems = sqliteTable(
  'vaccine_items',
  {
    id: text('id').primaryKey(),
    petId: text('pet_id')
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    /** Null for a custom vaccine. It omits the species, so that doses follow a species change. */
    protocolKey: text('protocol_key', { enum: PROTOCOL_KEYS }),
    customName: text('custom_name'),
    /** The day the protocol was applied, or a custom vaccine's first due date. */
    startDate: text('start_date').notNull(),
    dueDateOverride: text('due_date_override'),
    /** Null follows the protocol; a custom vaccine then does not repeat. */
    intervalCount: integer('interval_count'),
    intervalUnit: text('interval_unit', { enum: DOSE_INTERVAL_UNITS }).notNull().default('months'),
    boosterWeeksOverride: integer('booster_weeks_override'),
    isStopped: integer('is_stopped', { mode: 'boolean' }).notNull().default(false),
  },
  table => [
    uniqueIndex('vaccine_items_pet_protocol').on(table.petId, table.protocolKey),
    check('vaccine_items_interval_count', sql`interval_count > 0`),
    check('vaccine_items_booster_weeks', sql`booster_weeks_override BETWEEN 2 AND 6`),
  ]
)

/** Given doses only. Planned doses are derived from them. */
export const vaccineDoses = sqliteTable(
  'vaccine_doses',
  {
    id: text('id').primaryKey(),
    itemId: text('item_id')
      .notNull()
      .references(() => vaccineItems.id, { onDelete: 'cascade' }),
    givenDate: text('given_date').notNull(),
    vet: text('vet'),
    batch: text('batch'),
    isBooster: integer('is_booster', { mode: 'boolean' }).notNull().default(false),
    endsSeries: integer('ends_series', { mode: 'boolean' }).notNull().default(false),
  },
  table => [index('vaccine_doses_item_date').on(table.itemId, table.givenDate)]
)

export type VaccineItem = typeof vaccineItems.$inferSelect
export type NewVaccineItem = typeof vaccineItems.$inferInsert
export type VaccineDose = typeof vaccineDoses.$inferSelect
export type NewVaccineDose = typeof vaccineDoses.$inferInsert
