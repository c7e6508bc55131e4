import { NOTIFICATION_BUDGETS, planNotifications } from '@patiyol/shared'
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

/** Every request that should be pending at `clock`. */
export async function buildNotificationRequests(
  context: ServiceContext,
  clock: ClockSnapshot
): Promise<NotificationRequest[]> {
  const { database, i18n, platform, settingsStore } = context
  const pets = (await database.read(selectPets)).filter(pet => pet.archivedAt === null)
  const candidates = await Promise.all(SOURCES.map(source => source(context, { ...clock, pets })))
  const plan = planNotifications(candidates.flat(), {
    nowMs: clock.nowMs,
    budget: NOTIFICATION_BUDGETS[platform.appInfo.os],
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
      timestampMs: plan.truncationTimestampMs,
      title: i18n.t('notifications.truncation.title'),
      body: i18n.t('notifications.truncation.body'),
      data: { url: 'patiyol://pets' },
      soundPack,
    })
  }
  return requests
}
