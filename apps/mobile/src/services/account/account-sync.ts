import { roundDevicePosition, SECOND_MS } from '@patiyol/shared'
import { registerDevice } from '../../api/account'
import { createSerialQueue } from '../../database/serial-queue'
import { getLanguage } from '../../i18n/create-i18n'
import type { Unsubscribe } from '../../platform/system'
import { memoizeByContext, type ServiceContext } from '../context'
import { hasPositionAccess } from '../location/location-access'
import { recordUnexpectedError } from '../server/request-errors'
import { revokeStaleToken } from './account'
import { getApiClient, getSession, isSignedIn } from './session'

const FIX_TIMEOUT_MS = 10 * SECOND_MS

const getRegistrationQueue = memoizeByContext(createSerialQueue)

function isPositionShared({ settingsStore }: ServiceContext): boolean {
  return settingsStore.getState().nearbyAlerts === 'allowed'
}

async function sendRegistration(context: ServiceContext, isNewSession: boolean): Promise<void> {
  const { appInfo, location, notifications } = context.platform
  const pushToken = (await getSession(context)) && (await notifications.getPushToken())
  if (!pushToken) return
  const isFixExpected = isPositionShared(context) && hasPositionAccess(await location.getAccess())
  const fix = isFixExpected ? await location.getCurrentFix(FIX_TIMEOUT_MS) : null
  // A request without a position deletes the stored one, so a timeout would turn the alerts off.
  const wouldLosePosition = isFixExpected && !fix && !isNewSession
  if (wouldLosePosition || !isSignedIn(context)) return
  await registerDevice(getApiClient(context), {
    pushToken,
    platform: appInfo.os,
    language: getLanguage(context.i18n),
    ...(fix && isPositionShared(context) && roundDevicePosition(fix)),
  })
}

/** Brings the server's record of this device up to date. Never rejects. */
export async function syncAccount(
  context: ServiceContext,
  { isNewSession = false } = {}
): Promise<void> {
  await revokeStaleToken(context)
  await getRegistrationQueue(context)(() => sendRegistration(context, isNewSession)).catch(
    (error: unknown) => recordUnexpectedError(context, error)
  )
}

export function startAccountSync(context: ServiceContext): Unsubscribe {
  const { lifecycle, connectivity } = context.platform
  function syncInForeground(): void {
    if (lifecycle.isForeground() && connectivity.isOnline()) void syncAccount(context)
  }

  syncInForeground()
  const subscriptions = [
    lifecycle.subscribe(syncInForeground),
    connectivity.subscribe(syncInForeground),
    context.settingsStore.subscribe((current, previous) => {
      const isNewSession = current.userId !== previous.userId
      if (
        isNewSession ||
        current.nearbyAlerts !== previous.nearbyAlerts ||
        current.language !== previous.language
      )
        void syncAccount(context, { isNewSession })
    }),
  ]
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
