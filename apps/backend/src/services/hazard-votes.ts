import { HAZARD_TTL_MS, type HazardVote } from '@patiyol/shared'
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { hazardVotes, points } from '../database/schema'
import { ApiError } from '../errors'
import type { Viewer } from './context'
import type { PointRow } from './point-queries'
import { consumeRateLimit } from './rate-limits'

const POISON_RESOLVE_VOTE_COUNT = 2

/** Stores the vote and returns the resulting changes to `hazard`, whose row must be locked. */
export async function castVote(
  transaction: Transaction,
  { userId }: Viewer,
  hazard: PointRow,
  vote: HazardVote,
  now: Date
): Promise<Partial<PointRow>> {
  await transaction
    .insert(hazardVotes)
    .values({ pointId: hazard.id, userId, vote })
    .onConflictDoUpdate({ target: [hazardVotes.pointId, hazardVotes.userId], set: { vote } })
  const votes = await transaction
    .select()
    .from(hazardVotes)
    .where(eq(hazardVotes.pointId, hazard.id))

  const resolverIds = votes.filter(row => row.vote === 'resolve').map(row => row.userId)
  const confirmationCount = votes.filter(
    row => row.vote === 'confirm' && row.userId !== hazard.ownerId
  ).length
  const hasQuorum =
    resolverIds.length >= (hazard.hazardType === 'poison' ? POISON_RESOLVE_VOTE_COUNT : 1) ||
    (confirmationCount === 0 && resolverIds.includes(hazard.ownerId))

  if (vote === 'resolve') {
    await consumeRateLimit(transaction, 'resolveVotes', userId)
    return { confirmationCount, isReportedGone: true, isResolved: hazard.isResolved || hasQuorum }
  }
  if (hazard.isResolved && hasQuorum) {
    throw new ApiError('item_inactive', `hazard ${hazard.id} is resolved`)
  }
  return {
    confirmationCount,
    isReportedGone: false,
    isResolved: false,
    lastConfirmedAt: now,
    expiresAt: getHazardExpiry(now),
  }
}

/** Removes the account's votes from others' hazards and returns those. None is reopened. */
export async function deleteVotes(transaction: Transaction, userId: string): Promise<PointRow[]> {
  const lockedRows = await transaction
    .select({ id: points.id })
    .from(points)
    .innerJoin(hazardVotes, eq(hazardVotes.pointId, points.id))
    .where(and(eq(hazardVotes.userId, userId), ne(points.ownerId, userId)))
    .orderBy(points.id)
    .for('update', { of: points })
  await transaction.delete(hazardVotes).where(eq(hazardVotes.userId, userId))
  const countVotes = (vote: HazardVote): SQL =>
    sql`(select count(*) from ${hazardVotes}
      where ${hazardVotes.pointId} = ${points.id} and ${hazardVotes.vote} = ${vote}
        and (${hazardVotes.vote} = 'resolve' or ${hazardVotes.userId} <> ${points.ownerId}))`
  const pointIds = lockedRows.map(({ id }) => id)
  return transaction
    .update(points)
    .set({
      confirmationCount: countVotes('confirm'),
      isReportedGone: sql`${points.isReportedGone} and ${countVotes('resolve')} > 0`,
    })
    .where(inArray(points.id, pointIds))
    .returning()
}

export function getHazardExpiry(lastActivityAt: Date): Date {
  return new Date(lastActivityAt.getTime() + HAZARD_TTL_MS)
}
