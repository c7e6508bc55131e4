import { HAZARD_TTL_MS, type HazardVote } from '@patiyol/shared'
import { eq } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { hazardVotes } from '../database/schema'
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

export function getHazardExpiry(lastActivityAt: Date): Date {
  return new Date(lastActivityAt.getTime() + HAZARD_TTL_MS)
}
