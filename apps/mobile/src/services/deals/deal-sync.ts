import type { Unsubscribe } from '../../platform/system'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { recordUnexpectedError } from '../server/request-errors'
import { refreshDealCatalog } from './deal-catalog'
import { hasDealCatalog } from './deal-catalog-file'
import { getDealNotifications } from './deal-notifications'

async function hasPendingReminder(context: ServiceContext): Promise<boolean> {
  const clock = readClock(context.platform.clock)
  const reminders = await getDealNotifications(context, clock)
  return reminders.some(({ timestampMs }) => timestampMs > clock.nowMs)
}

async function refreshCatalogIfNeeded(context: ServiceContext): Promise<void> {
  if ((await hasPendingReminder(context)) || !(await hasDealCatalog(context.platform.files)))
    await refreshDealCatalog(context)
}

/**
 * Without a visit to the Deals tab, downloads the first catalog, and cancels or moves the reminder
 * of a withdrawn or extended deal.
 */
export function startDealSync(context: ServiceContext): Unsubscribe {
  function requestRefresh(isForeground: boolean): void {
    if (!isForeground || !context.settingsStore.getState().isOnboarded) return
    refreshCatalogIfNeeded(context).catch((error: unknown) => recordUnexpectedError(context, error))
  }
  requestRefresh(true)
  const subscriptions = [
    context.platform.lifecycle.subscribe(requestRefresh),
    context.settingsStore.subscribe((current, previous) => {
      if (current.isOnboarded !== previous.isOnboarded) requestRefresh(true)
    }),
  ]
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
