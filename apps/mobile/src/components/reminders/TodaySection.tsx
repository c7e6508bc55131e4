import { getDatePart, getTimePart } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useActivePet } from '../../hooks/pets/use-pet-list'
import { useTodayListQuery } from '../../hooks/reminders/use-reminder-queries'
import { useSheetSelection } from '../../hooks/reminders/use-sheet-selection'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { Reminder } from '../../services/reminders/load-reminders'
import type { ReminderOccurrence } from '../../services/reminders/reminder-queries'
import { describeForecast, formatReminderTitle } from '../../services/reminders/reminder-text'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { Section } from '../ui/Section'
import { OccurrenceRow } from './OccurrenceRow'
import { OccurrenceSheet } from './OccurrenceSheet'
import { RefillSheet } from './RefillSheet'
import { SupplyRow } from './SupplyRow'

function EmptyTodayRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pet = useActivePet()
  const canAdd = pet?.archivedAt === null
  return (
    <ListRow
      icon={BellPlus}
      tone="neutral"
      title={t('reminders.today.emptyTitle')}
      subtitle={canAdd ? t('reminders.today.emptyMessage') : undefined}
      onPress={canAdd ? () => navigation.navigate('ReminderForm', { petId: pet.id }) : undefined}
    />
  )
}

export function TodaySection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDayTime } = useFormatter()
  const today = useToday()
  const query = useTodayListQuery()
  const occurrenceSelection = useSheetSelection<ReminderOccurrence>()
  const refillSelection = useSheetSelection<Reminder>()

  function getDetails({ reminder, occurrence }: ReminderOccurrence): string[] {
    const { scheduledAt, status } = occurrence
    // The status of a given occurrence has the actual time.
    if (status === 'given') return [reminder.petName]
    const isToday = getDatePart(scheduledAt) === today
    return [
      reminder.petName,
      isToday ? getTimePart(scheduledAt) : formatDayTime(scheduledAt, today),
    ]
  }

  return (
    <Section title={t('common.today')}>
      <QueryContent query={query}>
        {({ items, lowSupplies }) => (
          <ListCard>
            {items.length === 0 && <EmptyTodayRow />}
            {items.map(item => (
              <OccurrenceRow
                key={`${item.reminder.id}/${item.occurrence.scheduledAt}`}
                item={item}
                title={formatReminderTitle(item.reminder, item.occurrence.entry)}
                details={getDetails(item)}
                hasQuickAction={item.isNext}
                onPress={occurrenceSelection.openSheet}
              />
            ))}
            {lowSupplies.map(({ reminder, forecast }) => (
              <SupplyRow
                key={reminder.id}
                reminder={reminder}
                forecast={forecast}
                title={reminder.title}
                subtitle={`${reminder.petName} · ${describeForecast(forecast, reminder, t)}`}
                onRefill={refillSelection.openSheet}
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
      <OccurrenceSheet
        selection={occurrenceSelection}
        onOpenReminder={reminderId => navigation.navigate('ReminderDetail', { reminderId })}
      />
      <RefillSheet selection={refillSelection} />
    </Section>
  )
}
