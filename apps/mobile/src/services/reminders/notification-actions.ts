import type { NotificationCategory, NotificationResponse } from '../../platform/notifications'
import type { ServiceContext } from '../context'

export function getReminderCategories(_context: ServiceContext): NotificationCategory[] {
  return []
}

export async function handleReminderAction(
  _context: ServiceContext,
  _response: NotificationResponse
): Promise<void> {}
