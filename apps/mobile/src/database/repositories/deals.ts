import { desc, eq } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { savedDeals, type NewSavedDeal, type SavedDeal } from '../schema/deals'

/** Most recently saved first. */
export function selectSavedDeals(db: DatabaseExecutor): Promise<SavedDeal[]> {
  return db.select().from(savedDeals).orderBy(desc(savedDeals.savedAt))
}

/** An existing row keeps its `savedAt`, and every field that `row` omits. */
export async function upsertSavedDeal(db: DatabaseExecutor, row: NewSavedDeal): Promise<void> {
  const { id, savedAt, ...changes } = row
  await db
    .insert(savedDeals)
    .values(row)
    .onConflictDoUpdate({ target: savedDeals.id, set: changes })
}

export async function updateSavedDeal(
  db: DatabaseExecutor,
  { id, ...changes }: Pick<SavedDeal, 'id'> & Partial<SavedDeal>
): Promise<void> {
  await db.update(savedDeals).set(changes).where(eq(savedDeals.id, id))
}

export async function deleteSavedDeal(db: DatabaseExecutor, id: string): Promise<void> {
  await db.delete(savedDeals).where(eq(savedDeals.id, id))
}
