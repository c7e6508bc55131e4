import { SPECIES } from '@patiyol/shared'
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

export const SEXES = ['female', 'male', 'unknown'] as const

export const pets = sqliteTable('pets', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  species: text('species', { enum: SPECIES }).notNull(),
  sex: text('sex', { enum: SEXES }).notNull().default('unknown'),
  birthDate: text('birth_date'),
  isBirthDateEstimated: integer('is_birth_date_estimated', { mode: 'boolean' })
    .notNull()
    .default(false),
  breed: text('breed'),
  weightKg: real('weight_kg'),
  microchip: text('microchip'),
  /** Relative to the documents root. */
  photoPath: text('photo_path'),
  contactPhone: text('contact_phone'),
  tagId: text('tag_id'),
  archivedAt: integer('archived_at'),
  createdAt: integer('created_at').notNull(),
})

export type Pet = typeof pets.$inferSelect
export type NewPet = typeof pets.$inferInsert
