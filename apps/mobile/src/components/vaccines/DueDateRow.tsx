import { addDays, getLaterDate, type CalendarDate } from '@patiyol/shared'
import CalendarCog from 'lucide-react-native/icons/calendar-cog'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '../../hooks/use-clock'
import { useErrorHandler } from '../../hooks/use-error-handler'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import { editVaccineItem } from '../../services/vaccines/vaccine-items'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { DateTimeDialog } from '../ui/DateTimeDialog'
import { ListRow } from '../ui/ListRow'

export function DueDateRow({ schedule }: { schedule: VaccineSchedule }): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const saveItem = useUndoableMutation(editVaccineItem)
  const handleError = useErrorHandler()
  const [isOpen, setIsOpen] = useState(false)
  const { pet, item, history, plannedDoses } = schedule
  const lastDate = history.at(-1)?.dose.givenDate
  const minimumDate = lastDate ? addDays(lastDate, 1) : (pet.birthDate ?? undefined)
  const dueDate = plannedDoses[0]?.dueDate
  const title = t(dueDate ? 'vaccines.actions.changeDueDate' : 'vaccines.actions.planDose')

  function saveDueDate(dueDateOverride: CalendarDate): void {
    if (dueDateOverride === dueDate) return
    saveItem({ id: item.id, dueDateOverride }, t('vaccines.actions.updated')).catch(handleError)
  }

  return (
    <>
      <ListRow icon={CalendarCog} tone="neutral" title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimeDialog
          title={title}
          mode="date"
          value={dueDate ?? getLaterDate(today, minimumDate ?? today)}
          minimumDate={minimumDate}
          onConfirm={saveDueDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
