import { getDealDate, MIN_DEAL_ANSWER_COUNT, type Deal, type DealFeedback } from '@patiyol/shared'
import {
  and,
  count,
  eq,
  getTableColumns,
  gte,
  isNull,
  lte,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm'
import { getInstant, type Clock } from '../../adapters/clock'
import type { QueryExecutor } from '../../database/connection'
import { dealAnswers, deals } from '../../database/schema'
import { ApiError, requireFound } from '../../errors'
import type { DatabaseContext, Viewer } from '../context'
import { consumeRateLimit } from '../rate-limits'

export type DealRow = typeof deals.$inferSelect

export interface DealWithCounts extends DealRow {
  answerCount: number
  workedCount: number
  lastWorkedAt: Date | null
}

export function selectDeals(executor: QueryExecutor, condition?: SQL): Promise<DealWithCounts[]> {
  const workedFilter = sql`filter (where ${dealAnswers.worked})`
  return executor
    .select({
      ...getTableColumns(deals),
      answerCount: count(dealAnswers.userId),
      workedCount: sql`count(*) ${workedFilter}`.mapWith(Number),
      lastWorkedAt: sql`max(${dealAnswers.createdAt}) ${workedFilter}`.mapWith(
        dealAnswers.createdAt
      ),
    })
    .from(deals)
    .leftJoin(dealAnswers, eq(dealAnswers.dealId, deals.id))
    .where(condition)
    .groupBy(deals.id)
    .orderBy(deals.expiresAt, deals.partner, deals.code)
}

// The copy count stays private: it would change the list, and so its ETag, on every copy.
function toDeal({ isPaused, copyCount, workedCount, lastWorkedAt, ...deal }: DealWithCounts): Deal {
  return {
    ...deal,
    lastWorkedAt: lastWorkedAt?.toISOString() ?? null,
    successRate: deal.answerCount >= MIN_DEAL_ANSWER_COUNT ? workedCount / deal.answerCount : null,
  }
}

function isPublished(clock: Clock): SQL | undefined {
  const dealDate = getDealDate(clock.getTimestampMs())
  return and(
    not(deals.isPaused),
    gte(deals.expiresAt, dealDate),
    or(isNull(deals.startsAt), lte(deals.startsAt, dealDate))
  )
}

export async function listDeals({ database, clock }: DatabaseContext): Promise<Deal[]> {
  return (await selectDeals(database, isPublished(clock))).map(toDeal)
}

async function getDeal({ database, clock }: DatabaseContext, id: string): Promise<Deal> {
  const [row] = await selectDeals(database, and(eq(deals.id, id), isPublished(clock)))
  return toDeal(requireFound(row, `deal ${id}`))
}

export async function recordDealCopy(
  { database }: DatabaseContext,
  id: string,
  clientKey: string
): Promise<void> {
  await consumeRateLimit(database, 'dealCopiesPerClient', clientKey)
  const [row] = await database
    .update(deals)
    .set({ copyCount: sql`${deals.copyCount} + 1` })
    .where(eq(deals.id, id))
    .returning({ id: deals.id })
  requireFound(row, `deal ${id}`)
}

export function listDealFeedback(
  { database }: DatabaseContext,
  viewer: Viewer
): Promise<DealFeedback[]> {
  return database
    .select({ dealId: dealAnswers.dealId, worked: dealAnswers.worked })
    .from(dealAnswers)
    .where(eq(dealAnswers.userId, viewer.userId))
}

export async function recordDealFeedback(
  context: DatabaseContext,
  { userId }: Viewer,
  { dealId, worked }: DealFeedback
): Promise<Deal> {
  await getDeal(context, dealId)
  // The no-op update makes the statement return the first answer.
  const [answer] = await context.database
    .insert(dealAnswers)
    .values({ dealId, userId, worked, createdAt: getInstant(context.clock) })
    .onConflictDoUpdate({ target: [dealAnswers.dealId, dealAnswers.userId], set: { userId } })
    .returning()
  if (answer?.worked !== worked) {
    throw new ApiError('already_answered', `the account already answered for deal ${dealId}`)
  }
  return getDeal(context, dealId)
}
