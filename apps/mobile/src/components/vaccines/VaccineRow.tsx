import { getDoseStatus, type PlannedDose } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getItemLabel, getSeriesLabel, getVaccineName } from '../../services/vaccines/vaccine-text'
import { ListRow } from '../ui/ListRow'
import { DueBadge } from './DueBadge'
import { getVaccineIcon, STATUS_TONES } from './vaccine-appearance'

function SeriesProgress({ plannedDoses }: { plannedDoses: PlannedDose[] }): ReactElement {
  const givenCount = (plannedDoses[0]?.seriesDoseNumber ?? 1) - 1
  return (
    <View aria-hidden className="mt-1 flex-row flex-wrap gap-1">
      {Array.from({ length: plannedDoses.at(-1)?.seriesDoseNumber ?? 0 }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1 w-5 rounded-full', index < givenCount ? 'bg-success' : 'bg-divider')}
        />
      ))}
    </View>
  )
}

interface VaccineRowProps {
  schedule: VaccineSchedule
  hasProgress?: boolean
}

/** An item with its next dose. Renders nothing when no dose is planned. */
export function VaccineRow({ schedule, hasProgress = true }: VaccineRowProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatShortDate } = useFormatter()
  const today = useToday()
  const { item, plannedDoses } = schedule
  const [nextDose] = plannedDoses
  if (!nextDose) return null

  const status = getDoseStatus(nextDose.dueDate, today)
  const seriesLabel = getSeriesLabel(t, schedule, nextDose)
  const label = seriesLabel ?? getItemLabel(t, schedule)
  const dateText = formatShortDate(nextDose.dueDate, today).replaceAll(' ', '\u00A0')
  return (
    <ListRow
      icon={getVaccineIcon(item.protocolKey)}
      tone={STATUS_TONES[status]}
      title={getVaccineName(t, item)}
      subtitle={status === 'scheduled' ? label : `${label} · ${dateText}`}
      trailing={<DueBadge dueDate={nextDose.dueDate} />}
      onPress={() => navigation.navigate('VaccineDetail', { itemId: item.id })}
    >
      {hasProgress && seriesLabel ? <SeriesProgress plannedDoses={plannedDoses} /> : null}
    </ListRow>
  )
}
