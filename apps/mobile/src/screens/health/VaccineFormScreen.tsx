import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormChoiceField, FormDateTimeField, FormTextField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { IntervalFields } from '../../components/vaccines/IntervalFields'
import { ScheduleFormLoader } from '../../components/vaccines/ScheduleFormLoader'
import type { Pet } from '../../database/schema/pets'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useToday } from '../../hooks/use-clock'
import { useLocalMutation } from '../../hooks/use-local-data'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import type { StackScreenProps } from '../../navigation/params'
import {
  createVaccineFormSchema,
  PROGRESS_OPTIONS,
  toCustomVaccineInput,
  toItemChanges,
  toVaccineFormValues,
  type VaccineFormValues,
} from '../../services/vaccines/vaccine-form'
import { addCustomVaccine, editVaccineItem } from '../../services/vaccines/vaccine-items'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getVaccineName } from '../../services/vaccines/vaccine-text'
import { showToast } from '../../store/overlay-store'

interface VaccineFormProps {
  pet: Pet
  /** Undefined for a new custom vaccine. */
  schedule?: VaccineSchedule
  onSaved: () => void
}

function VaccineForm({ pet, schedule, onSaved }: VaccineFormProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const addMutation = useLocalMutation(addCustomVaccine)
  const saveItem = useUndoableMutation(editVaccineItem)
  const form = useZodForm(
    createVaccineFormSchema(t, { birthDate: pet.birthDate, today }),
    toVaccineFormValues(t, schedule, today)
  )
  const { control } = form
  const isGiven = useWatch({ control, name: 'progress' }) === 'given'

  async function saveVaccine(values: VaccineFormValues): Promise<void> {
    if (schedule) return saveItem(toItemChanges(values, schedule), t('vaccines.actions.updated'))
    await addMutation.mutateAsync(toCustomVaccineInput(values, pet.id))
    showToast({ message: t('vaccines.form.added') })
  }

  return (
    <FormScreen
      title={schedule ? getVaccineName(t, schedule.item) : t('vaccines.form.newTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveVaccine}
      onSaved={onSaved}
    >
      {!schedule?.item.protocolKey && (
        <FormTextField control={control} name="name" label={t('vaccines.form.name')} />
      )}
      {!schedule && (
        <>
          <FormChoiceField
            control={control}
            name="progress"
            label={t('vaccines.form.progress')}
            options={PROGRESS_OPTIONS.map(value => ({
              value,
              label: t(`vaccines.form.progressOptions.${value}`),
            }))}
          />
          <FormDateTimeField
            control={control}
            name="date"
            label={t(isGiven ? 'vaccines.record.givenDate' : 'vaccines.form.dueDate')}
          />
        </>
      )}
      <IntervalFields control={control} protocolItem={schedule?.protocolItem ?? null} />
    </FormScreen>
  )
}

export function VaccineFormScreen({
  navigation,
  route,
}: StackScreenProps<'VaccineForm'>): ReactElement {
  const { t } = useTranslation()
  const { petId, itemId } = route.params
  return (
    <ScheduleFormLoader title={t(itemId ? 'common.edit' : 'vaccines.form.newTitle')} petId={petId}>
      {({ pet, schedules }) => (
        <VaccineForm
          pet={pet}
          schedule={schedules.find(({ item }) => item.id === itemId)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </ScheduleFormLoader>
  )
}
