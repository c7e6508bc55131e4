import type { NotificationRequest } from '../../platform/notifications'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { TRUNCATION_NOTICE_ID } from './notification-requests'
import { syncNotifications } from './sync-notifications'

export interface NotificationStatus {
  /** Soonest first, without the truncation notice. */
  upcoming: NotificationRequest[]
  /** Every notification before this time is pending. Null when nothing is. */
  scheduledUntilMs: number | null
  isTruncated: boolean
  hasSyncFailed: boolean
}

/** Reports what the OS holds after a sync, which can differ from the plan. */
export async function loadNotificationStatus(context: ServiceContext): Promise<NotificationStatus> {
  const { platform } = context
  let hasSyncFailed = false
  await syncNotifications(context).catch((error: unknown) => {
    recordError(platform, error)
    hasSyncFailed = true
  })

  const nowMs = platform.clock.getTimestampMs()
  const pending = (await platform.notifications.listPending())
    .filter(request => request.timestampMs > nowMs)
    .sort((first, second) => first.timestampMs - second.timestampMs)
  const notice = pending.find(request => request.id === TRUNCATION_NOTICE_ID)
  return {
    upcoming: pending.filter(request => request !== notice),
    scheduledUntilMs: (notice ?? pending.at(-1))?.timestampMs ?? null,
    isTruncated: notice !== undefined,
    hasSyncFailed,
  }
}
