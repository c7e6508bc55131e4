import type { UseQueryResult } from '@tanstack/react-query'
import {
  loadNotificationStatus,
  type NotificationStatus,
} from '../../services/notifications/notification-status'
import { useClock } from '../use-clock'
import { useLocalQuery } from '../use-local-data'

/** Read again each minute, because delivery changes the pending list without a commit. */
export function useNotificationStatusQuery(): UseQueryResult<NotificationStatus> {
  return useLocalQuery(['notification-status', useClock()], loadNotificationStatus, {
    keepsPreviousData: true,
  })
}
