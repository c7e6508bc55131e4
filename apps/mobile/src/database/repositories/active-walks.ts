import type { WalkEvent } from '@patiyol/shared'
import { and, eq, gt, sql } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import {
  activeWalks,
  walkCheckpoints,
  walkEventBatches,
  type ActiveWalkRow,
  type WalkCheckpointRow,
} from '../schema/walks'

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

export async function selectWalkEvents(
  db: DatabaseExecutor,
  walkId: string,
  afterBatchId = 0
): Promise<WalkEvent[]> {
  const batches = await db
    .select({ events: walkEventBatches.events })
    .from(walkEventBatches)
    .where(and(eq(walkEventBatches.walkId, walkId), gt(walkEventBatches.id, afterBatchId)))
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

export async function selectWalkCheckpoint(
  db: DatabaseExecutor,
  walkId: string,
  appVersion: string
): Promise<WalkCheckpointRow | null> {
  const [row] = await db
    .select()
    .from(walkCheckpoints)
    .where(and(eq(walkCheckpoints.walkId, walkId), eq(walkCheckpoints.appVersion, appVersion)))
  return row ?? null
}

/** The checkpoint covers every batch stored so far. */
export async function replaceWalkCheckpoint(
  db: DatabaseExecutor,
  checkpoint: Omit<WalkCheckpointRow, 'lastBatchId'>
): Promise<void> {
  const row = { ...checkpoint, lastBatchId: sql`(select max(id) from ${walkEventBatches})` }
  await db.delete(walkCheckpoints)
  await db.insert(walkCheckpoints).values(row)
}
