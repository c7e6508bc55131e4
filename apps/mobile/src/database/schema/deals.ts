import type { Deal } from '@patiyol/shared'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/**
 * At most one row, with the last `GET /deals` response. It is kept out of the query persister
 * because it can exceed the 2 MiB that AsyncStorage reads back on Android.
 */
export const dealCatalogs = sqliteTable('deal_catalogs', {
  etag: text('etag'),
  appVersion: text('app_version').notNull(),
  fetchedAtMs: integer('fetched_at_ms').notNull(),
  deals: text('deals', { mode: 'json' }).$type<Deal[]>().notNull(),
})

export const savedDeals = sqliteTable('saved_deals', {
  id: text('id').primaryKey(),
  /** The last published version, which outlives the deal's removal from the catalog. */
  deal: text('deal', { mode: 'json' }).$type<Deal>().notNull(),
  isWithdrawn: integer('is_withdrawn', { mode: 'boolean' }).notNull().default(false),
  isReminderEnabled: integer('is_reminder_enabled', { mode: 'boolean' }).notNull().default(false),
  usedAt: integer('used_at'),
  savedAt: integer('saved_at').notNull(),
})

export type DealCatalog = typeof dealCatalogs.$inferSelect
export type SavedDeal = typeof savedDeals.$inferSelect
export type NewSavedDeal = typeof savedDeals.$inferInsert
