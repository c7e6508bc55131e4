import type { SourceNotification } from '../notifications/notification-source'

export function getReminderNotifications(): SourceNotification[] {
  return []
}
