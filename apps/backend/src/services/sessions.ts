import { randomBytes } from 'node:crypto'
import { DAY_MS, type AuthSession } from '@patiyol/shared'
import { and, eq, gt } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import { runInTransaction } from '../database/connection'
import { bans, sessions, users } from '../database/schema'
import { ApiError, requireFound } from '../errors'
import type { DatabaseContext, ServiceContext, Viewer } from './context'
import { hashText } from './hashing'
import { getRetentionCutoff } from './retention-periods'

/** Creates the account on first use. The caller has verified `email`. */
export function createSession(
  { database, clock }: DatabaseContext,
  email: string
): Promise<AuthSession> {
  const now = getInstant(clock)
  return runInTransaction(database, async transaction => {
    // The upsert locks the user row, which orders this sign-in against a concurrent ban.
    const [user] = await transaction
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
    if (await transaction.$count(bans, eq(bans.emailHash, hashText(email)))) {
      throw new ApiError('account_banned', 'the account is banned')
    }
    const userId = requireFound(user, 'account').id
    const token = randomBytes(32).toString('base64url')
    await transaction
      .insert(sessions)
      .values({ userId, tokenHash: hashText(token), lastUsedAt: now })
    return { token, userId }
  })
}

export async function findViewer(
  { database, clock }: DatabaseContext,
  token: string
): Promise<Viewer | null> {
  const [session] = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, hashText(token)),
        gt(sessions.lastUsedAt, getRetentionCutoff(clock, 'idleSession'))
      )
    )
  if (!session) return null
  // Renewing once a day keeps reads from becoming writes.
  if (session.lastUsedAt < getInstant(clock, -DAY_MS)) {
    await database
      .update(sessions)
      .set({ lastUsedAt: getInstant(clock) })
      .where(eq(sessions.id, session.id))
  }
  return { userId: session.userId, sessionId: session.id }
}

/** The session's device, with its position, is deleted by cascade. */
export async function deleteSession(context: ServiceContext, viewer: Viewer): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, viewer.sessionId))
  context.eventPublisher.disconnectSession(viewer.sessionId)
}
