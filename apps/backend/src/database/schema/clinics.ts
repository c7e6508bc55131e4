import { date, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core'
import { geohash } from './columns'

export const clinics = pgTable(
  'clinics',
  {
    id: text().primaryKey(),
    name: text(),
    phone: text(),
    address: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geohash: geohash().notNull(),
    openingHours: text(),
    timeZone: text().notNull(),
    countryCode: text().notNull(),
  },
  table => [index().on(table.geohash)]
)

/** Holds one row, which each import replaces. */
export const clinicDatasets = pgTable('clinic_datasets', {
  date: date().primaryKey(),
  attribution: text().notNull(),
})
