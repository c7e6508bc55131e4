import { getDaysBetween } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Check from 'lucide-react-native/icons/check'
import Pause from 'lucide-react-native/icons/pause'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { getBookletSchedules } from '../../services/vaccines/booklet-form'
import { needsAttention, type VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getItemLabel, getVaccineName } from '../../services/vaccines/vaccine-text'
import type { Tone } from '../../theme/colors'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { StatusBadge } from '../ui/StatusBadge'
import { NoVaccinesState } from './NoVaccinesState'
import { getVaccineIcon } from './vaccine-appearance'
import { VaccineRow } from './VaccineRow'

/** A repeating item's last dose stays under Done this long; History keeps it afterwards. */
const RECENT_DOSE_DAYS = 7

interface LastDoseBadge {
  status: 'done' | 'invalid' | 'stopped'
  tone: Tone
  icon: LucideIcon
}

function getLastDoseBadge({ history, inactiveReason }: VaccineSchedule): LastDoseBadge | null {
  if (inactiveReason === 'stopped') return { status: 'stopped', tone: 'neutral', icon: Pause }
  if (inactiveReason) return null
  return history.at(-1)?.evaluation.invalidReason
    ? { status: 'invalid', tone: 'warning', icon: TriangleAlert }
    : { status: 'done', tone: 'success', icon: Check }
}

function LastDoseRow({ schedule }: { schedule: VaccineSchedule }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormatter()
  const { item, history } = schedule
  const badge = getLastDoseBadge(schedule)
  const lastDate = history.at(-1)?.dose.givenDate
  return (
    <ListRow
      icon={getVaccineIcon(item.protocolKey)}
      tone={badge?.tone ?? 'neutral'}
      title={getVaccineName(t, item)}
      subtitle={
        lastDate
          ? t('vaccines.dose.lastGiven', { date: formatDate(lastDate) })
          : getItemLabel(t, schedule)
      }
      trailing={badge && <StatusBadge {...badge} label={t(`vaccines.status.${badge.status}`)} />}
      onPress={() => navigation.navigate('VaccineDetail', { itemId: item.id })}
    />
  )
}

export function VaccineList({
  pet,
  schedules,
}: {
  pet: Pet
  schedules: VaccineSchedule[]
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()

  function isDone({ history, plannedDoses, inactiveReason }: VaccineSchedule): boolean {
    const lastDate = history.at(-1)?.dose.givenDate
    if (inactiveReason || !lastDate) return false
    return plannedDoses.length === 0 || getDaysBetween(lastDate, today) <= RECENT_DOSE_DAYS
  }

  const planned = schedules.filter(({ plannedDoses }) => plannedDoses.length > 0)
  const groups = (
    [
      {
        name: 'attention',
        Row: VaccineRow,
        rows: planned.filter(row => needsAttention(row, today)),
      },
      {
        name: 'scheduled',
        Row: VaccineRow,
        rows: planned.filter(row => !needsAttention(row, today)),
      },
      { name: 'done', Row: LastDoseRow, rows: schedules.filter(isDone) },
      { name: 'inactive', Row: LastDoseRow, rows: schedules.filter(row => row.inactiveReason) },
    ] as const
  ).filter(({ rows }) => rows.length > 0)
  if (groups.length === 0) return <NoVaccinesState pet={pet} />

  const isBookletSuggested =
    schedules.every(({ history }) => history.length === 0) &&
    getBookletSchedules(schedules).some(
      ({ plannedDoses }) => plannedDoses[0]?.reason.kind === 'startDate'
    )
  return (
    <>
      {isBookletSuggested && (
        <Banner
          icon={BookOpen}
          message={t('vaccines.booklet.prompt')}
          detail={t('vaccines.add.bookletDetail')}
          onPress={() => navigation.navigate('BookletForm', { petId: pet.id })}
        />
      )}
      {groups.map(({ name, Row, rows }) => (
        <Section key={name} title={t(`vaccines.groups.${name}`)}>
          <ListCard>
            {rows.map(schedule => (
              <Row key={schedule.item.id} schedule={schedule} />
            ))}
          </ListCard>
        </Section>
      ))}
      <AppText variant="small" color="on-surface-variant" className="text-center">
        {t('vaccines.disclaimer')}
      </AppText>
    </>
  )
}
