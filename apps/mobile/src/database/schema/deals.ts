import type { Deal } from '@patiyol/shared'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

export const savedDeals = sqliteTable('saved_deals', {
  id: text('id').primaryKey(),
  /** The last published version, which outlives the deal's removal from the catalog. */
  deal: text('deal', { mode: 'json' }).$type<Deal>().notNull(),
  isWithdrawn: integer('is_withdrawn', { mode: 'boolean' }).notNull().default(false),
  isReminderEnabled: integer('is_reminder_enabled', { mode: 'boolean' }).notNull().default(false),
  usedAt: integer('used_at'),
  savedAt: integer('saved_at').notNull(),
})

export type SavedDeal = typeof savedDeals.$inferSelect
export type NewSavedDeal = typeof savedDeals.$inferInsert
