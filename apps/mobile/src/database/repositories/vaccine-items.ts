import { eq, sql } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { vaccineItems, type NewVaccineItem, type VaccineItem } from '../schema/vaccines'

/** In insertion order. Without `petId`, the items of every pet. */
export function selectVaccineItems(db: DatabaseExecutor, petId?: string): Promise<VaccineItem[]> {
  return db
    .select()
    .from(vaccineItems)
    .where(petId === undefined ? undefined : eq(vaccineItems.petId, petId))
    .orderBy(sql`rowid`)
}

export async function selectVaccineItem(
  db: DatabaseExecutor,
  itemId: string
): Promise<VaccineItem | null> {
  const [item] = await db.select().from(vaccineItems).where(eq(vaccineItems.id, itemId))
  return item ?? null
}

/** Skips a protocol item that the pet already has. */
export async function insertVaccineItems(
  db: DatabaseExecutor,
  items: NewVaccineItem[]
): Promise<void> {
  if (items.length === 0) return
  await db
    .insert(vaccineItems)
    .values(items)
    .onConflictDoNothing({ target: [vaccineItems.petId, vaccineItems.protocolKey] })
}

export async function updateVaccineItem(
  db: DatabaseExecutor,
  itemId: string,
  changes: Partial<VaccineItem>
): Promise<void> {
  await db.update(vaccineItems).set(changes).where(eq(vaccineItems.id, itemId))
}

export async function deleteVaccineItemRow(db: DatabaseExecutor, itemId: string): Promise<void> {
  await db.delete(vaccineItems).where(eq(vaccineItems.id, itemId))
}
