import type { DealCategory, DealChannel, Species } from '@patiyol/shared'
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { createUserReference } from './accounts'
import { WITH_TIME_ZONE } from './columns'

export const deals = pgTable(
  'deals',
  {
    id: uuid().primaryKey().defaultRandom(),
    partner: text().notNull(),
    category: text().$type<DealCategory>().notNull(),
    code: text().notNull(),
    title: text(),
    titleEn: text(),
    description: text().notNull(),
    descriptionEn: text(),
    terms: text(),
    termsEn: text(),
    minSpend: numeric({ precision: 10, scale: 2, mode: 'number' }),
    startsAt: date(),
    expiresAt: date().notNull(),
    channel: text().$type<DealChannel>().notNull(),
    url: text(),
    city: text(),
    species: text().array().$type<Species[]>().notNull(),
    isPaused: boolean().notNull().default(false),
    copyCount: integer().notNull().default(0),
  },
  table => [uniqueIndex().on(table.partner, table.code), index().on(table.expiresAt)]
)

export const dealAnswers = pgTable(
  'deal_answers',
  {
    dealId: uuid()
      .notNull()
      .references(() => deals.id, { onDelete: 'cascade' }),
    userId: createUserReference(),
    worked: boolean().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [primaryKey({ columns: [table.dealId, table.userId] }), index().on(table.userId)]
)
