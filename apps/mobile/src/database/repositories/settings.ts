import { sql } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { settings } from '../schema/settings'

export async function selectSettings(db: DatabaseExecutor): Promise<Record<string, unknown>> {
  const rows = await db.select().from(settings)
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]))
}

export async function upsertSettings(
  db: DatabaseExecutor,
  values: Record<string, unknown>
): Promise<void> {
  await db
    .insert(settings)
    .values(Object.entries(values).map(([key, value]) => ({ key, value })))
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } })
}
