import { useNavigation } from '@react-navigation/native'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Pet } from '../../../database/schema/pets'
import { REMINDER_TYPES, type ReminderType } from '../../../database/schema/reminders'
import { useZodForm } from '../../../hooks/forms/use-zod-form'
import { useNotificationPermission } from '../../../hooks/notifications/use-notification-permission'
import { useToday } from '../../../hooks/use-clock'
import { useErrorHandler } from '../../../hooks/use-error-handler'
import { useLocalMutation } from '../../../hooks/use-local-data'
import { usePlatform } from '../../../hooks/use-service-context'
import type { Reminder } from '../../../services/reminders/load-reminders'
import {
  createReminderFormSchema,
  getDefaultFormValues,
  toReminderFormValues,
  toReminderInput,
} from '../../../services/reminders/reminder-form'
import { saveReminder } from '../../../services/reminders/save-reminder'
import { showToast } from '../../../store/overlay-store'
import { Banner } from '../../ui/Banner'
import { ChoiceChips } from '../../ui/ChoiceChips'
import { Field } from '../../ui/Field'
import { FormTextField } from '../../ui/FormFields'
import { FormScreen } from '../../ui/FormScreen'
import { ScheduleFields } from './ScheduleFields'
import { SupplyFields } from './SupplyFields'

const TYPE_DEPENDENT_FIELDS = ['title', 'repeat', 'everyNDays', 'everyNMonths'] as const

interface ReminderFormProps {
  pet: Pet
  reminder: Reminder | null
}

export function ReminderForm({ pet, reminder }: ReminderFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { clock } = usePlatform()
  const handleError = useErrorHandler()
  const { permission, requestPermission } = useNotificationPermission()
  const saveMutation = useLocalMutation(saveReminder)
  const [initialValues] = useState(() =>
    reminder ? toReminderFormValues(reminder) : getDefaultFormValues('med', today, t)
  )
  const form = useZodForm(createReminderFormSchema(t, reminder, clock), initialValues)
  const { control } = form
  const type = useWatch({ control, name: 'type' })
  const isMedicine = type === 'med'

  function changeType(nextType: ReminderType): void {
    form.setValue('type', nextType, { shouldDirty: reminder !== null })
    if (reminder) return
    const previousDefaults = getDefaultFormValues(type, today, t)
    const nextDefaults = getDefaultFormValues(nextType, today, t)
    for (const name of TYPE_DEPENDENT_FIELDS) {
      if (form.getValues(name) === previousDefaults[name]) form.setValue(name, nextDefaults[name])
    }
  }

  function handleSaved(): void {
    navigation.goBack()
    showToast({ message: t('reminders.form.saved') })
    if (permission === 'undetermined') requestPermission().catch(handleError)
  }

  return (
    <FormScreen
      title={t(reminder ? 'reminders.form.editTitle' : 'reminders.form.newTitle')}
      form={form}
      submitLabel={t('reminders.form.save')}
      onSubmit={values =>
        saveMutation.mutateAsync({
          ...toReminderInput(values, initialValues),
          id: reminder?.id,
          petId: pet.id,
        })
      }
      onSaved={handleSaved}
    >
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('reminders.notification.disabled')}
          detail={t('reminders.notification.enable')}
          onPress={requestPermission}
        />
      )}
      <Field label={t('reminders.form.forPet', { petName: pet.name })}>
        <ChoiceChips
          label={t('reminders.form.type')}
          options={REMINDER_TYPES.map(value => ({
            value,
            label: t(`reminders.types.${value}`),
          }))}
          value={type}
          onChange={changeType}
        />
      </Field>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="title"
          label={t('reminders.form.title')}
          autoCorrect={false}
          className="flex-[5]"
        />
        {isMedicine && (
          <FormTextField
            control={control}
            name="amount"
            label={t('reminders.form.amount')}
            placeholder={t('reminders.form.amountPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
            className="flex-[3]"
          />
        )}
      </View>
      <ScheduleFields control={control} reminder={reminder} />
      {isMedicine && <SupplyFields control={control} />}
      <FormTextField
        control={control}
        name="instructions"
        label={t(isMedicine ? 'reminders.form.instructions' : 'reminders.form.notes')}
        placeholder={isMedicine ? t('reminders.form.instructionsPlaceholder') : undefined}
        multiline
      />
    </FormScreen>
  )
}
