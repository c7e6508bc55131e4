import { requestCodeSchema } from '@patiyol/shared'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { requestSignInCode } from '../../api/account'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useLanguage } from '../../hooks/use-formatter'
import { usePressHandler } from '../../hooks/use-press-handler'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { FormTextField } from '../ui/FormFields'
import { IconTile } from '../ui/IconTile'
import { Screen } from '../ui/Screen'
import { LegalLinks } from './LegalLinks'

interface EmailStepProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit } = useZodForm(requestCodeSchema, {
    email: initialEmail,
    language: useLanguage(),
  })
  const { mutateAsync, errorMessage } = useServerMutation(requestSignInCode, {
    requiresSignIn: false,
    invalidatedKeys: [],
  })
  // The button and the keyboard share one lock: a second request would replace the first code.
  const { handlePress: sendCode, isPending } = usePressHandler(
    handleSubmit(async values => {
      await mutateAsync(values)
      onCodeSent(values.email)
    })
  )

  return (
    <Screen
      kind="modal"
      title={t('account.signIn.title')}
      footer={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          <Button
            label={t(isPending ? 'account.signIn.sending' : 'account.signIn.sendCode')}
            isDisabled={isPending}
            onPress={sendCode}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={HeartHandshake} size={56} />
        <AppText className="flex-1">{t('account.signIn.intro')}</AppText>
      </View>
      <FormTextField
        control={control}
        name="email"
        className="mt-2"
        label={t('account.signIn.email')}
        hint={t('account.signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <View className="mt-auto pt-4">
        <AppText variant="small" color="on-surface-variant">
          {t('account.legal.consent')}
        </AppText>
        <LegalLinks />
      </View>
    </Screen>
  )
}
