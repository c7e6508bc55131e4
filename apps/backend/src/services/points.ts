import {
  encodeGeohash,
  type createPointSchema,
  type editPointSchema,
  type PatchPointInput,
  type PointKind,
  type SharedPoint,
} from '@patiyol/shared'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type Transaction } from '../database/connection'
import { points } from '../database/schema'
import { ApiError } from '../errors'
import type { ServiceContext, Viewer } from './context'
import { castVote, getHazardExpiry, withdrawVote } from './hazard-votes'
import { getNewItemValues, requireOwner } from './map-items'
import { attachMedia } from './media'
import { getPoint, lockPoint, type PointRow } from './point-queries'
import { consumeRateLimit } from './rate-limits'

function requireKind(point: PointRow, expectedKind: PointKind): void {
  if (point.kind !== expectedKind) {
    throw new ApiError(
      'validation_failed',
      `input applies to a ${expectedKind}, not a ${point.kind}`
    )
  }
}

function requireEditable(point: PointRow, viewer: Viewer): void {
  requireOwner(point, viewer)
  if (point.confirmationCount > 0) {
    throw new ApiError('hazard_confirmed', `another account confirmed hazard ${point.id}`)
  }
}

async function enqueuePoisonAlert(
  { jobQueue }: ServiceContext,
  transaction: Transaction,
  { id, ownerId }: PointRow
): Promise<void> {
  await consumeRateLimit(transaction, 'poisonReports', ownerId)
  await jobQueue.enqueueJobs(transaction, 'fan-out', [{ kind: 'hazard', id }])
}

export async function createPoint(
  context: ServiceContext,
  viewer: Viewer,
  input: z.output<typeof createPointSchema>
): Promise<SharedPoint> {
  const now = getInstant(context.clock)
  const { point, isNew } = await runInTransaction(context.database, async transaction => {
    await attachMedia(transaction, viewer, [input.photoKey], now)
    const [row] = await transaction
      .insert(points)
      .values({
        ...input,
        ...getNewItemValues(viewer, input, now),
        bowlStatusAt: input.kind === 'bowl' ? now : null,
        expiresAt: input.kind === 'hazard' ? getHazardExpiry(now) : null,
      })
      .onConflictDoNothing()
      .returning()
    if (row) {
      await consumeRateLimit(transaction, 'points', viewer.userId)
      if (row.hazardType === 'poison') await enqueuePoisonAlert(context, transaction, row)
    } else {
      requireOwner(await lockPoint(transaction, input.id), viewer)
    }
    return { point: await getPoint(context, viewer, input.id, transaction), isNew: Boolean(row) }
  })
  if (isNew) context.eventPublisher.publishEvent('point:updated', point)
  return point
}

async function updatePoint(
  context: ServiceContext,
  viewer: Viewer,
  id: string,
  getChanges: (transaction: Transaction, row: PointRow, now: Date) => Promise<Partial<PointRow>>
): Promise<SharedPoint> {
  const { previousRow, point } = await runInTransaction(context.database, async transaction => {
    const row = await lockPoint(transaction, id)
    const now = getInstant(context.clock)
    const changes = await getChanges(transaction, row, now)
    await transaction
      .update(points)
      .set({ ...changes, updatedAt: now })
      .where(eq(points.id, id))
    return { previousRow: row, point: await getPoint(context, viewer, id, transaction) }
  })
  context.eventPublisher.publishEvent('point:updated', point)
  if (previousRow.geohash !== point.geohash) {
    context.eventPublisher.publishEvent('point:updated', previousRow)
  }
  return point
}

export function patchPoint(
  context: ServiceContext,
  viewer: Viewer,
  id: string,
  input: PatchPointInput
): Promise<SharedPoint> {
  return updatePoint(context, viewer, id, async (transaction, row, now) => {
    requireKind(row, 'action' in input ? 'hazard' : 'bowl')
    return 'action' in input
      ? castVote(transaction, viewer, row, input.action, now)
      : { bowlStatus: input.bowlStatus, bowlStatusAt: now }
  })
}

export function deleteVote(
  context: ServiceContext,
  viewer: Viewer,
  id: string
): Promise<SharedPoint> {
  return updatePoint(context, viewer, id, (transaction, row) => {
    requireKind(row, 'hazard')
    return withdrawVote(transaction, viewer.userId, row)
  })
}

export function editPoint(
  context: ServiceContext,
  viewer: Viewer,
  id: string,
  input: z.output<typeof editPointSchema>
): Promise<SharedPoint> {
  return updatePoint(context, viewer, id, async (transaction, row, now) => {
    requireEditable(row, viewer)
    requireKind(row, input.kind)
    await attachMedia(transaction, viewer, [input.photoKey], now)
    if (input.kind === 'hazard' && input.hazardType === 'poison' && row.hazardType !== 'poison') {
      await enqueuePoisonAlert(context, transaction, row)
    }
    return { ...input, geohash: encodeGeohash(input) }
  })
}

export async function deletePoint(
  context: ServiceContext,
  viewer: Viewer,
  id: string
): Promise<void> {
  const deletedRow = await runInTransaction(context.database, async transaction => {
    const row = await lockPoint(transaction, id)
    requireEditable(row, viewer)
    await transaction.delete(points).where(eq(points.id, id))
    return row
  })
  context.eventPublisher.publishEvent('point:updated', deletedRow)
}
