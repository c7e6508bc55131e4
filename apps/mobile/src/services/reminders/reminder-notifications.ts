import {
  addDays,
  findOpenOccurrence,
  forecastSupply,
  getDatePart,
  getTimePart,
  listUpcomingOccurrences,
  toTimestampMs,
  type Occurrence,
} from '@patiyol/shared'
import { createFormatter } from '../../i18n/formatter'
import type { ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import type {
  NotificationSourceInput,
  SourceNotification,
} from '../notifications/notification-source'
import { findRecentDose, loadReminders, type Reminder } from './load-reminders'
import { REMINDER_CATEGORY_IDS } from './notification-actions'
import { formatReminderTitle, getCompletionKey } from './reminder-text'

const MAX_PENDING_OCCURRENCE_COUNT = 30
const REFILL_ALERT_TIME = '09:00'

function getReminderUrl(reminder: Reminder): string {
  return `patiyol://reminders/${reminder.id}`
}

function createOccurrenceNotification(
  { i18n }: ServiceContext,
  reminder: Reminder,
  { scheduledAt, timestampMs }: Occurrence
): SourceNotification {
  return {
    id: `reminder:${reminder.id}:${scheduledAt}`,
    timestampMs,
    createContent() {
      // A dose is given before it is logged, so a warning at logging time alone would be too late.
      const recentDose = findRecentDose(reminder, timestampMs)
      const lines = [
        recentDose &&
          i18n.t('reminders.occurrence.lastGiven', {
            time: createFormatter(i18n).formatDayTime(
              recentDose.actualAt,
              getDatePart(scheduledAt)
            ),
          }),
        i18n.t('reminders.notification.plannedFor', { time: getTimePart(scheduledAt) }),
        reminder.instructions,
      ]
      return {
        title: `${reminder.petName}: ${formatReminderTitle(reminder)}`,
        body: lines.filter(Boolean).join(' · '),
        categoryId: REMINDER_CATEGORY_IDS[getCompletionKey(reminder.type)],
        data: { url: getReminderUrl(reminder), reminderId: reminder.id, scheduledAt },
      }
    },
  }
}

function listOccurrenceNotifications(
  context: ServiceContext,
  reminder: Reminder,
  clock: ClockSnapshot
): SourceNotification[] {
  const upcoming = listUpcomingOccurrences(reminder, MAX_PENDING_OCCURRENCE_COUNT + 1, clock)
  const notifications: SourceNotification[] = upcoming.map((occurrence, index) => ({
    ...createOccurrenceNotification(context, reminder, occurrence),
    exceedsSourceLimit: index >= MAX_PENDING_OCCURRENCE_COUNT,
  }))

  const current = findOpenOccurrence(reminder, clock)
  // Never scheduled, since its time has passed; the sync uses it to keep a delayed Android alarm.
  if (current?.status === 'due') {
    notifications.push(createOccurrenceNotification(context, reminder, current))
  }
  if (current && reminder.snooze?.scheduledAt === current.scheduledAt) {
    const timestampMs = reminder.snooze.untilMs
    const snoozed = createOccurrenceNotification(context, reminder, { ...current, timestampMs })
    notifications.push({ ...snoozed, id: `${snoozed.id}:snooze:${timestampMs}` })
  }
  return notifications
}

/** On the alert day and on the eve of running out. After both, on the next morning. */
function listRefillNotifications(
  { i18n }: ServiceContext,
  reminder: Reminder,
  clock: ClockSnapshot
): SourceNotification[] {
  const { supply, petName, title } = reminder
  const forecast = supply && forecastSupply(reminder, supply, clock)
  if (!supply || forecast?.kind !== 'runsOut') return []

  const getFutureTimestamps = (dates: string[]): number[] =>
    dates
      .map(date => toTimestampMs(`${date}T${REFILL_ALERT_TIME}`, clock.timeZone))
      .filter(timestampMs => timestampMs > clock.nowMs)
  const alertTimestamps = getFutureTimestamps(
    [...new Set([supply.alertDayCount, 1])].map(count => addDays(forecast.runOutDate, -count))
  )
  const nextMorning = getFutureTimestamps([clock.today, addDays(clock.today, 1)]).slice(0, 1)

  return (alertTimestamps.length > 0 ? alertTimestamps : nextMorning).map(timestampMs => ({
    id: `refill:${reminder.id}:${timestampMs}`,
    timestampMs,
    createContent: () => ({
      title: i18n.t('reminders.notification.refillTitle', { petName, title }),
      body: i18n.t('reminders.notification.refillBody', {
        date: createFormatter(i18n).formatDate(forecast.runOutDate, 'dayMonth'),
      }),
      data: { url: getReminderUrl(reminder) },
    }),
  }))
}

export async function getReminderNotifications(
  context: ServiceContext,
  clock: NotificationSourceInput
): Promise<SourceNotification[]> {
  const reminders = await context.database.read(db => loadReminders(db, {}, clock.today))
  return reminders
    .filter(reminder => !reminder.isSuspended)
    .flatMap(reminder => [
      ...listOccurrenceNotifications(context, reminder, clock),
      ...listRefillNotifications(context, reminder, clock),
    ])
}
