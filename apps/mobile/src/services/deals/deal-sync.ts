import type { Unsubscribe } from '../../platform/system'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { recordUnexpectedError } from '../server/request-errors'
import { refreshDealCatalog } from './deal-catalog'
import { getDealNotifications } from './deal-notifications'

async function refreshIfReminderPending(context: ServiceContext): Promise<void> {
  const clock = readClock(context.platform.clock)
  const reminders = await getDealNotifications(context, clock)
  if (reminders.some(({ timestampMs }) => timestampMs > clock.nowMs))
    await refreshDealCatalog(context)
}

/** Cancels or moves the reminder of a withdrawn or extended deal without a visit to the Deals tab. */
export function startDealSync(context: ServiceContext): Unsubscribe {
  function requestRefresh(isForeground: boolean): void {
    if (!isForeground) return
    refreshIfReminderPending(context).catch((error: unknown) =>
      recordUnexpectedError(context, error)
    )
  }
  requestRefresh(true)
  return context.platform.lifecycle.subscribe(requestRefresh)
}
