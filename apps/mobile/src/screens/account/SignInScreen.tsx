import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import { useEffect, useState, type ReactElement } from 'react'
import { CodeStep } from '../../components/account/CodeStep'
import { EmailStep } from '../../components/account/EmailStep'
import { NearbyAlertsStep } from '../../components/account/NearbyAlertsStep'
import { useIsSignedIn } from '../../hooks/account/use-session'
import { useSetting } from '../../hooks/settings/use-settings'
import { useServiceContext } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'
import { settleSignInPrompt } from '../../services/account/sign-in-prompt'

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const context = useServiceContext()
  const { dismissAll: dismissSheets } = useBottomSheetModal()
  const isSignedIn = useIsSignedIn()
  const isConsentPending = useSetting('nearbyAlerts') === 'undetermined'
  const [asksForConsent] = useState(isConsentPending)
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false })
  const isComplete = isSignedIn && !isConsentPending

  // Sheets render above every screen.
  useEffect(() => dismissSheets(), [dismissSheets])
  useEffect(
    () => navigation.addListener('beforeRemove', () => settleSignInPrompt(context)),
    [context, navigation]
  )
  useEffect(() => {
    if (isComplete) navigation.goBack()
  }, [isComplete, navigation])

  if (isSignedIn && asksForConsent) return <NearbyAlertsStep />
  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={address => setRequest({ email: address, isCodeSent: true })}
    />
  )
}
