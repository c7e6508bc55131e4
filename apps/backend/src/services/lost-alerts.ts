import { isDeepStrictEqual } from 'node:util'
import {
  encodeGeohash,
  getLostAlertStatus,
  LOST_ALERT_RADIUS_M,
  LOST_ALERT_TTL_MS,
  MAX_MAP_ITEM_COUNT,
  type Coordinates,
  type createLostAlertSchema,
  type LostAlert,
} from '@patiyol/shared'
import { and, desc, eq, gt, lte, not, or, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type QueryExecutor, type Transaction } from '../database/connection'
import { isWithinRadius } from '../database/geo-conditions'
import { lostAlerts } from '../database/schema'
import { ApiError, requireFound } from '../errors'
import type { DatabaseContext, ServiceContext, Viewer } from './context'
import { getNewItemValues, isListedFor, requireOwner } from './map-items'
import { attachMedia } from './media'
import { consumeRateLimit } from './rate-limits'

type LostAlertRow = typeof lostAlerts.$inferSelect
type AlertInput = z.output<typeof createLostAlertSchema>

function toLostAlert(row: LostAlertRow, viewer: Viewer | null, now: Date): LostAlert {
  const isOwner = row.ownerId === viewer?.userId
  const expiresAt = row.expiresAt.toISOString()
  const status = getLostAlertStatus({ status: row.status, expiresAt }, now.getTime())
  return {
    id: row.id,
    lat: row.lat,
    lng: row.lng,
    geohash: row.geohash,
    petId: isOwner ? row.petId : null,
    petName: row.petName,
    species: row.species,
    note: row.note,
    contactPhone: status === 'active' ? row.contactPhone : null,
    photoKey: row.photoKey,
    status,
    createdAt: row.createdAt.toISOString(),
    expiresAt,
    isOwner,
  }
}

async function listActiveAlerts(
  { database, clock }: DatabaseContext,
  viewer: Viewer | null,
  condition: SQL | undefined
): Promise<LostAlert[]> {
  const now = getInstant(clock)
  const rows = await database
    .select()
    .from(lostAlerts)
    .where(and(condition, eq(lostAlerts.status, 'active'), gt(lostAlerts.expiresAt, now)))
    .orderBy(desc(lostAlerts.createdAt))
    .limit(MAX_MAP_ITEM_COUNT)
  return rows.map(row => toLostAlert(row, viewer, now))
}

export function listNearbyAlerts(
  context: DatabaseContext,
  viewer: Viewer | null,
  center: Coordinates
): Promise<LostAlert[]> {
  const isNearby = isWithinRadius(lostAlerts, center, LOST_ALERT_RADIUS_M)
  return listActiveAlerts(context, viewer, and(isNearby, isListedFor(lostAlerts, viewer)))
}

export function listOwnAlerts(context: DatabaseContext, viewer: Viewer): Promise<LostAlert[]> {
  return listActiveAlerts(context, viewer, eq(lostAlerts.ownerId, viewer.userId))
}

/** The owner still finds a hidden alert, and so can resolve it. */
async function getAlertRow(
  executor: QueryExecutor,
  viewer: Viewer | null,
  id: string
): Promise<LostAlertRow> {
  const isOwner = viewer ? eq(lostAlerts.ownerId, viewer.userId) : undefined
  const [row] = await executor
    .select()
    .from(lostAlerts)
    .where(and(eq(lostAlerts.id, id), or(not(lostAlerts.isHidden), isOwner)))
  return requireFound(row, `lost alert ${id}`)
}

export async function getAlert(
  { database, clock }: DatabaseContext,
  viewer: Viewer | null,
  id: string
): Promise<LostAlert> {
  return toLostAlert(await getAlertRow(database, viewer, id), viewer, getInstant(clock))
}

export async function expireAlerts(
  executor: QueryExecutor,
  now: Date,
  condition?: SQL
): Promise<void> {
  await executor
    .update(lostAlerts)
    .set({ status: 'expired', contactPhone: null, updatedAt: lostAlerts.expiresAt })
    .where(and(condition, eq(lostAlerts.status, 'active'), lte(lostAlerts.expiresAt, now)))
}

/**
 * After a lost response, the owner may change the form before retrying, for example to withhold
 * the phone number. `changedRows` holds the row before and after, since its cell can differ.
 */
async function applyCorrections(
  transaction: Transaction,
  storedRow: LostAlertRow,
  { lat, lng, note, contactPhone, photoKey }: AlertInput
): Promise<{ row: LostAlertRow; changedRows: LostAlertRow[] }> {
  const changes = { lat, lng, geohash: encodeGeohash({ lat, lng }), note, contactPhone, photoKey }
  const row = { ...storedRow, ...changes }
  if (storedRow.status !== 'active' || isDeepStrictEqual(row, storedRow)) {
    return { row: storedRow, changedRows: [] }
  }
  await transaction.update(lostAlerts).set(changes).where(eq(lostAlerts.id, row.id))
  return { row, changedRows: [storedRow, row] }
}

export async function createAlert(
  context: ServiceContext,
  viewer: Viewer,
  input: AlertInput
): Promise<LostAlert> {
  const now = getInstant(context.clock)
  const { row, changedRows } = await runInTransaction(context.database, async transaction => {
    // The unique index on active alerts goes by the stored status.
    await expireAlerts(transaction, now, eq(lostAlerts.ownerId, viewer.userId))
    await attachMedia(transaction, viewer, [input.photoKey], now)
    const [insertedRow] = await transaction
      .insert(lostAlerts)
      .values({
        ...input,
        ...getNewItemValues(viewer, input, now),
        expiresAt: new Date(now.getTime() + LOST_ALERT_TTL_MS),
      })
      .onConflictDoNothing()
      .returning()
    if (insertedRow) {
      await consumeRateLimit(transaction, 'lostAlerts', viewer.userId)
      await context.jobQueue.enqueueJobs(transaction, 'fan-out', [{ kind: 'lost', id: input.id }])
      return { row: insertedRow, changedRows: [insertedRow] }
    }
    const [storedRow] = await transaction
      .select()
      .from(lostAlerts)
      .where(eq(lostAlerts.id, input.id))
      .for('update')
    if (!storedRow) {
      throw new ApiError('alert_already_active', `pet ${input.petId} has an active alert`)
    }
    requireOwner(storedRow, viewer)
    return applyCorrections(transaction, storedRow, input)
  })
  for (const changedRow of changedRows) {
    context.eventPublisher.publishEvent('lost:new', { ...changedRow, kind: 'lost' })
  }
  return toLostAlert(row, viewer, now)
}

export async function resolveAlert(
  { database, clock, eventPublisher }: ServiceContext,
  viewer: Viewer,
  id: string
): Promise<LostAlert> {
  const row = await getAlertRow(database, viewer, id)
  requireOwner(row, viewer)
  const changes = { status: 'found', contactPhone: null, updatedAt: getInstant(clock) } as const
  if (row.status !== 'found') {
    await database.update(lostAlerts).set(changes).where(eq(lostAlerts.id, id))
    eventPublisher.publishEvent('lost:resolved', { ...row, kind: 'lost' })
  }
  return toLostAlert({ ...row, ...changes }, viewer, changes.updatedAt)
}

export async function deletePetAlerts(
  { database, eventPublisher }: ServiceContext,
  viewer: Viewer,
  petId: string
): Promise<void> {
  const rows = await database
    .delete(lostAlerts)
    .where(and(eq(lostAlerts.ownerId, viewer.userId), eq(lostAlerts.petId, petId)))
    .returning()
  for (const row of rows) eventPublisher.publishEvent('lost:resolved', { ...row, kind: 'lost' })
}
