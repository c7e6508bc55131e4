import {
  addMonths,
  getDatePart,
  measureAdherence,
  type CalendarDate,
  type TrackedOccurrence,
} from '@patiyol/shared'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ReminderType } from '../../database/schema/reminders'
import { useMonthOccurrencesQuery } from '../../hooks/reminders/use-reminder-queries'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { Reminder } from '../../services/reminders/load-reminders'
import type { ReminderOccurrence } from '../../services/reminders/reminder-queries'
import { getCompletionKey, getStatusLabel } from '../../services/reminders/reminder-text'
import { AppText } from '../ui/AppText'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { Section } from '../ui/Section'
import { StatusBadge } from '../ui/StatusBadge'
import { MonthCalendar } from './MonthCalendar'
import { OccurrenceRow } from './OccurrenceRow'
import { STATUS_APPEARANCES } from './reminder-appearance'

const SETTLED_STATUSES = ['given', 'skipped', 'missed'] as const

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`
}

function AdherenceSummary({
  type,
  occurrences,
}: {
  type: ReminderType
  occurrences: TrackedOccurrence[]
}): ReactElement {
  const { t } = useTranslation()
  const adherence = measureAdherence(occurrences)
  if (!adherence) {
    return (
      <AppText variant="small" color="on-surface-variant" className="text-center">
        {t('reminders.calendar.emptyMonth')}
      </AppText>
    )
  }
  const { counts, totalCount, givenPercent } = adherence
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="heading">
          {t(`reminders.calendar.${getCompletionKey(type)}Share`, { percent: givenPercent })}
        </AppText>
        <AppText variant="small" color="on-surface-variant">
          {t('reminders.calendar.shareDetail', { givenCount: counts.given, totalCount })}
        </AppText>
      </View>
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-divider">
        <View className="h-2 rounded-full bg-success" style={{ width: `${givenPercent}%` }} />
      </View>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {SETTLED_STATUSES.map(status => (
          <StatusBadge
            key={status}
            {...STATUS_APPEARANCES[status]}
            label={`${getStatusLabel(status, type, t)} ${counts[status]}`}
          />
        ))}
      </View>
    </View>
  )
}

interface ReminderHistorySectionProps {
  reminder: Reminder
  onSelect: (item: ReminderOccurrence) => void
}

export function ReminderHistorySection({
  reminder,
  onSelect,
}: ReminderHistorySectionProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate, formatDay, formatDayTime } = useFormatter()
  const today = useToday()
  /** Null follows today. */
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null)
  const selectedDate = chosenDate ?? today
  const monthStart = getMonthStart(selectedDate)
  const query = useMonthOccurrencesQuery(reminder.id, monthStart)
  const occurrences = query.data ?? []
  const dayOccurrences = occurrences.filter(
    occurrence => getDatePart(occurrence.scheduledAt) === selectedDate
  )

  function moveMonth(monthCount: number): void {
    const nextMonthStart = addMonths(monthStart, monthCount)
    setChosenDate(nextMonthStart === getMonthStart(today) ? null : nextMonthStart)
  }

  return (
    <Section title={t('reminders.calendar.title')}>
      {/* Seven days of 44 pt need the margins of a 320 pt screen too. */}
      <Card className="w-full min-w-[312px] gap-3 self-center">
        <View className="-mx-[15px] -mt-2">
          <View className="flex-row items-center">
            <IconButton
              variant="plain"
              icon={ChevronLeft}
              label={t('reminders.calendar.previousMonth')}
              onPress={() => moveMonth(-1)}
            />
            <AppText variant="bodyStrong" aria-live="polite" className="flex-1 text-center">
              {formatDate(monthStart, 'month')}
            </AppText>
            <IconButton
              variant="plain"
              icon={ChevronRight}
              label={t('reminders.calendar.nextMonth')}
              onPress={() => moveMonth(1)}
            />
          </View>
          <MonthCalendar
            monthStart={monthStart}
            type={reminder.type}
            occurrences={occurrences}
            selectedDate={selectedDate}
            onSelectDate={setChosenDate}
          />
        </View>
        <QueryContent query={query}>
          {() => <AdherenceSummary type={reminder.type} occurrences={occurrences} />}
        </QueryContent>
      </Card>
      {query.data && (
        <ListCard>
          {dayOccurrences.length === 0 && (
            <ListRow
              title={formatDay(selectedDate, today)}
              subtitle={t('reminders.calendar.emptyDay')}
            />
          )}
          {dayOccurrences.map(occurrence => (
            <OccurrenceRow
              key={occurrence.scheduledAt}
              item={{ reminder, occurrence }}
              title={formatDayTime(occurrence.scheduledAt, today)}
              details={occurrence.entry?.amount ? [occurrence.entry.amount] : []}
              hasQuickAction={false}
              onPress={onSelect}
            />
          ))}
        </ListCard>
      )}
    </Section>
  )
}
