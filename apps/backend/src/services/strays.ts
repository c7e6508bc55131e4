import {
  encodeGeohash,
  getGeohashCenter,
  type createStraySchema,
  type editStraySchema,
  type Stray,
} from '@patiyol/shared'
import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type Transaction } from '../database/connection'
import { strayCaregivers, strays } from '../database/schema'
import { ApiError } from '../errors'
import type { ServiceContext, Viewer } from './context'
import { getNewItemValues, toStrayEvent } from './map-items'
import { attachMedia } from './media'
import { consumeRateLimit } from './rate-limits'
import { getStray } from './stray-queries'

function publishStrayEvent({ eventPublisher }: ServiceContext, stray: Stray): void {
  eventPublisher.publishEvent('point:updated', toStrayEvent(stray))
}

async function lockStray(transaction: Transaction, viewer: Viewer, id: string): Promise<Stray> {
  await transaction.select({ id: strays.id }).from(strays).where(eq(strays.id, id)).for('update')
  return getStray(transaction, viewer, id)
}

export async function createStray(
  context: ServiceContext,
  viewer: Viewer,
  input: z.output<typeof createStraySchema>
): Promise<Stray> {
  const now = getInstant(context.clock)
  const { stray, isNew } = await runInTransaction(context.database, async transaction => {
    const { rowCount } = await transaction
      .insert(strays)
      .values({ ...input, ...getNewItemValues(viewer, input, now) })
      .onConflictDoNothing()
    if (rowCount) {
      await consumeRateLimit(transaction, 'strays', viewer.userId)
      await attachMedia(transaction, viewer, input.photoKeys, now)
      await transaction.insert(strayCaregivers).values({ strayId: input.id, userId: viewer.userId })
    }
    return { stray: await getStray(transaction, viewer, input.id), isNew: Boolean(rowCount) }
  })
  if (!stray.isOwner) throw new ApiError('forbidden', `id ${input.id} is used by another account`)
  if (isNew) publishStrayEvent(context, stray)
  return stray
}

async function updateStray(
  context: ServiceContext,
  viewer: Viewer,
  id: string,
  applyChange: (transaction: Transaction, stray: Stray) => Promise<unknown>
): Promise<Stray> {
  const { previous, current } = await runInTransaction(context.database, async transaction => {
    const stray = await lockStray(transaction, viewer, id)
    await applyChange(transaction, stray)
    return { previous: stray, current: await getStray(transaction, viewer, id) }
  })
  publishStrayEvent(context, current)
  if (previous.geohash !== current.geohash) publishStrayEvent(context, previous)
  return current
}

function editStray(
  context: ServiceContext,
  viewer: Viewer,
  id: string,
  { lat, lng, version, ...content }: z.output<typeof editStraySchema>
): Promise<Stray> {
  return updateStray(context, viewer, id, async (transaction, stray) => {
    if (!stray.canEdit) {
      throw new ApiError('forbidden', `only the creator or a caregiver may edit stray ${id}`)
    }
    if (version !== undefined && version !== stray.version) {
      throw new ApiError(
        'version_conflict',
        `version must be ${stray.version}, received ${version}`
      )
    }
    const now = getInstant(context.clock)
    const addedKeys = content.photoKeys.filter(key => !stray.photoKeys.includes(key))
    await attachMedia(transaction, viewer, addedKeys, now)

    // A form that was loaded with the approximate position must not overwrite the exact one.
    const center = getGeohashCenter(stray.geohash)
    const isApproximate = lat === center.lat && lng === center.lng
    const position = isApproximate ? {} : { lat, lng, geohash: encodeGeohash({ lat, lng }) }
    await transaction
      .update(strays)
      .set({ ...content, ...position, version: stray.version + 1, updatedAt: now })
      .where(eq(strays.id, id))
  })
}

/** An input without `version` creates the record when `id` is unused. */
export async function saveStray(
  context: ServiceContext,
  viewer: Viewer,
  id: string,
  input: z.output<typeof editStraySchema>
): Promise<Stray> {
  const isNew =
    input.version === undefined && (await context.database.$count(strays, eq(strays.id, id))) === 0
  return isNew
    ? createStray(context, viewer, { ...input, id })
    : editStray(context, viewer, id, input)
}

export function addCaregiver(context: ServiceContext, viewer: Viewer, id: string): Promise<Stray> {
  return updateStray(context, viewer, id, async (transaction, stray) => {
    if (stray.isCaregiver) return
    await consumeRateLimit(transaction, 'caregiverClaims', viewer.userId)
    await transaction.insert(strayCaregivers).values({ strayId: id, userId: viewer.userId })
  })
}

export function removeCaregiver(
  context: ServiceContext,
  viewer: Viewer,
  id: string
): Promise<Stray> {
  return updateStray(context, viewer, id, transaction =>
    transaction
      .delete(strayCaregivers)
      .where(and(eq(strayCaregivers.strayId, id), eq(strayCaregivers.userId, viewer.userId)))
  )
}

export async function deleteStray(
  context: ServiceContext,
  viewer: Viewer,
  id: string
): Promise<void> {
  const deletedStray = await runInTransaction(context.database, async transaction => {
    const stray = await lockStray(transaction, viewer, id)
    if (!stray.canDelete) {
      throw new ApiError('forbidden', `stray ${id} has another creator or other caregivers`)
    }
    await transaction.delete(strays).where(eq(strays.id, id))
    return stray
  })
  publishStrayEvent(context, deletedStray)
}
