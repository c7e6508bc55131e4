import type { Unsubscribe } from '../platform/system'
import { startClockUpdates } from '../store/clock-store'
import { startAccountSync } from './account/account-sync'
import type { ServiceContext } from './context'
import { recordError } from './crash-reports'
import { startDealSync } from './deals/deal-sync'
import { startRevocationSync } from './tags/revocation-sync'

/** Starts the work that a headless launch does not need. */
export function startForegroundServices(context: ServiceContext): Unsubscribe {
  const { platform, clockStore } = context
  platform.backgroundTasks
    .registerPeriodicRefresh()
    .catch((error: unknown) => recordError(platform, error))
  const subscriptions = [
    startClockUpdates(clockStore, platform.clock),
    startAccountSync(context),
    startDealSync(context),
    startRevocationSync(context),
  ]
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
