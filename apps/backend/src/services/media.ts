import { randomBytes } from 'node:crypto'
import { and, eq, inArray, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type Transaction } from '../database/connection'
import { lostAlerts, media, points, strays } from '../database/schema'
import { ApiError, requireFound } from '../errors'
import type { ServiceContext, Viewer } from './context'
import { reencodeImage } from './images'
import type { MapItemTable } from './map-items'
import { getRetentionCutoff } from './retention-periods'

function isUsedByItem(getCondition: (table: MapItemTable) => SQL = () => sql`true`): SQL {
  return sql`(
    exists (select from ${points} where ${points.photoKey} = ${media.key} and ${getCondition(points)})
    or exists (select from ${lostAlerts} where ${lostAlerts.photoKey} = ${media.key} and ${getCondition(lostAlerts)})
    or exists (select from ${strays} where ${strays.photoKeys} @> array[${media.key}] and ${getCondition(strays)})
  )`
}

export async function storeMedia(
  { database, clock, mediaStorage }: ServiceContext,
  viewer: Viewer,
  bytes: Buffer
): Promise<string> {
  const image = await reencodeImage(bytes)
  const key = randomBytes(16).toString('hex')
  // The row comes first, so that the retention job knows of every file.
  await database
    .insert(media)
    .values({ key, ownerId: viewer.userId, lastUsedAt: getInstant(clock) })
  await mediaStorage.writeImage(key, image)
  return key
}

/** The photo of a hidden item is hidden with it. */
export async function readMedia(
  { database, mediaStorage }: ServiceContext,
  key: string
): Promise<Buffer> {
  const isHidden = isUsedByItem(table => sql`${table.isHidden}`)
  const rowCount = await database.$count(media, and(eq(media.key, key), not(isHidden)))
  return requireFound(rowCount ? await mediaStorage.readImage(key) : undefined, 'photo')
}

/** Checks that the viewer uploaded each key. The update also excludes a concurrent cleanup. */
export async function attachMedia(
  transaction: Transaction,
  viewer: Viewer,
  photoKeys: (string | null)[],
  now: Date
): Promise<void> {
  const keys = [...new Set(photoKeys)].filter(key => key !== null)
  if (keys.length === 0) return
  const { rowCount } = await transaction
    .update(media)
    .set({ lastUsedAt: now })
    .where(and(inArray(media.key, keys), eq(media.ownerId, viewer.userId)))
  if (rowCount !== keys.length) {
    throw new ApiError('photo_not_found', 'a photo key does not name an upload of this account')
  }
}

/** `ownerless` limits the cleanup to uploads of deleted accounts. */
export async function deleteUnusedMedia(
  { database, clock, mediaStorage }: ServiceContext,
  scope: 'ownerless' | 'all'
): Promise<void> {
  const isExpired = lt(media.lastUsedAt, getRetentionCutoff(clock, 'unusedMedia'))
  const isInScope = or(isNull(media.ownerId), scope === 'all' ? isExpired : undefined)
  // Rows are committed as deleted only once their files are gone.
  await runInTransaction(database, async transaction => {
    const rows = await transaction
      .delete(media)
      .where(and(isInScope, not(isUsedByItem())))
      .returning()
    await Promise.all(rows.map(({ key }) => mediaStorage.deleteImage(key)))
  })
}
