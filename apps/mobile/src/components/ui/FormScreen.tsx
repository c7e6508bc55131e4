import type { ReactElement, ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDiscardGuard } from '../../hooks/forms/use-discard-guard'
import { usePlatform } from '../../hooks/use-service-context'
import { Banner } from './Banner'
import { Button } from './Button'
import { Screen } from './Screen'

interface FormScreenProps<Input extends FieldValues, Output, Result> {
  title: string
  form: UseFormReturn<Input, unknown, Output>
  submitLabel: string
  /** A rejection keeps the screen and its input. */
  onSubmit: (values: Output) => Promise<Result>
  /** Must leave the screen. */
  onSaved: (result: Result) => void
  /** Shown above the submit button, such as a refusal from the server. */
  errorMessage?: string | null
  isSubmitDisabled?: boolean
  children: ReactNode
}

export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  form,
  submitLabel,
  onSubmit,
  onSaved,
  errorMessage,
  isSubmitDisabled,
  children,
}: FormScreenProps<Input, Output, Result>): ReactElement {
  const { t } = useTranslation()
  const { haptics } = usePlatform()
  const { isDirty, errors, isSubmitSuccessful, submitCount } = useFormState({
    control: form.control,
  })
  const releaseDiscardGuard = useDiscardGuard(isDirty)
  const footerMessage =
    Object.keys(errors).length > 0 ? t('common.validation.summary') : errorMessage

  async function submitForm(): Promise<void> {
    // The button stays visible during the closing transition.
    if (isSubmitSuccessful) return
    await form.handleSubmit(async values => {
      const result = await onSubmit(values)
      haptics.playHaptic('success')
      releaseDiscardGuard()
      onSaved(result)
    })()
  }

  return (
    <Screen
      title={title}
      kind="modal"
      submitCount={submitCount}
      footer={
        <>
          {footerMessage ? <Banner tone="error" message={footerMessage} /> : null}
          <Button label={submitLabel} isDisabled={isSubmitDisabled} onPress={submitForm} />
        </>
      }
    >
      <View className="gap-4">{children}</View>
    </Screen>
  )
}
