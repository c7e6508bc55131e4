import type { ReportReason, SharedItemKind } from '@patiyol/shared'
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { createUserReference } from './accounts'
import { WITH_TIME_ZONE } from './columns'

export const reports = pgTable(
  'reports',
  {
    itemId: uuid().notNull(),
    itemKind: text().$type<SharedItemKind>().notNull(),
    reporterId: createUserReference(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    isClosed: boolean().notNull().default(false),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [primaryKey({ columns: [table.itemId, table.reporterId] }), index().on(table.reporterId)]
)

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    blockedUserId: createUserReference(),
    itemKind: text().$type<SharedItemKind>().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [uniqueIndex().on(table.userId, table.blockedUserId), index().on(table.blockedUserId)]
)

/** Keyed by the address, so that deleting the account does not lift the ban. */
export const bans = pgTable('bans', {
  emailHash: text().primaryKey(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
})
