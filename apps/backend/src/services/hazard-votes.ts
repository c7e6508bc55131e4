import { HAZARD_TTL_MS, type HazardVote } from '@patiyol/shared'
import { and, eq, inArray } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { hazardVotes, points } from '../database/schema'
import { ApiError } from '../errors'
import type { Viewer } from './context'
import type { PointRow } from './point-queries'
import { consumeRateLimit } from './rate-limits'

const POISON_RESOLVE_VOTE_COUNT = 2

interface VoteCounts {
  confirmationCount: number
  resolveCount: number
  hasQuorum: boolean
}

async function countVotes(transaction: Transaction, hazard: PointRow): Promise<VoteCounts> {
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
  return { confirmationCount, resolveCount: resolverIds.length, hasQuorum }
}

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
  const { confirmationCount, hasQuorum } = await countVotes(transaction, hazard)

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

/** Deletes the vote and returns the resulting changes to `hazard`, whose row must be locked. */
export async function withdrawVote(
  transaction: Transaction,
  userId: string,
  hazard: PointRow
): Promise<Partial<PointRow>> {
  const { rowCount } = await transaction
    .delete(hazardVotes)
    .where(and(eq(hazardVotes.pointId, hazard.id), eq(hazardVotes.userId, userId)))
  if (!rowCount) return {}
  const { confirmationCount, resolveCount, hasQuorum } = await countVotes(transaction, hazard)
  return {
    confirmationCount,
    isReportedGone: hazard.isReportedGone && resolveCount > 0,
    isResolved: hazard.isResolved && hasQuorum,
  }
}

/** Returns the hazards that had a vote. `canReopen` reopens those that lose their quorum. */
export async function withdrawAllVotes(
  transaction: Transaction,
  userId: string,
  { canReopen }: { canReopen: boolean }
): Promise<PointRow[]> {
  const pointIds = transaction
    .select({ id: hazardVotes.pointId })
    .from(hazardVotes)
    .where(eq(hazardVotes.userId, userId))
  const hazards = await transaction
    .select()
    .from(points)
    .where(inArray(points.id, pointIds))
    .orderBy(points.id)
    .for('update')
  for (const hazard of hazards) {
    const { isResolved = hazard.isResolved, ...changes } = await withdrawVote(
      transaction,
      userId,
      hazard
    )
    await transaction
      .update(points)
      .set({ ...changes, isResolved: canReopen ? isResolved : hazard.isResolved })
      .where(eq(points.id, hazard.id))
  }
  return hazards
}

export function getHazardExpiry(lastActivityAt: Date): Date {
  return new Date(lastActivityAt.getTime() + HAZARD_TTL_MS)
}
