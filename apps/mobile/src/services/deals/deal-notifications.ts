import type { SourceNotification } from '../notifications/notification-source'

export function getDealNotifications(): SourceNotification[] {
  return []
}
