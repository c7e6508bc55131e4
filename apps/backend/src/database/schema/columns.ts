import { customType } from 'drizzle-orm/pg-core'

/** Byte order makes the B-tree index usable for prefix ranges under any database locale. */
export const geohash = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' })

export const WITH_TIME_ZONE = { withTimezone: true } as const
