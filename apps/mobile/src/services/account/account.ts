import { requestAccountDeletion, revokeToken, verifySignInCode } from '../../api/account'
import { hasErrorCode } from '../../api/api-error'
import { createSerialQueue } from '../../database/serial-queue'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordUnexpectedError } from '../server/request-errors'
import { updateSettings } from '../settings/settings'
import {
  endSession,
  getApiClient,
  isSignedIn,
  readStoredSession,
  writeStoredSession,
} from './session'

const getSessionQueue = memoizeByContext(createSerialQueue)

/**
 * Revokes the token that a sign-out or an earlier install left, which also removes its device and
 * position from the server. Never rejects: after a failure the token stays for the next attempt.
 */
export function revokeStaleToken(context: ServiceContext): Promise<void> {
  return getSessionQueue(context)(async () => {
    const session = isSignedIn(context) ? null : await readStoredSession(context)
    if (!session) return
    await revokeToken(getApiClient(context), session.token).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) throw error
    })
    await writeStoredSession(context, null)
  }).catch((error: unknown) => recordUnexpectedError(context, error))
}

export async function signIn(
  context: ServiceContext,
  input: { email: string; code: string }
): Promise<void> {
  const session = await verifySignInCode(getApiClient(context), input)
  await revokeStaleToken(context)
  await getSessionQueue(context)(async () => {
    await writeStoredSession(context, { ...session, email: input.email })
    await updateSettings(context, { userId: session.userId })
  })
}

/** Works offline: the account sync revokes the token at the next connection. */
export async function signOut(context: ServiceContext): Promise<void> {
  await endSession(context)
  // Consent to share a position does not pass to the next account.
  await updateSettings(context, { nearbyAlerts: 'undetermined' })
}

export async function deleteAccount(context: ServiceContext): Promise<void> {
  await requestAccountDeletion(getApiClient(context))
  await signOut(context)
}
