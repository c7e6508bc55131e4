import { HAZARD_TYPES, HAZARD_VOTES, type Hazard } from '@patiyol/shared'
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** The fields of a hazard that are the same for every viewer, and so may outlive a sign-out. */
export type StoredHazard = Pick<Hazard, 'id' | 'hazardType' | 'lat' | 'lng' | 'radiusM'> & {
  expiresAtMs: number
}

/** Holds one row. `lat` and `lng` are the centre of the latest fetch. */
export const hazardSnapshots = sqliteTable('hazard_snapshots', {
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  fetchedAt: integer('fetched_at').notNull(),
  hazards: text('hazards', { mode: 'json' }).$type<StoredHazard[]>().notNull(),
})

export const hazardWarnings = sqliteTable(
  'hazard_warnings',
  {
    walkId: text('walk_id').notNull(),
    hazardId: text('hazard_id').notNull(),
    hazardType: text('hazard_type', { enum: HAZARD_TYPES }).notNull(),
    warnedAt: integer('warned_at').notNull(),
    vote: text('vote', { enum: HAZARD_VOTES }),
  },
  table => [primaryKey({ columns: [table.walkId, table.hazardId] })]
)

export const hazardDrafts = sqliteTable('hazard_drafts', {
  /** Becomes the id of the hazard, so sending a draft twice creates it once. */
  id: text('id').primaryKey(),
  hazardType: text('hazard_type', { enum: HAZARD_TYPES }).notNull(),
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  radiusM: integer('radius_m').notNull(),
  note: text('note'),
  /** Relative to the documents root. */
  photoPath: text('photo_path'),
  createdAt: integer('created_at').notNull(),
})

export type HazardSnapshot = typeof hazardSnapshots.$inferSelect
export type HazardWarning = typeof hazardWarnings.$inferSelect
export type HazardDraft = typeof hazardDrafts.$inferSelect
