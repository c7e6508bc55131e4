import { randomInt, randomUUID } from 'node:crypto'
import {
  getTagUrl,
  TAG_ID_LENGTH,
  type CreateTagScanInput,
  type PublicTag,
  type SaveTagInput,
  type Tag,
  type TagScan,
} from '@patiyol/shared'
import { and, desc, eq } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type QueryExecutor } from '../database/connection'
import { tags, tagScans } from '../database/schema'
import { requireFound } from '../errors'
import type { DatabaseContext, ServiceContext, Viewer } from './context'
import { requireOwner } from './map-items'
import { enqueueTagScanPushes } from './pushes'
import { consumeRateLimit } from './rate-limits'

type TagRow = typeof tags.$inferSelect

// Without 0, O, 1, l and I, since the URL is printed and may be typed.
const TAG_ID_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz23456789'
const MAX_LISTED_SCAN_COUNT = 200

function generateTagId(): string {
  return Array.from({ length: TAG_ID_LENGTH }, () =>
    TAG_ID_ALPHABET.charAt(randomInt(TAG_ID_ALPHABET.length))
  ).join('')
}

function toPublicTag(row: TagRow, viewer: Viewer | null): PublicTag {
  const { id, petName, contactPhone, showWhatsApp } = row
  return { tagId: id, petName, contactPhone, showWhatsApp, isOwner: row.ownerId === viewer?.userId }
}

function toTag(row: TagRow, viewer: Viewer, publicUrl: string): Tag {
  return {
    ...toPublicTag(row, viewer),
    petId: row.petId,
    url: getTagUrl(publicUrl, row.id),
    createdAt: row.createdAt.toISOString(),
  }
}

function toTagScan({ createdAt, ...scan }: typeof tagScans.$inferSelect): TagScan {
  return { ...scan, at: createdAt.toISOString() }
}

async function getTagRow(executor: QueryExecutor, tagId: string): Promise<TagRow> {
  const [row] = await executor.select().from(tags).where(eq(tags.id, tagId))
  return requireFound(row, 'tag')
}

export async function getPublicTag(
  { database }: DatabaseContext,
  viewer: Viewer | null,
  tagId: string
): Promise<PublicTag> {
  return toPublicTag(await getTagRow(database, tagId), viewer)
}

export async function listTags(
  { database, publicUrl }: ServiceContext,
  viewer: Viewer
): Promise<Tag[]> {
  const rows = await database
    .select()
    .from(tags)
    .where(eq(tags.ownerId, viewer.userId))
    .orderBy(tags.createdAt)
  return rows.map(row => toTag(row, viewer, publicUrl))
}

/** An update keeps the tag id, so a printed code stays valid. */
export function saveTag(
  context: ServiceContext,
  viewer: Viewer,
  input: SaveTagInput
): Promise<Tag> {
  return runInTransaction(context.database, async transaction => {
    const newId = generateTagId()
    const rows = await transaction
      .insert(tags)
      .values({ ...input, id: newId, ownerId: viewer.userId, createdAt: getInstant(context.clock) })
      .onConflictDoUpdate({ target: [tags.ownerId, tags.petId], set: input })
      .returning()
    const row = requireFound(rows[0], 'tag')
    if (row.id === newId) await consumeRateLimit(transaction, 'tags', viewer.userId)
    return toTag(row, viewer, context.publicUrl)
  })
}

export async function deleteTag(
  { database }: DatabaseContext,
  viewer: Viewer,
  tagId: string
): Promise<void> {
  requireOwner(await getTagRow(database, tagId), viewer)
  await database.delete(tags).where(eq(tags.id, tagId))
}

export async function deletePetTag(
  { database }: DatabaseContext,
  viewer: Viewer,
  petId: string
): Promise<void> {
  await database.delete(tags).where(and(eq(tags.ownerId, viewer.userId), eq(tags.petId, petId)))
}

export function recordScan(
  context: ServiceContext,
  tagId: string,
  { id = randomUUID(), ...position }: CreateTagScanInput
): Promise<TagScan> {
  return runInTransaction(context.database, async transaction => {
    const tag = await getTagRow(transaction, tagId)
    const scan = { id, tagId, ...position, createdAt: getInstant(context.clock) }
    const { rowCount } = await transaction.insert(tagScans).values(scan).onConflictDoNothing()
    if (rowCount) {
      await consumeRateLimit(transaction, 'scansPerTag', tagId)
      await enqueueTagScanPushes(context, transaction, tag)
    }
    // A retry gets its own input back: stored scans are for the owner only.
    return toTagScan(scan)
  })
}

export async function listScans(
  { database }: DatabaseContext,
  viewer: Viewer,
  tagId: string
): Promise<TagScan[]> {
  requireOwner(await getTagRow(database, tagId), viewer)
  const rows = await database
    .select()
    .from(tagScans)
    .where(eq(tagScans.tagId, tagId))
    .orderBy(desc(tagScans.createdAt))
    .limit(MAX_LISTED_SCAN_COUNT)
  return rows.map(toTagScan)
}
