import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import Calendar from 'lucide-react-native/icons/calendar'
import Check from 'lucide-react-native/icons/check'
import Package from 'lucide-react-native/icons/package'
import Pause from 'lucide-react-native/icons/pause'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { usePetRemindersQuery } from '../../hooks/reminders/use-reminder-queries'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { ReminderSummary } from '../../services/reminders/reminder-queries'
import {
  describeForecast,
  describeRule,
  formatReminderTitle,
} from '../../services/reminders/reminder-text'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { Section } from '../ui/Section'
import { StatusBadge } from '../ui/StatusBadge'
import { STATUS_APPEARANCES, TYPE_ICONS } from './reminder-appearance'

function NextTimeBadge({ reminder, nextOccurrence }: ReminderSummary): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime } = useFormatter()
  const today = useToday()
  if (reminder.isSuspended) {
    return <StatusBadge tone="neutral" icon={Pause} label={t('reminders.statuses.paused')} />
  }
  if (!nextOccurrence) {
    return <StatusBadge tone="neutral" icon={Check} label={t('reminders.statuses.ended')} />
  }
  const time = formatDayTime(nextOccurrence.scheduledAt, today)
  return nextOccurrence.status === 'due' ? (
    <StatusBadge {...STATUS_APPEARANCES.due} label={`${time} · ${t('reminders.occurrence.due')}`} />
  ) : (
    <StatusBadge tone="info" icon={Calendar} label={time} />
  )
}

function ReminderRow({ summary }: { summary: ReminderSummary }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { reminder, nextOccurrence, forecast } = summary
  return (
    <ListRow
      icon={TYPE_ICONS[reminder.type]}
      tone={nextOccurrence ? 'info' : 'neutral'}
      title={formatReminderTitle(reminder)}
      subtitle={describeRule(reminder.rule, t, formatter)}
      onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
    >
      <View className="mt-2 flex-row flex-wrap gap-2">
        <NextTimeBadge {...summary} />
        {forecast?.kind === 'runsOut' && forecast.isLow && (
          <StatusBadge
            tone="warning"
            icon={Package}
            label={describeForecast(forecast, reminder, t)}
          />
        )}
      </View>
    </ListRow>
  )
}

function ReminderSection({
  title,
  summaries,
}: {
  title: string
  summaries: ReminderSummary[]
}): ReactElement | null {
  if (summaries.length === 0) return null
  return (
    <Section title={title}>
      <ListCard>
        {summaries.map(summary => (
          <ReminderRow key={summary.reminder.id} summary={summary} />
        ))}
      </ListCard>
    </Section>
  )
}

export function ReminderList({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = usePetRemindersQuery(pet.id)
  const canAdd = pet.archivedAt === null
  const addAction = {
    label: t('reminders.add'),
    icon: Plus,
    onPress: () => navigation.navigate('ReminderForm', { petId: pet.id }),
  }

  return (
    <QueryContent query={query}>
      {summaries =>
        summaries.length === 0 ? (
          <EmptyState
            icon={Bell}
            title={t('reminders.list.emptyTitle')}
            message={t(canAdd ? 'reminders.list.emptyMessage' : 'reminders.list.archivedMessage')}
            action={canAdd ? addAction : undefined}
          />
        ) : (
          <View className="gap-3">
            <ReminderSection
              title={t('reminders.list.active')}
              summaries={summaries.filter(summary => summary.nextOccurrence)}
            />
            <ReminderSection
              title={t('reminders.list.inactive')}
              summaries={summaries.filter(summary => !summary.nextOccurrence)}
            />
            {canAdd && <Button variant="tonal" {...addAction} />}
          </View>
        )
      }
    </QueryContent>
  )
}
