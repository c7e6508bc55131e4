import type { HazardVote } from '@patiyol/shared'
import { eq, lt } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { hazardWarnings, type HazardWarning } from '../schema/hazards'

export function selectHazardWarnings(
  db: DatabaseExecutor,
  walkId: string
): Promise<HazardWarning[]> {
  return db
    .select()
    .from(hazardWarnings)
    .where(eq(hazardWarnings.walkId, walkId))
    .orderBy(hazardWarnings.warnedAt)
}

export async function insertHazardWarnings(
  db: DatabaseExecutor,
  warnings: HazardWarning[]
): Promise<void> {
  await db.insert(hazardWarnings).values(warnings).onConflictDoNothing()
}

export async function deleteWarningsBefore(
  db: DatabaseExecutor,
  timestampMs: number
): Promise<void> {
  await db.delete(hazardWarnings).where(lt(hazardWarnings.warnedAt, timestampMs))
}

export async function updateWarningVote(
  db: DatabaseExecutor,
  hazardId: string,
  vote: HazardVote | null
): Promise<void> {
  await db.update(hazardWarnings).set({ vote }).where(eq(hazardWarnings.hazardId, hazardId))
}
