import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { getSession, isSignedIn } from '../../services/account/session'
import { waitForSignInPrompt } from '../../services/account/sign-in-prompt'
import { useSetting } from '../settings/use-settings'
import { useServiceContext } from '../use-service-context'

export function useIsSignedIn(): boolean {
  return useSetting('userId') !== null
}

export function useAccountEmail(): string | null {
  const context = useServiceContext()
  const query = useQuery({
    queryKey: ['account-email', useSetting('userId')],
    queryFn: async () => (await getSession(context))?.email ?? null,
  })
  return query.data ?? null
}

/** For a guest, the function opens sign-in above the current screen. It resolves to whether a session exists. */
export function useRequireSignIn(): () => Promise<boolean> {
  const context = useServiceContext()
  const navigation = useNavigation()
  return async () => {
    if (isSignedIn(context)) return true
    navigation.navigate('SignIn')
    return waitForSignInPrompt(context)
  }
}
