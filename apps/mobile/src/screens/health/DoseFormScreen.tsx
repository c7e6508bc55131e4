import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '../../components/ui/FormScreen'
import { DoseChecklist } from '../../components/vaccines/DoseChecklist'
import { VisitFields } from '../../components/vaccines/DoseFields'
import { FormLoader } from '../../components/vaccines/FormLoader'
import { ScheduleFormLoader, type PetSchedules } from '../../components/vaccines/ScheduleFormLoader'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useToday } from '../../hooks/use-clock'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import { useLatestVetQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import type { StackScreenProps } from '../../navigation/params'
import { createDoseFormSchema, toDoseInputs } from '../../services/vaccines/dose-form'
import { recordDoses } from '../../services/vaccines/dose-records'

interface DoseFormProps extends PetSchedules, StackScreenProps<'DoseForm'> {
  title: string
  latestVet: string | null
}

function DoseForm({
  navigation,
  route,
  title,
  pet,
  schedules,
  latestVet,
}: DoseFormProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const saveDoses = useUndoableMutation(recordDoses)
  const { itemId, isBackfill } = route.params
  const candidates = [
    ...schedules.filter(({ item }) => item.id === itemId),
    ...schedules.filter(({ item, plannedDoses }) => item.id !== itemId && plannedDoses.length > 0),
  ]
  const form = useZodForm(
    createDoseFormSchema(t, candidates, { birthDate: pet.birthDate, today }),
    {
      givenDate: isBackfill ? null : today,
      vet: isBackfill ? '' : (latestVet ?? ''),
      itemIds: itemId ? [itemId] : [],
      details: Object.fromEntries(
        candidates.map(({ item, history }) => [
          item.id,
          // Only the earliest dose's flag applies, so a backfilled dose inherits the earlier answer.
          { batch: '', isBooster: history.some(({ dose }) => dose.isBooster) },
        ])
      ),
    }
  )

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={values =>
        saveDoses(
          toDoseInputs(values, candidates),
          t('vaccines.record.saved', { count: values.itemIds.length })
        )
      }
      onSaved={() => navigation.goBack()}
    >
      <VisitFields control={form.control} />
      <DoseChecklist
        control={form.control}
        label={t('vaccines.record.doses', { name: pet.name })}
        schedules={candidates}
        preselectedItemId={itemId}
      />
    </FormScreen>
  )
}

export function DoseFormScreen(props: StackScreenProps<'DoseForm'>): ReactElement {
  const { t } = useTranslation()
  const { petId, itemId, isBackfill } = props.route.params
  const vetQuery = useLatestVetQuery(petId)
  const itemTitle = t(isBackfill ? 'vaccines.booklet.addEarlierDate' : 'vaccines.record.title')
  const title = itemId ? itemTitle : t('vaccines.add.visit')
  return (
    <FormLoader title={title} query={vetQuery}>
      {latestVet => (
        <ScheduleFormLoader title={title} petId={petId}>
          {data => <DoseForm {...props} {...data} title={title} latestVet={latestVet} />}
        </ScheduleFormLoader>
      )}
    </FormLoader>
  )
}
