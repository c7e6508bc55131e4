import { useQuery } from '@tanstack/react-query'
import type { NotificationPermission } from '../../platform/notifications'
import { requestNotificationPermission } from '../../services/notifications/notification-permission'
import { useServiceContext } from '../use-service-context'

interface NotificationPermissionState {
  /** Undefined until the OS has answered. Read again on each foreground. */
  permission: NotificationPermission | undefined
  requestPermission: () => Promise<void>
}

export function useNotificationPermission(): NotificationPermissionState {
  const context = useServiceContext()
  const query = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => context.platform.notifications.getPermission(),
  })
  return {
    permission: query.data,
    async requestPermission() {
      await requestNotificationPermission(context)
      await query.refetch()
    },
  }
}
