import { desc, eq } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { hazardDrafts, type HazardDraft } from '../schema/hazards'

export function selectHazardDrafts(db: DatabaseExecutor): Promise<HazardDraft[]> {
  return db.select().from(hazardDrafts).orderBy(desc(hazardDrafts.createdAt))
}

export async function insertHazardDraft(db: DatabaseExecutor, draft: HazardDraft): Promise<void> {
  await db.insert(hazardDrafts).values(draft)
}

/** Returns the deleted row. */
export async function deleteHazardDraft(
  db: DatabaseExecutor,
  draftId: string
): Promise<HazardDraft | undefined> {
  return (await db.delete(hazardDrafts).where(eq(hazardDrafts.id, draftId)).returning())[0]
}
