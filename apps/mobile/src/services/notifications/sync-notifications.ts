import { HOUR_MS, MIN_NOTIFICATION_LEAD_MS, NOTIFICATION_BUDGETS } from '@patiyol/shared'
import { shallow } from 'zustand/vanilla/shallow'
import { createSerialQueue } from '../../database/serial-queue'
import type { NotificationRequest } from '../../platform/notifications'
import { readClock } from '../../store/clock-store'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { dismissObsoleteNotifications } from './dismiss-notifications'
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

function isSameRequest(
  first: NotificationRequest,
  second: NotificationRequest | undefined
): boolean {
  return (
    second !== undefined &&
    COMPARED_FIELDS.every(field => first[field] === second[field]) &&
    shallow(first.data, second.data)
  )
}

/** Attempts every operation, so that one refusal does not drop the ones after it. */
async function runOperations(operations: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = []
  for (const operation of operations)
    await operation().catch((error: unknown) => errors.push(error))
  if (errors.length > 0) throw errors[0]
}

/** Android requests whose time has passed, and which the OS may still deliver. */
function getDelayedAlarms(
  pendingRequests: NotificationRequest[],
  nowMs: number
): NotificationRequest[] {
  return pendingRequests
    .filter(({ timestampMs }) => timestampMs <= nowMs && nowMs - timestampMs < MAX_ANDROID_DELAY_MS)
    .slice(0, NOTIFICATION_BUDGETS.android / 2)
}

async function applyNotificationPlan(context: ServiceContext): Promise<void> {
  const { notifications, clock, appInfo } = context.platform
  const isGranted = (await notifications.getPermission()) === 'granted'
  const pendingRequests = await notifications.listPending()
  // Stale requests are cancelled even without permission: it can return while the app is closed.
  if (!isGranted && pendingRequests.length === 0) return
  if (isGranted) await configureNotifications(context)

  const state = getSyncState(context)
  const snapshot = readClock(clock)
  const delayedAlarms =
    appInfo.os === 'android' ? getDelayedAlarms(pendingRequests, snapshot.nowMs) : []
  const requests = await buildNotificationRequests(context, snapshot, delayedAlarms)

  const retainedIds = new Set(requests.map(({ id }) => id))
  const staleRequests = pendingRequests.filter(({ id }) => !retainedIds.has(id))
  // A force-stop clears Android's alarms but not its pending list, so a cold start trusts neither.
  const scheduledRequests = new Map(
    state.isColdStart ? [] : pendingRequests.map(request => [request.id, request])
  )
  const missingRequests = requests.filter(
    request => isGranted && !isSameRequest(request, scheduledRequests.get(request.id))
  )

  // Cancelling first keeps the pending count within the OS limit throughout.
  await runOperations([
    ...staleRequests.map(request => () => notifications.cancelNotification(request.id)),
    ...missingRequests.map(request => async () => {
      if (request.timestampMs - clock.getTimestampMs() < MIN_NOTIFICATION_LEAD_MS) return
      await notifications.scheduleNotification(request)
    }),
  ])
  if (isGranted) state.isColdStart = false
}

/** Makes the OS's pending notifications equal the plan. Calls are serialized and coalesced. */
export function syncNotifications(context: ServiceContext): Promise<void> {
  const state = getSyncState(context)
  state.queuedSync ??= state.enqueueTask(() => {
    state.queuedSync = null
    return runOperations([
      () => applyNotificationPlan(context),
      () => dismissObsoleteNotifications(context),
    ])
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
