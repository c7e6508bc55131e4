import { requestSignInCode } from '@patiyol/mobile/src/api/account'
import { signIn } from '@patiyol/mobile/src/services/account/account'
import { getApiClient } from '@patiyol/mobile/src/services/account/session'
import type { ServiceContext } from '@patiyol/mobile/src/services/context'

/** Signs the app in with the code that `backend` has mailed. */
export async function signInWithMailedCode(
  context: ServiceContext,
  backend: { getSignInCode(email: string): string },
  email: string
): Promise<void> {
  await requestSignInCode(getApiClient(context), { email })
  await signIn(context, { email, code: backend.getSignInCode(email) })
}
