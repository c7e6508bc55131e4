import { DAY_MS, HOUR_MS, MAX_TAG_SCANS_PER_HOUR, MINUTE_MS, SECOND_MS } from '@patiyol/shared'
import { getTableName } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { QueryExecutor } from '../database/connection'
import { rateLimits } from '../database/schema'
import { ApiError } from '../errors'
import { hashText } from './hashing'

// Limits per client are generous because mobile carriers put many phones behind one address.
export const RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMs: HOUR_MS },
  codeRequestsPerClient: { maxCount: 200, windowMs: HOUR_MS },
  codeAttemptsPerClient: { maxCount: 400, windowMs: HOUR_MS },
  dealCopiesPerClient: { maxCount: 60, windowMs: HOUR_MS },
  scansPerTag: { maxCount: MAX_TAG_SCANS_PER_HOUR, windowMs: HOUR_MS },
  writes: { maxCount: 120, windowMs: MINUTE_MS },
  points: { maxCount: 30, windowMs: DAY_MS },
  poisonReports: { maxCount: 10, windowMs: DAY_MS },
  resolveVotes: { maxCount: 30, windowMs: DAY_MS },
  strays: { maxCount: 30, windowMs: DAY_MS },
  caregiverClaims: { maxCount: 10, windowMs: DAY_MS },
  lostAlerts: { maxCount: 3, windowMs: DAY_MS },
  tags: { maxCount: 30, windowMs: DAY_MS },
  uploads: { maxCount: 100, windowMs: DAY_MS },
  reports: { maxCount: 30, windowMs: DAY_MS },
  blocks: { maxCount: 30, windowMs: DAY_MS },
}

/**
 * Returns a function that refunds the request. Given a transaction, the count rolls back with it,
 * so a refused write uses no quota.
 */
export async function consumeRateLimit(
  executor: QueryExecutor,
  name: keyof typeof RATE_LIMITS,
  subject: string
): Promise<() => Promise<unknown>> {
  const { maxCount, windowMs } = RATE_LIMITS[name]
  const windowS = windowMs / SECOND_MS
  const limiter = new RateLimiterPostgres({
    storeClient: executor.$client,
    storeType: 'client',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowS,
  })
  const key = hashText(subject)
  try {
    await limiter.consume(key)
    return () => limiter.reward(key)
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection
    throw new ApiError(
      windowMs === DAY_MS ? 'quota_exceeded' : 'rate_limited',
      `${name} is limited to ${maxCount} per ${windowS} s`,
      Math.ceil(rejection.msBeforeNext / SECOND_MS)
    )
  }
}
