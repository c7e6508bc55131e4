import type {
  BowlStatus,
  BowlType,
  HazardType,
  HazardVote,
  LostAlertStatus,
  NeuteredStatus,
  PointKind,
  Species,
  StraySpecies,
  StrayVaccine,
} from '@patiyol/shared'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { createUserReference, users } from './accounts'
import { geohash, WITH_TIME_ZONE } from './columns'

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    lastUsedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [index().on(table.ownerId)]
)

const mapItemColumns = {
  id: uuid().primaryKey(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  geohash: geohash().notNull(),
  isHidden: boolean().notNull().default(false),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  updatedAt: timestamp(WITH_TIME_ZONE).notNull(),
}

export const points = pgTable(
  'points',
  {
    ...mapItemColumns,
    ownerId: createUserReference(),
    kind: text().$type<PointKind>().notNull(),
    title: text(),
    note: text(),
    photoKey: text().references(() => media.key),
    bowlType: text().$type<BowlType>(),
    bowlStatus: text().$type<BowlStatus>(),
    bowlStatusAt: timestamp(WITH_TIME_ZONE),
    hazardType: text().$type<HazardType>(),
    radiusM: integer(),
    confirmationCount: integer().notNull().default(0),
    lastConfirmedAt: timestamp(WITH_TIME_ZONE),
    expiresAt: timestamp(WITH_TIME_ZONE),
    isReportedGone: boolean().notNull().default(false),
    isResolved: boolean().notNull().default(false),
  },
  table => [
    index().on(table.geohash),
    index().on(table.ownerId),
    index()
      .on(table.photoKey)
      .where(sql`photo_key is not null`),
    check(
      'points_bowl_fields',
      sql`num_nonnulls(bowl_type, bowl_status, bowl_status_at) = case kind when 'bowl' then 3 else 0 end`
    ),
    check(
      'points_hazard_fields',
      sql`num_nonnulls(hazard_type, radius_m, expires_at) = case kind when 'hazard' then 3 else 0 end`
    ),
  ]
)

export const hazardVotes = pgTable(
  'hazard_votes',
  {
    pointId: uuid()
      .notNull()
      .references(() => points.id, { onDelete: 'cascade' }),
    userId: createUserReference(),
    vote: text().$type<HazardVote>().notNull(),
  },
  table => [primaryKey({ columns: [table.pointId, table.userId] }), index().on(table.userId)]
)

export const strays = pgTable(
  'strays',
  {
    ...mapItemColumns,
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    species: text().$type<StraySpecies>().notNull(),
    name: text(),
    earTag: text(),
    note: text(),
    neutered: text().$type<NeuteredStatus>().notNull(),
    vaccines: jsonb().$type<StrayVaccine[]>().notNull(),
    photoKeys: text().array().notNull(),
    version: integer().notNull().default(1),
  },
  table => [
    index().on(table.geohash),
    index().on(table.ownerId),
    index().using('gin', table.photoKeys),
  ]
)

export const strayCaregivers = pgTable(
  'stray_caregivers',
  {
    strayId: uuid()
      .notNull()
      .references(() => strays.id, { onDelete: 'cascade' }),
    userId: createUserReference(),
  },
  table => [primaryKey({ columns: [table.strayId, table.userId] }), index().on(table.userId)]
)

export const lostAlerts = pgTable(
  'lost_alerts',
  {
    ...mapItemColumns,
    ownerId: createUserReference(),
    petId: uuid().notNull(),
    petName: text().notNull(),
    species: text().$type<Species>().notNull(),
    note: text().notNull(),
    contactPhone: text(),
    photoKey: text().references(() => media.key),
    status: text().$type<LostAlertStatus>().notNull().default('active'),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [
    index().on(table.geohash),
    index().on(table.ownerId),
    index()
      .on(table.photoKey)
      .where(sql`photo_key is not null`),
    uniqueIndex('lost_alerts_active_pet_unique')
      .on(table.ownerId, table.petId)
      .where(sql`status = 'active'`),
  ]
)
