import { desc, eq } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import {
  dealCatalogs,
  savedDeals,
  type DealCatalog,
  type NewSavedDeal,
  type SavedDeal,
} from '../schema/deals'

export async function selectDealCatalog(db: DatabaseExecutor): Promise<DealCatalog | null> {
  const [catalog] = await db.select().from(dealCatalogs)
  return catalog ?? null
}

export async function replaceDealCatalog(
  db: DatabaseExecutor,
  catalog: DealCatalog
): Promise<void> {
  await db.delete(dealCatalogs)
  await db.insert(dealCatalogs).values(catalog)
}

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
