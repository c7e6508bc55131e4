import { randomBytes, randomInt } from 'node:crypto'
import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  type Language,
} from '@patiyol/shared'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import { signInCodes } from '../database/schema'
import { ApiError, getErrorCode } from '../errors'
import type { DatabaseContext, ServiceContext } from './context'
import { hashSignInCode, hashText } from './hashing'
import { consumeRateLimit } from './rate-limits'

interface CodeRequest {
  email: string
  language: Language
  purpose: 'signIn' | 'deleteAccount'
  clientKey: string
}

interface CodeAttempt {
  email: string
  code: string
  clientKey: string
}

const TTL_MINUTES = SIGN_IN_CODE_TTL_MS / MINUTE_MS
const MAIL_TEXTS = {
  tr: {
    signIn: 'Patiyol giriş kodun',
    deleteAccount: 'Patiyol hesabını silmek için kodun',
    footer: `Kod ${TTL_MINUTES} dakika geçerli. Kimseyle paylaşma. Bu kodu sen istemediysen bir şey yapmana gerek yok.`,
  },
  en: {
    signIn: 'Your Patiyol sign-in code',
    deleteAccount: 'Your code to delete your Patiyol account',
    footer: `The code works for ${TTL_MINUTES} minutes. Don't share it. If you didn't ask for it, you can ignore this email.`,
  },
}

export async function sendCode(context: ServiceContext, request: CodeRequest): Promise<void> {
  const { database, clock, mailSender, logger } = context
  const { email, language, purpose, clientKey } = request
  await consumeRateLimit(database, 'codeRequestsPerClient', clientKey)
  const refundRequest = await consumeRateLimit(database, 'codeRequestsPerEmail', email)

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  const salt = randomBytes(16).toString('base64url')
  const values = {
    codeHash: await hashSignInCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: getInstant(clock, SIGN_IN_CODE_TTL_MS),
  }
  await database
    .insert(signInCodes)
    .values({ emailHash: hashText(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values })

  const { [purpose]: subject, footer } = MAIL_TEXTS[language]
  try {
    await mailSender.send({ to: email, subject, text: `${subject}: ${code}\n\n${footer}\n` })
  } catch (error) {
    // SMTP error messages quote the recipient, so only the error code is logged.
    logger.error({ errorCode: getErrorCode(error) }, 'mail delivery failed')
    // Retries during an outage must not lock the address out once mail works again.
    await refundRequest()
    throw new ApiError('mail_unavailable', 'the mail server did not accept the message')
  }
}

/** Resolves only for the one caller that presents the valid code first. */
export async function redeemCode(
  { database, clock }: DatabaseContext,
  { email, code, clientKey }: CodeAttempt
): Promise<void> {
  await consumeRateLimit(database, 'codeAttemptsPerClient', clientKey)
  const hasEmail = eq(signInCodes.emailHash, hashText(email))
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, getInstant(clock))
      )
    )
    .returning()
  if (!storedCode) throw new ApiError('code_expired', 'email has no usable code')

  const codeHash = await hashSignInCode(code, storedCode.salt)
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(hasEmail, eq(signInCodes.codeHash, codeHash)))
  if (!rowCount) throw new ApiError('code_invalid', 'code does not match')
}
