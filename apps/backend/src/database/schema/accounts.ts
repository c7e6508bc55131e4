import type { DevicePlatform, Language } from '@patiyol/shared'
import type { NotNull } from 'drizzle-orm'
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core'
import { geohash, WITH_TIME_ZONE } from './columns'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
})

/** A required foreign key whose row is deleted with the account. */
export function createUserReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })
}

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  salt: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
})

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [index().on(table.userId)]
)

export const devices = pgTable(
  'devices',
  {
    pushToken: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .unique('devices_session_id_unique')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: createUserReference(),
    platform: text().$type<DevicePlatform>().notNull(),
    language: text().$type<Language>().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    geohash: geohash(),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  ({ geohash, lat, lng, userId, platform, language, pushToken }) => [
    // Covers the recipient query, which would otherwise read one table page per device.
    index('devices_recipient_index').on(geohash, lat, lng, userId, platform, language, pushToken),
    index().on(userId),
  ]
)
