import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/ui/Button'
import { FormScreen } from '../../components/ui/FormScreen'
import { Screen } from '../../components/ui/Screen'
import { DoseFields, VisitFields } from '../../components/vaccines/DoseFields'
import { FormLoader } from '../../components/vaccines/FormLoader'
import { MissingRecordState } from '../../components/vaccines/MissingRecordState'
import type { VaccineDose } from '../../database/schema/vaccines'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useToday } from '../../hooks/use-clock'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import { useItemScheduleQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import type { StackScreenProps } from '../../navigation/params'
import { createDoseFormSchema, toDoseInputs } from '../../services/vaccines/dose-form'
import { deleteDose, editDose } from '../../services/vaccines/dose-records'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getVaccineName } from '../../services/vaccines/vaccine-text'

interface DoseEditFormProps extends Pick<StackScreenProps<'DoseEdit'>, 'navigation'> {
  dose: VaccineDose
  /** Without `dose` in its history. */
  schedule: VaccineSchedule
}

function DoseEditForm({ navigation, dose, schedule }: DoseEditFormProps): ReactElement {
  const { t } = useTranslation()
  const saveDose = useUndoableMutation(editDose)
  const removeDose = useUndoableMutation(deleteDose)
  const [isDeleted, setIsDeleted] = useState(false)
  const form = useZodForm(
    createDoseFormSchema(t, [schedule], { birthDate: schedule.pet.birthDate, today: useToday() }),
    {
      givenDate: dose.givenDate,
      vet: dose.vet ?? '',
      itemIds: [dose.itemId],
      details: { [dose.itemId]: { batch: dose.batch ?? '', isBooster: dose.isBooster } },
    }
  )
  const canLeave = !form.formState.isDirty && isDeleted

  // Leaves once the reset has rendered; before that, the discard guard would ask about the edits.
  useEffect(() => {
    if (canLeave) navigation.goBack()
  }, [canLeave, navigation])

  async function handleDelete(): Promise<void> {
    if (isDeleted) return
    await removeDose(dose.id, t('vaccines.record.deleted'))
    form.reset()
    setIsDeleted(true)
  }

  return (
    <FormScreen
      title={getVaccineName(t, schedule.item)}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={isDeleted}
      onSubmit={values =>
        saveDose(
          { ...toDoseInputs(values, [schedule])[0], id: dose.id },
          t('vaccines.record.edited')
        )
      }
      onSaved={() => navigation.goBack()}
    >
      <VisitFields control={form.control} />
      <DoseFields control={form.control} schedule={schedule} endsSeries={dose.endsSeries} />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('vaccines.record.delete')}
        onPress={handleDelete}
      />
    </FormScreen>
  )
}

export function DoseEditScreen({ navigation, route }: StackScreenProps<'DoseEdit'>): ReactElement {
  const { t } = useTranslation()
  const { itemId, doseId } = route.params
  const query = useItemScheduleQuery(itemId)
  return (
    <FormLoader title={t('common.edit')} query={query}>
      {schedule => {
        const editedEntry = schedule?.history.find(({ dose }) => dose.id === doseId)
        return schedule && editedEntry ? (
          <DoseEditForm
            navigation={navigation}
            dose={editedEntry.dose}
            schedule={{
              ...schedule,
              history: schedule.history.filter(entry => entry !== editedEntry),
            }}
          />
        ) : (
          <Screen kind="modal" title={t('common.edit')}>
            <MissingRecordState />
          </Screen>
        )
      }}
    </FormLoader>
  )
}
