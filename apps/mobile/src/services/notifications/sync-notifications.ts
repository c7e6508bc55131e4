import { HOUR_MS, MIN_NOTIFICATION_LEAD_MS } from '@patiyol/shared'
import { shallow } from 'zustand/vanilla/shallow'
import { createSerialQueue } from '../../database/serial-queue'
import type { NotificationRequest } from '../../platform/notifications'
import { readClock } from '../../store/clock-store'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { configureNotifications } from './notification-configuration'
import { buildNotificationRequests } from './notification-requests'

/** Without the exact-alarm permission, Android delivers an alarm up to this long after its time. */
const MAX_ANDROID_DELAY_MS = HOUR_MS
const COMPARED_FIELDS = ['timestampMs', 'title', 'body', 'soundPack', 'categoryId'] as const

const getSyncState = memoizeByContext(() => ({
  enqueueTask: createSerialQueue(),
  queuedSync: null as Promise<void> | null,
  isColdStart: true,
}))

function isSameRequest(first: NotificationRequest, second: NotificationRequest): boolean {
  return (
    COMPARED_FIELDS.every(field => first[field] === second[field]) &&
    shallow(first.data, second.data)
  )
}

async function applyNotificationPlan(context: ServiceContext): Promise<void> {
  const { notifications, clock, appInfo } = context.platform
  if ((await notifications.getPermission()) !== 'granted') return
  await configureNotifications(context)

  const state = getSyncState(context)
  const snapshot = readClock(clock)
  const requests = await buildNotificationRequests(context, snapshot)
  const unscheduledRequests = new Map(requests.map(request => [request.id, request]))

  // Cancelling first keeps the pending count within the OS limit throughout.
  for (const pending of await notifications.listPending()) {
    const request = unscheduledRequests.get(pending.id)
    const delayMs = snapshot.nowMs - pending.timestampMs
    const isDelayedAlarm =
      appInfo.os === 'android' && delayMs >= 0 && delayMs < MAX_ANDROID_DELAY_MS
    if (!request && !isDelayedAlarm) await notifications.cancelNotification(pending.id)
    // A force-stop clears Android's alarms but not its pending list, so a cold start trusts neither.
    if (request && !state.isColdStart && isSameRequest(request, pending))
      unscheduledRequests.delete(pending.id)
  }
  for (const request of unscheduledRequests.values()) {
    if (request.timestampMs - clock.getTimestampMs() >= MIN_NOTIFICATION_LEAD_MS) {
      await notifications.scheduleNotification(request)
    }
  }
  state.isColdStart = false
}

/** Makes the OS's pending notifications equal the plan. Calls are serialized and coalesced. */
export function syncNotifications(context: ServiceContext): Promise<void> {
  const state = getSyncState(context)
  state.queuedSync ??= state.enqueueTask(() => {
    state.queuedSync = null
    return applyNotificationPlan(context)
  })
  return state.queuedSync
}

export function startNotificationSync(context: ServiceContext): void {
  function requestSync(): void {
    syncNotifications(context).catch((error: unknown) => recordError(context.platform, error))
  }

  requestSync()
  context.database.subscribe(requestSync)
  context.platform.lifecycle.subscribe(isForeground => {
    if (isForeground) requestSync()
  })
  context.clockStore.subscribe((current, previous) => {
    if (current.today !== previous.today || current.timeZone !== previous.timeZone) requestSync()
  })
}
