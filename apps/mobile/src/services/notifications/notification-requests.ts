import { NOTIFICATION_BUDGETS, planNotifications, SECOND_MS } from '@patiyol/shared'
import { selectPets } from '../../database/repositories/pets'
import type { NotificationRequest } from '../../platform/notifications'
import type { ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { getDealNotifications } from '../deals/deal-notifications'
import { getReminderNotifications } from '../reminders/reminder-notifications'
import { getDoseNotifications } from '../vaccines/dose-notifications'
import { getBirthdayNotifications } from './birthday-notifications'
import type { NotificationSource } from './notification-source'

const SOURCES: NotificationSource[] = [
  getDoseNotifications,
  getBirthdayNotifications,
  getReminderNotifications,
  getDealNotifications,
]

export const TRUNCATION_NOTICE_ID = 'truncation-notice'
/** Longer than a sync takes. */
const MIN_NOTICE_LEAD_MS = 30 * SECOND_MS

/**
 * Every request that should be pending at `clock`. One of `delayedAlarms` keeps its slot only while
 * a source still lists it, so that a dose that has been logged does not ring afterwards.
 */
export async function buildNotificationRequests(
  context: ServiceContext,
  clock: ClockSnapshot,
  delayedAlarms: NotificationRequest[] = []
): Promise<NotificationRequest[]> {
  const { database, i18n, platform, settingsStore } = context
  const pets = (await database.read(selectPets)).filter(pet => pet.archivedAt === null)
  const candidates = (
    await Promise.all(SOURCES.map(source => source(context, { ...clock, pets })))
  ).flat()
  const retainedAlarms = delayedAlarms.filter(alarm => candidates.some(({ id }) => id === alarm.id))
  const plan = planNotifications(candidates, {
    nowMs: clock.nowMs,
    budget: NOTIFICATION_BUDGETS[platform.appInfo.os] - retainedAlarms.length,
  })

  const { soundPack } = settingsStore.getState()
  const requests = plan.notifications.map(({ id, timestampMs, createContent }) => ({
    ...createContent(),
    id,
    timestampMs,
    soundPack,
  }))
  if (plan.truncationTimestampMs !== null) {
    requests.push({
      id: TRUNCATION_NOTICE_ID,
      // A notice that is too close to be scheduled would leave the omitted reminders unannounced.
      timestampMs: Math.max(plan.truncationTimestampMs, clock.nowMs + MIN_NOTICE_LEAD_MS),
      title: i18n.t('notifications.truncation.title'),
      body: i18n.t('notifications.truncation.body'),
      data: { url: 'patiyol://pets' },
      soundPack,
    })
  }
  return [...retainedAlarms, ...requests]
}
