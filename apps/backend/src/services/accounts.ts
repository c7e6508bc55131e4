import type { Account } from '@patiyol/shared'
import { and, eq, ne, notExists } from 'drizzle-orm'
import { runInTransaction } from '../database/connection'
import { strayCaregivers, strays, users } from '../database/schema'
import { requireFound } from '../errors'
import type { DatabaseContext, ServiceContext, Viewer } from './context'
import { withdrawAllVotes } from './hazard-votes'
import { findMapItems, getRemovalEventName } from './map-items'
import { deleteUnusedMedia } from './media'

export async function getAccount({ database }: DatabaseContext, viewer: Viewer): Promise<Account> {
  const [account] = await database
    .select({ userId: users.id, email: users.email })
    .from(users)
    .where(eq(users.id, viewer.userId))
  return requireFound(account, 'account')
}

/** Returns false when `email` has no account. */
export async function deleteAccount(context: ServiceContext, email: string): Promise<boolean> {
  const deletion = await runInTransaction(context.database, async transaction => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.email, email))
      .for('update')
    if (!user) return null
    // Orders the check for other caregivers against concurrent claims.
    await transaction.select().from(strays).where(eq(strays.ownerId, user.id)).for('update')
    const items = await findMapItems(transaction, table => eq(table.ownerId, user.id))

    const votedHazards = await withdrawAllVotes(transaction, user.id, { canReopen: false })
    const otherCaregivers = transaction
      .select()
      .from(strayCaregivers)
      .where(and(eq(strayCaregivers.strayId, strays.id), ne(strayCaregivers.userId, user.id)))
    await transaction
      .delete(strays)
      .where(and(eq(strays.ownerId, user.id), notExists(otherCaregivers)))

    // Foreign keys cascade to everything else.
    await transaction.delete(users).where(eq(users.id, user.id))
    return { userId: user.id, items: [...items, ...votedHazards] }
  })
  if (!deletion) return false

  context.eventPublisher.disconnectUser(deletion.userId)
  for (const item of deletion.items) {
    context.eventPublisher.publishEvent(getRemovalEventName(item.kind), item)
  }
  // The account is already gone, and the retention job retries whatever is left here.
  await deleteUnusedMedia(context, 'ownerless').catch((error: unknown) =>
    context.logger.error({ error }, 'media deletion failed')
  )
  return true
}
