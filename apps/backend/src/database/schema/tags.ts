import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { createUserReference } from './accounts'
import { WITH_TIME_ZONE } from './columns'

export const tags = pgTable(
  'tags',
  {
    id: text().primaryKey(),
    ownerId: createUserReference(),
    petId: uuid().notNull(),
    petName: text().notNull(),
    contactPhone: text().notNull(),
    showWhatsApp: boolean('show_whatsapp').notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [uniqueIndex().on(table.ownerId, table.petId)]
)

export const tagScans = pgTable(
  'tag_scans',
  {
    id: uuid().primaryKey(),
    tagId: text()
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [index().on(table.tagId, table.createdAt)]
)
