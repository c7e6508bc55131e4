import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/ui/AppText'
import { FormScreen } from '../../components/ui/FormScreen'
import { BookletEntryCard } from '../../components/vaccines/BookletEntryCard'
import { ScheduleFormLoader } from '../../components/vaccines/ScheduleFormLoader'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useToday } from '../../hooks/use-clock'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import type { StackScreenProps } from '../../navigation/params'
import {
  createBookletFormSchema,
  EMPTY_BOOKLET_ENTRY,
  getBookletSchedules,
  toBookletDoses,
  type BookletFormValues,
} from '../../services/vaccines/booklet-form'
import { recordDoses } from '../../services/vaccines/dose-records'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'

function BookletForm({
  schedules,
  onSaved,
}: {
  schedules: VaccineSchedule[]
  onSaved: () => void
}): ReactElement {
  const { t } = useTranslation()
  const saveDoses = useUndoableMutation(recordDoses)
  const form = useZodForm(createBookletFormSchema(t, schedules, useToday()), {
    entries: schedules.map(() => EMPTY_BOOKLET_ENTRY),
  })

  async function saveBooklet(values: BookletFormValues): Promise<void> {
    const doses = toBookletDoses(values, schedules)
    if (doses.length > 0) await saveDoses(doses, t('vaccines.booklet.saved'))
  }

  return (
    <FormScreen
      title={t('vaccines.booklet.title')}
      form={form}
      submitLabel={t('vaccines.booklet.save')}
      onSubmit={saveBooklet}
      onSaved={onSaved}
    >
      <AppText color="on-surface-variant">{t('vaccines.booklet.introduction')}</AppText>
      {schedules.map((schedule, index) => (
        <BookletEntryCard
          key={schedule.item.id}
          control={form.control}
          index={index}
          schedule={schedule}
        />
      ))}
    </FormScreen>
  )
}

export function BookletFormScreen({
  navigation,
  route,
}: StackScreenProps<'BookletForm'>): ReactElement {
  const { t } = useTranslation()
  return (
    <ScheduleFormLoader title={t('vaccines.booklet.title')} petId={route.params.petId}>
      {({ schedules }) => (
        <BookletForm
          schedules={getBookletSchedules(schedules)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </ScheduleFormLoader>
  )
}
