import {
  getDatePart,
  getTimePart,
  toTimestampMs,
  toWallClockTime,
  type LogEntry,
} from '@patiyol/shared'
import Check from 'lucide-react-native/icons/check'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { SheetSelection } from '../../hooks/reminders/use-sheet-selection'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { useLocalMutation } from '../../hooks/use-local-data'
import {
  clearOccurrence,
  recordOccurrence,
  requestSnooze,
} from '../../services/reminders/occurrence-actions'
import { SNOOZE_MINUTES } from '../../services/reminders/occurrence-log'
import type { ReminderOccurrence } from '../../services/reminders/reminder-queries'
import { formatReminderTitle, getStatusLabel } from '../../services/reminders/reminder-text'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { DateTimeField } from '../ui/DateTimeField'
import { Sheet } from '../ui/Sheet'
import { StatusBadge } from '../ui/StatusBadge'
import { STATUS_APPEARANCES } from './reminder-appearance'

interface OccurrenceEditorProps {
  item: ReminderOccurrence
  onDone: () => void
}

function OccurrenceEditor({ item, onDone }: OccurrenceEditorProps): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime } = useFormatter()
  const { nowMs, timeZone, today } = useClock()
  const recordMutation = useLocalMutation(recordOccurrence)
  const clearMutation = useLocalMutation(clearOccurrence)
  const snoozeMutation = useLocalMutation(requestSnooze)
  const { reminder, occurrence } = item
  const { status, entry, scheduledAt } = occurrence
  const isGiven = entry?.status === 'given'
  const isBackdated = status === 'missed' || (status === 'skipped' && scheduledAt < today)
  /** Null follows the clock. */
  const [chosenAt, setChosenAt] = useState(
    isGiven ? entry.actualAt : isBackdated ? scheduledAt : null
  )
  const currentAt = toWallClockTime(nowMs, timeZone)
  const actualAt = chosenAt ?? currentAt
  // After westward travel, a stored wall-clock time can be ahead of the local one.
  const isUnchanged = isGiven && actualAt === entry.actualAt
  const isInFuture = actualAt > currentAt && !isUnchanged

  async function recordStatus(nextStatus: LogEntry['status']): Promise<void> {
    if (nextStatus === 'given' && isUnchanged) return onDone()
    const actualTimestampMs =
      nextStatus === 'given' && chosenAt ? toTimestampMs(chosenAt, timeZone) : undefined
    const input = { reminder, occurrence, status: nextStatus, actualTimestampMs }
    if (await recordMutation.mutateAsync(input)) onDone()
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText color="on-surface-variant" className="shrink">
          {reminder.petName} · {formatDayTime(scheduledAt, today)}
        </AppText>
        <StatusBadge
          {...STATUS_APPEARANCES[status]}
          label={getStatusLabel(status, reminder.type, t)}
        />
      </View>
      {reminder.instructions ? <Banner message={reminder.instructions} /> : null}
      <View className="flex-row flex-wrap gap-3">
        <DateTimeField
          label={t('reminders.occurrence.actualDate')}
          value={getDatePart(actualAt)}
          maximumDate={today}
          onChange={date => setChosenAt(`${date}T${getTimePart(actualAt)}`)}
          className="grow basis-32"
        />
        <DateTimeField
          mode="time"
          label={t('reminders.occurrence.actualTime')}
          value={getTimePart(actualAt)}
          error={isInFuture ? t('reminders.occurrence.futureTime') : undefined}
          onChange={time => setChosenAt(`${getDatePart(actualAt)}T${time}`)}
          className="grow basis-32"
        />
      </View>
      <Button
        icon={Check}
        label={
          isGiven ? t('reminders.occurrence.saveTime') : getStatusLabel('given', reminder.type, t)
        }
        isDisabled={isInFuture}
        onPress={() => recordStatus('given')}
      />
      <View className="flex-row flex-wrap gap-3">
        {status !== 'skipped' && (
          <Button
            variant="outline"
            label={t('reminders.occurrence.skip')}
            onPress={() => recordStatus('skipped')}
            className="grow"
          />
        )}
        {status === 'due' && (
          <Button
            variant="outline"
            label={t('reminders.occurrence.snooze', { count: SNOOZE_MINUTES })}
            onPress={() => snoozeMutation.mutateAsync(item).then(onDone)}
            className="grow"
          />
        )}
        {entry && (
          <Button
            variant="destructive"
            label={t('reminders.occurrence.removeEntry')}
            onPress={() => clearMutation.mutateAsync(item).then(onDone)}
            className="grow"
          />
        )}
      </View>
    </>
  )
}

interface OccurrenceSheetProps {
  selection: SheetSelection<ReminderOccurrence>
  onOpenReminder?: (reminderId: string) => void
}

export function OccurrenceSheet({ selection, onOpenReminder }: OccurrenceSheetProps): ReactElement {
  const { t } = useTranslation()
  const { item, isOpen, openCount, closeSheet } = selection
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={item ? formatReminderTitle(item.reminder, item.occurrence.entry) : ''}
    >
      {item && <OccurrenceEditor key={openCount} item={item} onDone={closeSheet} />}
      {item && onOpenReminder && (
        <Button
          variant="text"
          label={t('reminders.occurrence.openReminder')}
          onPress={() => {
            closeSheet()
            onOpenReminder(item.reminder.id)
          }}
        />
      )}
    </Sheet>
  )
}
