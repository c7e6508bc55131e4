import type { WalkEvent } from '@patiyol/shared'
import { eq } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { activeWalks, walkEventBatches, type ActiveWalkRow } from '../schema/walks'

export async function selectActiveWalk(db: DatabaseExecutor): Promise<ActiveWalkRow | null> {
  const [row] = await db.select().from(activeWalks)
  return row ?? null
}

export async function insertActiveWalk(db: DatabaseExecutor, row: ActiveWalkRow): Promise<void> {
  await db.insert(activeWalks).values(row)
}

export async function deleteActiveWalk(db: DatabaseExecutor): Promise<void> {
  await db.delete(activeWalks)
}

export async function selectWalkEvents(db: DatabaseExecutor, walkId: string): Promise<WalkEvent[]> {
  const batches = await db
    .select({ events: walkEventBatches.events })
    .from(walkEventBatches)
    .where(eq(walkEventBatches.walkId, walkId))
    .orderBy(walkEventBatches.id)
  return batches.flatMap(batch => batch.events)
}

export async function insertWalkEvents(
  db: DatabaseExecutor,
  walkId: string,
  events: WalkEvent[]
): Promise<void> {
  await db.insert(walkEventBatches).values({ walkId, events })
}
