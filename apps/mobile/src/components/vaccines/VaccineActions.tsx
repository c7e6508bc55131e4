import { useNavigation } from '@react-navigation/native'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Flag from 'lucide-react-native/icons/flag'
import Pause from 'lucide-react-native/icons/pause'
import Repeat from 'lucide-react-native/icons/repeat'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { VaccineDose } from '../../database/schema/vaccines'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import { editDose, endSeries } from '../../services/vaccines/dose-records'
import { editVaccineItem } from '../../services/vaccines/vaccine-items'
import { getIntervalOverride, type VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { formatFrequency } from '../../services/vaccines/vaccine-text'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { DueDateRow } from './DueDateRow'

/** The owner's overrides of an active item. */
export function VaccineActions({
  schedule,
}: {
  schedule: VaccineSchedule<VaccineDose>
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const saveItem = useUndoableMutation(editVaccineItem)
  const saveDose = useUndoableMutation(editDose)
  const saveSeriesEnd = useUndoableMutation(endSeries)
  const { item, history, isSeriesComplete } = schedule
  const { id } = item
  const interval = getIntervalOverride(item)
  const endingDose = history.findLast(({ dose }) => dose.endsSeries)?.dose
  const message = t('vaccines.actions.updated')

  return (
    <ListCard>
      <DueDateRow schedule={schedule} />
      {schedule.plannedDoses[0]?.reason.kind === 'override' && (
        <ListRow
          icon={CalendarX}
          tone="neutral"
          title={t('vaccines.actions.resetDueDate')}
          subtitle={t('vaccines.actions.resetDueDateDetail')}
          onPress={() => saveItem({ id, dueDateOverride: null }, message)}
        />
      )}
      <ListRow
        icon={Repeat}
        tone="neutral"
        title={t(
          item.protocolKey ? 'vaccines.actions.changeInterval' : 'vaccines.actions.editCustom'
        )}
        subtitle={interval ? formatFrequency(t, interval) : undefined}
        onPress={() => navigation.navigate('VaccineForm', { petId: item.petId, itemId: id })}
      />
      {history.length > 0 && !isSeriesComplete && (
        <ListRow
          icon={Flag}
          tone="neutral"
          title={t('vaccines.actions.endSeries')}
          subtitle={t('vaccines.actions.endSeriesDetail')}
          onPress={() => saveSeriesEnd(id, message)}
        />
      )}
      {endingDose && isSeriesComplete && (
        <ListRow
          icon={RotateCcw}
          tone="neutral"
          title={t('vaccines.actions.reopenSeries')}
          onPress={() => saveDose({ id: endingDose.id, endsSeries: false }, message)}
        />
      )}
      <ListRow
        icon={Pause}
        tone="neutral"
        title={t('vaccines.actions.stop')}
        subtitle={t('vaccines.actions.stopDetail')}
        onPress={() => saveItem({ id, isStopped: true }, message)}
      />
    </ListCard>
  )
}
