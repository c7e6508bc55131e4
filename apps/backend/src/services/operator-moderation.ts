import type { SharedItemKind } from '@patiyol/shared'
import { eq, inArray, not } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import { runInTransaction, type QueryExecutor, type Transaction } from '../database/connection'
import { bans, reports, sessions, strayCaregivers, users } from '../database/schema'
import { InputError } from '../errors'
import type { AdminContext } from './context'
import { hashText } from './hashing'
import { withdrawAllVotes } from './hazard-votes'
import {
  findMapItems,
  getMapItemTable,
  getRemovalEventName,
  type MapItemSummary,
} from './map-items'

interface ReportedItem extends MapItemSummary {
  authorEmail: string | undefined
  reports: (typeof reports.$inferSelect)[]
}

/** Visible items with open reports, most reported first. */
export async function listReportedItems({ database }: AdminContext): Promise<ReportedItem[]> {
  const isOpen = not(reports.isClosed)
  const openReports = await database.select().from(reports).where(isOpen).orderBy(reports.createdAt)
  const itemIds = database.select({ id: reports.itemId }).from(reports).where(isOpen)
  const items = await findMapItems(database, table => inArray(table.id, itemIds))
  const authorIds = items.flatMap(item => item.ownerId ?? [])
  const authors = await database.select().from(users).where(inArray(users.id, authorIds))
  return items
    .map(item => ({
      ...item,
      authorEmail: authors.find(author => author.id === item.ownerId)?.email,
      reports: openReports.filter(
        ({ itemId, itemKind }) =>
          itemId === item.id && getMapItemTable(itemKind) === getMapItemTable(item.kind)
      ),
    }))
    .filter(item => !item.isHidden && item.reports.length > 0)
    .sort((first, second) => second.reports.length - first.reports.length)
}

export function listHiddenItems({ database }: AdminContext): Promise<MapItemSummary[]> {
  return findMapItems(database, table => eq(table.isHidden, true))
}

/** Returns the number of reports of the item. */
export async function closeReports(executor: QueryExecutor, itemId: string): Promise<number> {
  const { rowCount } = await executor
    .update(reports)
    .set({ isClosed: true })
    .where(eq(reports.itemId, itemId))
  return rowCount ?? 0
}

async function updateVisibility(
  { jobQueue }: AdminContext,
  transaction: Transaction,
  { id, kind, geohash }: MapItemSummary,
  isHidden: boolean
): Promise<void> {
  const table = getMapItemTable(kind)
  await transaction.update(table).set({ isHidden }).where(eq(table.id, id))
  await closeReports(transaction, id)
  const eventName = kind === 'lost' && !isHidden ? 'lost:new' : getRemovalEventName(kind)
  await jobQueue.enqueueJobs(transaction, 'realtime', [{ eventName, event: { id, kind, geohash } }])
}

/** Clients choose ids, so items of different kinds can share one; `kind` then selects the item. */
export function setItemHidden(
  context: AdminContext,
  { id, kind }: { id: string; kind?: SharedItemKind },
  isHidden: boolean
): Promise<SharedItemKind> {
  return runInTransaction(context.database, async transaction => {
    const items = await findMapItems(transaction, table => eq(table.id, id))
    const [item, otherItem] = items.filter(candidate => !kind || candidate.kind === kind)
    if (!item) throw new InputError(`item ${id} does not exist`)
    if (otherItem) throw new InputError(`several items have id ${id}; pass --kind`)
    await updateVisibility(context, transaction, item, isHidden)
    return item.kind
  })
}

/** Returns the number of items hidden. Tags keep working: a lost pet is not at fault. */
export function banAccount(context: AdminContext, email: string): Promise<number> {
  return runInTransaction(context.database, async transaction => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.email, email))
      .for('update')
    if (!user) throw new InputError(`no account has email ${email}`)
    await transaction
      .insert(bans)
      .values({ emailHash: hashText(email), createdAt: getInstant(context.clock) })
      .onConflictDoNothing()
    await transaction.delete(sessions).where(eq(sessions.userId, user.id))
    await transaction.delete(strayCaregivers).where(eq(strayCaregivers.userId, user.id))
    const votedHazards = await withdrawAllVotes(transaction, user.id, { canReopen: true })
    await context.jobQueue.enqueueJobs(transaction, 'realtime', [
      { disconnectedUserId: user.id },
      ...votedHazards.map(({ id, kind, geohash }) => ({
        eventName: 'point:updated' as const,
        event: { id, kind, geohash },
      })),
    ])
    const items = await findMapItems(transaction, table => eq(table.ownerId, user.id))
    for (const item of items) await updateVisibility(context, transaction, item, true)
    return items.length
  })
}

export async function unbanAccount({ database }: AdminContext, email: string): Promise<void> {
  const { rowCount } = await database.delete(bans).where(eq(bans.emailHash, hashText(email)))
  if (!rowCount) throw new InputError(`${email} is not banned`)
}
