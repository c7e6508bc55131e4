import type { AuthorBlock, createReportSchema, ItemReference } from '@patiyol/shared'
import { and, desc, eq, not } from 'drizzle-orm'
import type { z } from 'zod'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type Transaction } from '../database/connection'
import { blocks, reports } from '../database/schema'
import { ApiError, requireFound } from '../errors'
import type { DatabaseContext, Viewer } from './context'
import { getMapItemTable } from './map-items'
import { consumeRateLimit } from './rate-limits'

/** Null for a stray whose creator deleted their account. */
async function getAuthorId(
  transaction: Transaction,
  { itemKind, itemId }: ItemReference
): Promise<string | null> {
  const table = getMapItemTable(itemKind)
  const [item] = await transaction
    .select({ ownerId: table.ownerId })
    .from(table)
    .where(and(eq(table.id, itemId), not(table.isHidden)))
  return requireFound(item, `${itemKind} ${itemId}`).ownerId
}

function toAuthorBlock({ id, itemKind, createdAt }: typeof blocks.$inferSelect): AuthorBlock {
  return { id, itemKind, createdAt: createdAt.toISOString() }
}

/** A second report of the same item replaces the first and reopens it. */
export function createReport(
  { database, clock }: DatabaseContext,
  viewer: Viewer,
  input: z.output<typeof createReportSchema>
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await getAuthorId(transaction, input)
    await consumeRateLimit(transaction, 'reports', viewer.userId)
    const values = { ...input, isClosed: false, createdAt: getInstant(clock) }
    await transaction
      .insert(reports)
      .values({ ...values, reporterId: viewer.userId })
      .onConflictDoUpdate({ target: [reports.itemId, reports.reporterId], set: values })
  })
}

export function blockAuthor(
  { database, clock }: DatabaseContext,
  { userId }: Viewer,
  reference: ItemReference
): Promise<AuthorBlock> {
  return runInTransaction(database, async transaction => {
    const { itemKind, itemId } = reference
    const blockedUserId = await getAuthorId(transaction, reference)
    if (!blockedUserId) throw new ApiError('not_found', `${itemKind} ${itemId} has no author`)
    if (blockedUserId === userId) throw new ApiError('forbidden', 'an account cannot block itself')
    await consumeRateLimit(transaction, 'blocks', userId)
    const [row] = await transaction
      .insert(blocks)
      .values({ userId, blockedUserId, itemKind, createdAt: getInstant(clock) })
      .onConflictDoUpdate({ target: [blocks.userId, blocks.blockedUserId], set: { itemKind } })
      .returning()
    return toAuthorBlock(requireFound(row, 'block'))
  })
}

export async function listBlocks(
  { database }: DatabaseContext,
  viewer: Viewer
): Promise<AuthorBlock[]> {
  const rows = await database
    .select()
    .from(blocks)
    .where(eq(blocks.userId, viewer.userId))
    .orderBy(desc(blocks.createdAt))
  return rows.map(toAuthorBlock)
}

/** Without `blockId`, deletes all of the viewer's blocks. */
export async function deleteBlocks(
  { database }: DatabaseContext,
  viewer: Viewer,
  blockId?: string
): Promise<void> {
  await database
    .delete(blocks)
    .where(and(eq(blocks.userId, viewer.userId), blockId ? eq(blocks.id, blockId) : undefined))
}
