import { getDatePart, getTimePart, isOpenOccurrence, toWallClockTime } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { useLocalMutation } from '../../hooks/use-local-data'
import { findRecentDose } from '../../services/reminders/load-reminders'
import { recordOccurrence } from '../../services/reminders/occurrence-actions'
import type { ReminderOccurrence } from '../../services/reminders/reminder-queries'
import { getStatusLabel, getCompletionKey } from '../../services/reminders/reminder-text'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { RecentDoseNote } from './RecentDoseNote'
import { STATUS_APPEARANCES, TYPE_ICONS } from './reminder-appearance'

interface OccurrenceRowProps {
  item: ReminderOccurrence
  title: string
  /** Precede the status in the subtitle. */
  details?: string[]
  hasQuickAction: boolean
  onPress: (item: ReminderOccurrence) => void
}

function useStatusText({ reminder, occurrence }: ReminderOccurrence): string | null {
  const { t } = useTranslation()
  const { formatDayTime } = useFormatter()
  const { nowMs, timeZone, today } = useClock()
  const { status, entry, scheduledAt } = occurrence
  const { snooze } = reminder

  if (entry?.status === 'given') {
    const key = getCompletionKey(reminder.type)
    return getDatePart(entry.actualAt) === getDatePart(scheduledAt)
      ? t(`reminders.occurrence.${key}At`, { time: getTimePart(entry.actualAt) })
      : t(`reminders.occurrence.${key}On`, { time: formatDayTime(entry.actualAt, today) })
  }
  if (status === 'due' && snooze?.scheduledAt === scheduledAt && snooze.untilMs > nowMs) {
    const time = getTimePart(toWallClockTime(snooze.untilMs, timeZone))
    return t('reminders.occurrence.snoozed', { time })
  }
  return status === 'upcoming' || status === 'given' ? null : t(`reminders.occurrence.${status}`)
}

export function OccurrenceRow({
  item,
  title,
  details = [],
  hasQuickAction,
  onPress,
}: OccurrenceRowProps): ReactElement {
  const { t } = useTranslation()
  const { nowMs } = useClock()
  const statusText = useStatusText(item)
  const recordMutation = useLocalMutation(recordOccurrence)
  const { reminder, occurrence } = item
  const { icon, tone } = STATUS_APPEARANCES[occurrence.status]
  const isOpen = isOpenOccurrence(occurrence)
  const recentDose = isOpen && findRecentDose(reminder, Math.max(nowMs, occurrence.timestampMs))
  const label = getStatusLabel('given', reminder.type, t)
  const time = getTimePart(occurrence.scheduledAt)

  return (
    <ListRow
      icon={isOpen ? TYPE_ICONS[reminder.type] : icon}
      tone={tone}
      title={title}
      subtitle={[...details, statusText].filter(Boolean).join(' · ')}
      onPress={() => onPress(item)}
      action={
        hasQuickAction && (
          <Button
            variant="tonal"
            size="small"
            label={label}
            accessibilityLabel={`${label}: ${reminder.title}, ${reminder.petName}, ${time}`}
            onPress={() => recordMutation.mutateAsync({ reminder, occurrence, status: 'given' })}
          />
        )
      }
    >
      {recentDose && <RecentDoseNote dose={recentDose} />}
    </ListRow>
  )
}
