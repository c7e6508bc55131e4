import {
  encodeGeohash,
  PUBLIC_STRAY_GEOHASH_PRECISION,
  type Coordinates,
  type ItemEvent,
  type ItemEventName,
  type SharedItemKind,
} from '@patiyol/shared'
import { sql, type SQL } from 'drizzle-orm'
import type { QueryExecutor } from '../database/connection'
import { blocks, lostAlerts, points, strays } from '../database/schema'
import { ApiError } from '../errors'
import type { Viewer } from './context'

export type MapItemTable = typeof points | typeof strays | typeof lostAlerts

export interface MapItemSummary extends ItemEvent {
  ownerId: string | null
  isHidden: boolean
  texts: (string | null)[]
  photoKeys: (string | null)[]
}

interface NewItemValues {
  ownerId: string
  geohash: string
  createdAt: Date
  updatedAt: Date
}

export function getMapItemTable(kind: SharedItemKind): MapItemTable {
  if (kind === 'lost') return lostAlerts
  return kind === 'stray' ? strays : points
}

export function getNewItemValues(viewer: Viewer, position: Coordinates, now: Date): NewItemValues {
  return {
    ownerId: viewer.userId,
    geohash: encodeGeohash(position),
    createdAt: now,
    updatedAt: now,
  }
}

/** Excludes items that the operator hid and items of authors whom the viewer blocked. */
export function isListedFor(table: MapItemTable, viewer: Viewer | null): SQL {
  if (!viewer) return sql`not ${table.isHidden}`
  return sql`not ${table.isHidden} and not exists (select from ${blocks}
    where ${blocks.userId} = ${viewer.userId} and ${blocks.blockedUserId} = ${table.ownerId})`
}

export function requireOwner(item: { id: string; ownerId: string | null }, viewer: Viewer): void {
  if (item.ownerId !== viewer.userId) {
    throw new ApiError('forbidden', `item ${item.id} belongs to another account`)
  }
}

export function getRemovalEventName(kind: SharedItemKind): ItemEventName {
  return kind === 'lost' ? 'lost:resolved' : 'point:updated'
}

export function toStrayEvent({ id, geohash }: { id: string; geohash: string }): ItemEvent {
  return { id, kind: 'stray', geohash: geohash.slice(0, PUBLIC_STRAY_GEOHASH_PRECISION) }
}

/** Searches points, strays and lost alerts, hidden ones included. */
export async function findMapItems(
  executor: QueryExecutor,
  getCondition: (table: MapItemTable) => SQL
): Promise<MapItemSummary[]> {
  const pointRows = await executor.select().from(points).where(getCondition(points))
  const strayRows = await executor.select().from(strays).where(getCondition(strays))
  const alertRows = await executor.select().from(lostAlerts).where(getCondition(lostAlerts))
  return [
    ...pointRows.map(row => ({
      ...row,
      texts: [row.hazardType, row.title, row.note],
      photoKeys: [row.photoKey],
    })),
    ...strayRows.map(row => ({
      ...row,
      ...toStrayEvent(row),
      texts: [row.name, row.earTag, row.note, ...row.vaccines.map(({ name }) => name)],
    })),
    ...alertRows.map(row => ({
      ...row,
      kind: 'lost' as const,
      texts: [row.petName, row.note],
      photoKeys: [row.photoKey],
    })),
  ]
}
