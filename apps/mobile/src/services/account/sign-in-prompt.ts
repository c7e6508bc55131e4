import { memoizeByContext, type ServiceContext } from '../context'
import { isSignedIn } from './session'

const getPendingResolvers = memoizeByContext((): ((isSignedIn: boolean) => void)[] => [])

/** Resolves when the sign-in screen closes, to whether the user signed in. */
export function waitForSignInPrompt(context: ServiceContext): Promise<boolean> {
  return new Promise(resolve => getPendingResolvers(context).push(resolve))
}

export function settleSignInPrompt(context: ServiceContext): void {
  for (const resolve of getPendingResolvers(context).splice(0)) resolve(isSignedIn(context))
}
