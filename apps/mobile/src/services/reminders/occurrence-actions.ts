import { getTimePart, toWallClockTime, type LogEntry } from '@patiyol/shared'
import type { OccurrenceKey } from '../../database/repositories/reminder-log'
import type { LogEntryRow } from '../../database/schema/reminders'
import { createFormatter } from '../../i18n/formatter'
import { readClock } from '../../store/clock-store'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import type { ServiceContext } from '../context'
import {
  findConflictingDose,
  logOccurrence,
  setLogEntry,
  snoozeOccurrence,
  type LogInput,
} from './occurrence-log'
import type { ReminderOccurrence } from './reminder-queries'
import { getStatusLabel } from './reminder-text'

export type RecordInput = ReminderOccurrence & Pick<LogInput, 'status' | 'actualTimestampMs'>

function getOccurrenceKey({ reminder, occurrence }: ReminderOccurrence): OccurrenceKey {
  return { reminderId: reminder.id, scheduledAt: occurrence.scheduledAt }
}

function offerUndo(
  context: ServiceContext,
  message: string,
  previous: OccurrenceKey & { entry: LogEntryRow | null }
): void {
  const label = context.i18n.t('common.undo')
  showToast({ message, action: { label, onPress: () => setLogEntry(context, previous) } })
}

function confirmEarlyDose(
  { i18n, platform }: ServiceContext,
  { reminder, occurrence }: ReminderOccurrence,
  lastDose: LogEntry
): Promise<boolean> {
  const { nowMs, today } = readClock(platform.clock)
  const { formatDayTime, formatTimeAgo } = createFormatter(i18n)
  platform.haptics.playHaptic('warning')
  return requestConfirmation({
    title: i18n.t('reminders.earlyDose.title', {
      timeAgo: formatTimeAgo(nowMs - lastDose.actualTimestampMs),
    }),
    message: i18n.t('reminders.earlyDose.message', {
      petName: reminder.petName,
      title: reminder.title,
      lastTime: formatDayTime(lastDose.actualAt, today),
      scheduledTime: formatDayTime(occurrence.scheduledAt, today),
    }),
    confirmLabel: i18n.t('reminders.earlyDose.confirm'),
    isDestructive: true,
  })
}

/** Logs on behalf of the user, with the early-dose question and Undo. False when they decline. */
export async function recordOccurrence(
  context: ServiceContext,
  { status, actualTimestampMs, ...item }: RecordInput
): Promise<boolean> {
  const { i18n, platform } = context
  const key = getOccurrenceKey(item)
  const input = { ...key, status, actualTimestampMs }
  const isTimeCorrection = item.occurrence.status === 'given'
  const lastDose = isTimeCorrection ? null : await findConflictingDose(context, input)
  if (lastDose && !(await confirmEarlyDose(context, item, lastDose))) return false

  const entry = await logOccurrence(context, input)
  const message = i18n.t('reminders.toasts.logged', {
    status: getStatusLabel(status, item.reminder.type, i18n.t),
    title: item.reminder.title,
    time: createFormatter(i18n).formatDayTime(key.scheduledAt, readClock(platform.clock).today),
  })
  platform.haptics.playHaptic('success')
  offerUndo(context, message, { ...key, entry })
  return true
}

export async function clearOccurrence(
  context: ServiceContext,
  item: ReminderOccurrence
): Promise<void> {
  const key = getOccurrenceKey(item)
  const entry = await setLogEntry(context, { ...key, entry: null })
  offerUndo(context, context.i18n.t('reminders.toasts.removed'), { ...key, entry })
}

export async function requestSnooze(
  context: ServiceContext,
  item: ReminderOccurrence
): Promise<void> {
  const { i18n, platform } = context
  const untilMs = await snoozeOccurrence(context, getOccurrenceKey(item))
  if (untilMs === null) {
    return showToast({ message: i18n.t('reminders.toasts.snoozeExpired'), isError: true })
  }
  const time = getTimePart(toWallClockTime(untilMs, platform.clock.getTimeZone()))
  showToast({ message: i18n.t('reminders.toasts.snoozed', { time }) })
}
