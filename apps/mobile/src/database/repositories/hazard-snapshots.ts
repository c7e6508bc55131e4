import type { DatabaseExecutor } from '../database'
import { hazardSnapshots, type HazardSnapshot } from '../schema/hazards'

export async function selectHazardSnapshot(db: DatabaseExecutor): Promise<HazardSnapshot | null> {
  return (await db.select().from(hazardSnapshots))[0] ?? null
}

export async function replaceHazardSnapshot(
  db: DatabaseExecutor,
  snapshot: HazardSnapshot
): Promise<void> {
  await db.delete(hazardSnapshots)
  await db.insert(hazardSnapshots).values(snapshot)
}
