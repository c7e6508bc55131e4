import type { EncodedRoute, PottyPin, WalkEvent } from '@patiyol/shared'
import { customType, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { pets } from './pets'

export const walks = sqliteTable(
  'walks',
  {
    id: text('id').primaryKey(),
    petId: text('pet_id')
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at').notNull(),
    distanceM: real('distance_m').notNull(),
    durationS: integer('duration_s').notNull(),
    kcal: real('kcal').notNull(),
    pottyPins: text('potty_pins', { mode: 'json' }).$type<PottyPin[]>().notNull(),
  },
  table => [index('walks_pet_id_started_at').on(table.petId, table.startedAt)]
)

/** Separate from `walks`, so that listing walks reads no route. */
export const walkRoutes = sqliteTable('walk_routes', {
  walkId: text('walk_id')
    .primaryKey()
    .references(() => walks.id, { onDelete: 'cascade' }),
  route: text('route', { mode: 'json' }).$type<EncodedRoute>().notNull(),
})

/** The walk between Start and Save: at most one row. The saved walk keeps its id. */
export const activeWalks = sqliteTable('active_walks', {
  id: text('id').primaryKey(),
  petId: text('pet_id')
    .notNull()
    .unique()
    .references(() => pets.id, { onDelete: 'cascade' }),
  startedAt: integer('started_at').notNull(),
})

/** The append-only log from which the active walk is recovered. */
export const walkEventBatches = sqliteTable(
  'walk_event_batches',
  {
    id: integer('id').primaryKey(),
    walkId: text('walk_id')
      .notNull()
      .references(() => activeWalks.id, { onDelete: 'cascade' }),
    events: text('events', { mode: 'json' }).$type<WalkEvent[]>().notNull(),
  },
  table => [index('walk_event_batches_walk_id').on(table.walkId)]
)

// Drizzle's own blob column needs Node's Buffer.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' })

/** A cache of the log's fold up to `lastBatchId`, which bounds the work of a recovery. */
export const walkCheckpoints = sqliteTable('walk_checkpoints', {
  walkId: text('walk_id')
    .primaryKey()
    .references(() => activeWalks.id, { onDelete: 'cascade' }),
  appVersion: text('app_version').notNull(),
  lastBatchId: integer('last_batch_id').notNull(),
  state: text('state').notNull(),
  path: bytes('path').notNull(),
})

export type Walk = typeof walks.$inferSelect
export type ActiveWalkRow = typeof activeWalks.$inferSelect
export type WalkCheckpointRow = typeof walkCheckpoints.$inferSelect
