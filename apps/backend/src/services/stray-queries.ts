import { getGeohashCenter, MAX_MAP_ITEM_COUNT, type Stray, type StrayList } from '@patiyol/shared'
import { and, count, desc, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm'
import type { QueryExecutor } from '../database/connection'
import { isInCells } from '../database/geo-conditions'
import { strayCaregivers, strays } from '../database/schema'
import { requireFound } from '../errors'
import type { Viewer } from './context'
import { isListedFor, toStrayEvent } from './map-items'

function toStray(
  row: typeof strays.$inferSelect & Pick<Stray, 'caregiverCount' | 'isCaregiver'>,
  viewer: Viewer
): Stray {
  const { caregiverCount, isCaregiver } = row
  const { id, geohash } = toStrayEvent(row)
  const isOwner = row.ownerId === viewer.userId
  const hasOtherCaregivers = caregiverCount > (isCaregiver ? 1 : 0)
  return {
    id,
    geohash,
    ...(isCaregiver ? { lat: row.lat, lng: row.lng } : getGeohashCenter(geohash)),
    species: row.species,
    name: row.name,
    earTag: row.earTag,
    note: row.note,
    neutered: row.neutered,
    vaccines: row.vaccines,
    photoKeys: row.photoKeys,
    version: row.version,
    caregiverCount,
    isCaregiver,
    isOwner,
    canEdit: isOwner || isCaregiver,
    canDelete: (isOwner || (isCaregiver && row.ownerId === null)) && !hasOtherCaregivers,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }
}

async function selectStrays(
  executor: QueryExecutor,
  viewer: Viewer,
  condition: SQL | undefined
): Promise<Stray[]> {
  const rows = await executor
    .select({
      ...getTableColumns(strays),
      caregiverCount: count(strayCaregivers.userId),
      isCaregiver: sql<boolean>`bool_or(${strayCaregivers.userId} = ${viewer.userId}) is true`,
    })
    .from(strays)
    .leftJoin(strayCaregivers, eq(strayCaregivers.strayId, strays.id))
    .where(condition)
    .groupBy(strays.id)
    .orderBy(desc(strays.updatedAt))
    .limit(MAX_MAP_ITEM_COUNT + 1)
  return rows.map(row => toStray(row, viewer))
}

export async function listStrays(
  executor: QueryExecutor,
  viewer: Viewer,
  cells: string[]
): Promise<StrayList> {
  const condition = and(isInCells(strays.geohash, cells), isListedFor(strays, viewer))
  const items = await selectStrays(executor, viewer, condition)
  return {
    items: items.slice(0, MAX_MAP_ITEM_COUNT),
    isTruncated: items.length > MAX_MAP_ITEM_COUNT,
  }
}

export async function getStray(
  executor: QueryExecutor,
  viewer: Viewer,
  id: string
): Promise<Stray> {
  const [stray] = await selectStrays(executor, viewer, and(eq(strays.id, id), not(strays.isHidden)))
  return requireFound(stray, `stray ${id}`)
}
