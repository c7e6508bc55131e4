import { getDatePart } from '@patiyol/shared'
import { z } from 'zod'
import { createFormatter } from '../../i18n/formatter'
import type { NotificationCategory, NotificationResponse } from '../../platform/notifications'
import { readClock } from '../../store/clock-store'
import { showToast } from '../../store/overlay-store'
import { memoizeByContext, type ServiceContext } from '../context'
import { loadOccurrences, loadReminder } from './load-reminders'
import { recordOccurrence, requestSnooze } from './occurrence-actions'
import { SNOOZE_MINUTES } from './occurrence-log'
import type { ReminderOccurrence } from './reminder-queries'

export const REMINDER_CATEGORY_IDS = { given: 'reminderMedicine', done: 'reminderTask' } as const

const responseSchema = z.object({
  actionId: z.enum(['given', 'snooze']),
  data: z.object({ reminderId: z.string(), scheduledAt: z.iso.datetime({ local: true }) }),
})
type ReminderResponse = z.infer<typeof responseSchema>

const getHandledResponses = memoizeByContext(() => new Set<string>())

export function getReminderCategories({ i18n }: ServiceContext): NotificationCategory[] {
  return (['given', 'done'] as const).map(completionKey => ({
    id: REMINDER_CATEGORY_IDS[completionKey],
    actions: [
      { id: 'given', title: i18n.t(`reminders.statuses.${completionKey}`) },
      { id: 'snooze', title: i18n.t('reminders.occurrence.snooze', { count: SNOOZE_MINUTES }) },
    ],
  }))
}

/** Null when the reminder was deleted, or the occurrence was moved, after the delivery. */
function findOccurrence(
  { database, platform }: ServiceContext,
  { reminderId, scheduledAt }: ReminderResponse['data']
): Promise<ReminderOccurrence | null> {
  const clock = readClock(platform.clock)
  const date = getDatePart(scheduledAt)
  return database.read(async db => {
    const reminder = await loadReminder(db, reminderId, clock.today)
    if (!reminder) return null
    const occurrences = await loadOccurrences(db, reminder, { fromDate: date, toDate: date }, clock)
    const occurrence = occurrences.find(candidate => candidate.scheduledAt === scheduledAt)
    return occurrence ? { reminder, occurrence } : null
  })
}

/** False when the user declines the early-dose question. */
async function applyAction(
  context: ServiceContext,
  { actionId, data }: ReminderResponse
): Promise<boolean> {
  const { i18n, platform } = context
  const item = await findOccurrence(context, data)
  const entry = item?.occurrence.entry
  if (!item) {
    showToast({ message: i18n.t('reminders.toasts.outdated'), isError: true })
  } else if (entry && (entry.status === 'given' || actionId === 'snooze')) {
    const { today } = readClock(platform.clock)
    const time = createFormatter(i18n).formatDayTime(entry.actualAt, today)
    const { title } = item.reminder
    showToast({ message: i18n.t('reminders.toasts.alreadyLogged', { title, time }) })
  } else if (actionId === 'snooze') {
    await requestSnooze(context, item)
  } else {
    return recordOccurrence(context, { ...item, status: 'given' })
  }
  return true
}

export async function handleReminderAction(
  context: ServiceContext,
  response: NotificationResponse
): Promise<void> {
  const { data: reminderResponse } = responseSchema.safeParse(response)
  // The log's key prevents a second entry. This also keeps a redelivery from reverting an Undo.
  const handledResponses = getHandledResponses(context)
  const responseKey = `${response.notificationId}/${response.actionId}`
  if (!reminderResponse || handledResponses.has(responseKey)) return
  handledResponses.add(responseKey)
  let isApplied = false
  try {
    isApplied = await applyAction(context, reminderResponse)
  } finally {
    if (!isApplied) handledResponses.delete(responseKey)
  }
}
