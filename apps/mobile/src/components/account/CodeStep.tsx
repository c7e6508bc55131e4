import { MINUTE_MS, SIGN_IN_CODE_TTL_MS, signInCodeSchema } from '@patiyol/shared'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { requestSignInCode } from '../../api/account'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useErrorHandler } from '../../hooks/use-error-handler'
import { useLanguage } from '../../hooks/use-formatter'
import { signIn } from '../../services/account/account'
import { showToast } from '../../store/overlay-store'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'
import { Screen } from '../ui/Screen'
import { TextField } from '../ui/TextField'

interface CodeStepProps {
  email: string
  onChangeEmail: () => void
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation()
  const language = useLanguage()
  const handleError = useErrorHandler()
  const [text, setText] = useState('')
  const [isIncomplete, setIsIncomplete] = useState(false)
  const guestOptions = { requiresSignIn: false, invalidatedKeys: [] }
  const verifyMutation = useServerMutation(
    (_api, code: string, context) => signIn(context, { email, code }),
    guestOptions
  )
  const resendMutation = useServerMutation(requestSignInCode, {
    ...guestOptions,
    showsErrorToast: true,
  })

  /** Returns whether `input` has the form of a code. */
  function submitCode(input: string): boolean {
    const code = signInCodeSchema.safeParse(input).data
    if (code && !verifyMutation.isPending) verifyMutation.mutateAsync(code).catch(handleError)
    return code !== undefined
  }

  function handleTextChange(input: string): void {
    setText(input)
    setIsIncomplete(false)
    submitCode(input)
  }

  async function resendCode(): Promise<void> {
    await resendMutation.mutateAsync({ email, language })
    verifyMutation.reset()
    handleTextChange('')
    showToast({ message: t('account.signIn.resent') })
  }

  return (
    <Screen
      kind="modal"
      title={t('account.signIn.codeTitle')}
      footer={
        <Button
          label={t(verifyMutation.isPending ? 'account.signIn.verifying' : 'account.signIn.title')}
          isDisabled={verifyMutation.isPending}
          onPress={() => setIsIncomplete(!submitCode(text))}
        />
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={MailCheck} size={56} />
        <View className="flex-1">
          <AppText>{t('account.signIn.codeSent')}</AppText>
          <AppText variant="smallStrong">{email}</AppText>
        </View>
      </View>
      <TextField
        className="mt-2"
        label={t('account.signIn.code')}
        hint={t('account.signIn.codeHint', { minutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS })}
        error={
          isIncomplete
            ? t('account.signIn.codeIncomplete')
            : (verifyMutation.errorMessage ?? undefined)
        }
        value={text}
        onChangeText={handleTextChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          size="small"
          variant="neutral"
          label={t('account.signIn.resend')}
          onPress={resendCode}
        />
        <Button
          className="grow"
          size="small"
          variant="neutral"
          label={t('account.signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </Screen>
  )
}
