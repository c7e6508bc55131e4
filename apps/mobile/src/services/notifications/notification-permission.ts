import type { NotificationPermission } from '../../platform/notifications'
import type { ServiceContext } from '../context'
import { configureNotifications } from './notification-configuration'
import { syncNotifications } from './sync-notifications'

/** Shows the system prompt or, after an earlier refusal, the app's page in the system settings. */
export async function requestNotificationPermission(
  context: ServiceContext
): Promise<NotificationPermission> {
  const { notifications, links } = context.platform
  if ((await notifications.getPermission()) === 'denied') {
    await links.openAppSettings()
    return 'denied'
  }
  await configureNotifications(context)
  const permission = await notifications.requestPermission()
  await syncNotifications(context)
  return permission
}
