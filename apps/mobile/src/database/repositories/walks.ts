import { decodeRoute, encodeRoute, type Route } from '@patiyol/shared'
import { and, desc, eq, gte } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { walkRoutes, walks, type Walk } from '../schema/walks'

export interface WalkWithRoute extends Walk {
  route: Route
}

export async function insertWalk(
  db: DatabaseExecutor,
  { route, ...walk }: WalkWithRoute
): Promise<void> {
  await db.insert(walks).values(walk)
  await db.insert(walkRoutes).values({ walkId: walk.id, route: encodeRoute(route) })
}

export async function selectWalk(
  db: DatabaseExecutor,
  walkId: string
): Promise<WalkWithRoute | null> {
  const [row] = await db
    .select({ walk: walks, route: walkRoutes.route })
    .from(walks)
    .innerJoin(walkRoutes, eq(walkRoutes.walkId, walks.id))
    .where(eq(walks.id, walkId))
  return row ? { ...row.walk, route: decodeRoute(row.route) } : null
}

/** `offset` 0 is the pet's latest walk. */
export async function selectWalkAtOffset(
  db: DatabaseExecutor,
  petId: string,
  offset: number
): Promise<Walk | null> {
  const [walk] = await db
    .select()
    .from(walks)
    .where(eq(walks.petId, petId))
    .orderBy(desc(walks.startedAt))
    .limit(1)
    .offset(offset)
  return walk ?? null
}

/** Newest first. */
export function selectWalksSince(
  db: DatabaseExecutor,
  petId: string,
  sinceMs: number
): Promise<Walk[]> {
  return db
    .select()
    .from(walks)
    .where(and(eq(walks.petId, petId), gte(walks.startedAt, sinceMs)))
    .orderBy(desc(walks.startedAt))
}

export async function deleteWalkRow(db: DatabaseExecutor, walkId: string): Promise<void> {
  await db.delete(walks).where(eq(walks.id, walkId))
}
