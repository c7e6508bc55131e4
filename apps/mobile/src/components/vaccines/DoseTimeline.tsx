import { getDoseStatus } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Calendar from 'lucide-react-native/icons/calendar'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { VaccineDose } from '../../database/schema/vaccines'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import {
  describeAdministration,
  describeInvalidDose,
  describeRestart,
  getSeriesLabel,
} from '../../services/vaccines/vaccine-text'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/ListCard'
import { TimelineEntry } from './TimelineEntry'
import { STATUS_TONES } from './vaccine-appearance'

const INITIAL_DOSE_COUNT = 4
const DOSE_PAGE_SIZE = 24

export function DoseTimeline({
  schedule,
}: {
  schedule: VaccineSchedule<VaccineDose>
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate, formatShortDate } = useFormatter()
  const today = useToday()
  const [visibleCount, setVisibleCount] = useState(INITIAL_DOSE_COUNT)
  const { item, history, plannedDoses } = schedule

  return (
    <ListCard>
      {history.length > visibleCount && (
        <Button
          variant="text"
          size="small"
          label={t('vaccines.detail.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + DOSE_PAGE_SIZE)}
        />
      )}
      {history.length + plannedDoses.length > 0 && (
        <View className="py-1.5">
          {history.slice(-visibleCount).map(({ dose, evaluation }, index, entries) => {
            const invalidText = describeInvalidDose(t, schedule, evaluation)
            const status = t(invalidText ? 'vaccines.status.invalid' : 'vaccines.status.done')
            const number = evaluation.seriesDoseNumber
            return (
              <TimelineEntry
                key={dose.id}
                icon={invalidText ? TriangleAlert : Check}
                tone={invalidText ? 'warning' : 'success'}
                title={formatDate(dose.givenDate)}
                lines={[
                  number ? `${t('vaccines.dose.numbered', { number })} · ${status}` : status,
                  describeAdministration(t, dose),
                  describeRestart(t, evaluation),
                  dose.endsSeries && t('vaccines.dose.endsSeries'),
                ]}
                notice={invalidText}
                isFirst={index === 0}
                isLast={index === entries.length - 1 && plannedDoses.length === 0}
                onPress={() =>
                  navigation.navigate('DoseEdit', { itemId: item.id, doseId: dose.id })
                }
              />
            )
          })}
          {plannedDoses.map((dose, index) => {
            const status = getDoseStatus(dose.dueDate, today)
            return (
              <TimelineEntry
                key={dose.doseNumber}
                icon={Calendar}
                tone={STATUS_TONES[status]}
                title={formatDate(dose.dueDate)}
                lines={[
                  [getSeriesLabel(t, schedule, dose), t(`vaccines.status.${status}`)]
                    .filter(Boolean)
                    .join(' · '),
                ]}
                notice={
                  dose.notBeforeDate &&
                  t('vaccines.dose.notBefore', { date: formatShortDate(dose.notBeforeDate, today) })
                }
                isFirst={index === 0 && history.length === 0}
                isLast={index === plannedDoses.length - 1}
              />
            )
          })}
        </View>
      )}
      <Button
        variant="text"
        size="small"
        icon={Plus}
        label={t('vaccines.booklet.addEarlierDate')}
        onPress={() =>
          navigation.navigate('DoseForm', { petId: item.petId, itemId: item.id, isBackfill: true })
        }
      />
    </ListCard>
  )
}
