import {
  isVisibleToGuests,
  MAX_MAP_ITEM_COUNT,
  type HazardVote,
  type PointList,
  type SharedPoint,
} from '@patiyol/shared'
import { and, desc, eq, getTableColumns, gt, isNull, not, or, sql, type SQL } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import type { QueryExecutor, Transaction } from '../database/connection'
import { isInCells } from '../database/geo-conditions'
import { hazardVotes, points } from '../database/schema'
import { ApiError, requireFound } from '../errors'
import type { DatabaseContext, Viewer } from './context'
import { isListedFor } from './map-items'

export type PointRow = typeof points.$inferSelect
type ViewedPointRow = PointRow & { viewerVote: HazardVote | null }

function toSharedPoint(row: ViewedPointRow, viewer: Viewer | null, now: Date): SharedPoint {
  const isOwner = row.ownerId === viewer?.userId
  const point = {
    id: row.id,
    lat: row.lat,
    lng: row.lng,
    geohash: row.geohash,
    title: row.title,
    note: row.note,
    photoKey: row.photoKey,
    active: !row.isResolved && (row.expiresAt === null || now < row.expiresAt),
    confirmations: row.confirmationCount,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    isOwner,
    canEdit: isOwner && row.confirmationCount === 0,
  }
  // Check constraints tie each group of columns to its kind.
  if (row.hazardType && row.radiusM && row.expiresAt) {
    return Object.assign(point, {
      kind: 'hazard' as const,
      hazardType: row.hazardType,
      radiusM: row.radiusM,
      lastConfirmedAt: row.lastConfirmedAt?.toISOString() ?? null,
      expiresAt: row.expiresAt.toISOString(),
      isReportedGone: row.isReportedGone,
      viewerVote: row.viewerVote,
    })
  }
  if (row.bowlType && row.bowlStatus && row.bowlStatusAt) {
    return Object.assign(point, {
      kind: 'bowl' as const,
      bowlType: row.bowlType,
      bowlStatus: row.bowlStatus,
      bowlStatusAt: row.bowlStatusAt.toISOString(),
    })
  }
  return Object.assign(point, { kind: 'shelter' as const })
}

function selectPoints(
  executor: QueryExecutor,
  viewer: Viewer | null,
  condition: SQL | undefined
): Promise<ViewedPointRow[]> {
  const viewerVote = viewer
    ? executor
        .select({ vote: hazardVotes.vote })
        .from(hazardVotes)
        .where(and(eq(hazardVotes.pointId, points.id), eq(hazardVotes.userId, viewer.userId)))
    : sql`null`
  return executor
    .select({ ...getTableColumns(points), viewerVote: sql<HazardVote | null>`${viewerVote}` })
    .from(points)
    .where(condition)
    .orderBy(sql`${points.kind} <> 'hazard'`, desc(points.updatedAt))
    .limit(MAX_MAP_ITEM_COUNT + 1)
}

export async function listPoints(
  { database, clock }: DatabaseContext,
  viewer: Viewer | null,
  cells: string[]
): Promise<PointList> {
  const now = getInstant(clock)
  const rows = await selectPoints(
    database,
    viewer,
    and(
      isInCells(points.geohash, cells),
      isListedFor(points, viewer),
      not(points.isResolved),
      or(isNull(points.expiresAt), gt(points.expiresAt, now)),
      viewer ? undefined : sql`${points.kind} <> 'shelter'`
    )
  )
  return {
    items: rows.slice(0, MAX_MAP_ITEM_COUNT).map(row => toSharedPoint(row, viewer, now)),
    isTruncated: rows.length > MAX_MAP_ITEM_COUNT,
  }
}

function isVisiblePoint(id: string): SQL | undefined {
  return and(eq(points.id, id), not(points.isHidden))
}

export async function getPoint(
  context: DatabaseContext,
  viewer: Viewer | null,
  id: string,
  executor: QueryExecutor = context.database
): Promise<SharedPoint> {
  const rows = await selectPoints(executor, viewer, isVisiblePoint(id))
  const row = requireFound(rows[0], `point ${id}`)
  if (!viewer && !isVisibleToGuests(row.kind)) {
    throw new ApiError('unauthenticated', `point ${id} requires a session`)
  }
  return toSharedPoint(row, viewer, getInstant(context.clock))
}

export async function lockPoint(transaction: Transaction, id: string): Promise<PointRow> {
  const [row] = await transaction.select().from(points).where(isVisiblePoint(id)).for('update')
  return requireFound(row, `point ${id}`)
}
