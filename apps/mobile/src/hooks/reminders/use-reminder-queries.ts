import type { CalendarDate, TrackedOccurrence } from '@patiyol/shared'
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { LOCAL_QUERY_ROOT } from '../../providers/query-client'
import type { ServiceContext } from '../../services/context'
import {
  listMonthOccurrences,
  listPetReminders,
  loadReminderSummary,
  loadTodayList,
  type ReminderSummary,
  type TodayList,
} from '../../services/reminders/reminder-queries'
import { useLocalQuery } from '../use-local-data'
import { useServiceContext } from '../use-service-context'

/** A status depends on the time, so the query also runs on mount and on each minute's change. */
function useReminderQuery<Data>(
  key: string,
  loadData: (context: ServiceContext) => Promise<Data>
): UseQueryResult<Data> {
  const { clockStore } = useServiceContext()
  const queryClient = useQueryClient()
  const query = useLocalQuery(['reminders', key], loadData)
  useEffect(() => {
    const filters = { queryKey: [LOCAL_QUERY_ROOT, 'reminders', key] }
    void queryClient.invalidateQueries(filters, { cancelRefetch: false })
    return clockStore.subscribe(() => {
      // Invalidation alone would keep a first fetch that read the earlier time.
      void queryClient.cancelQueries(filters)
      void queryClient.invalidateQueries(filters)
    })
  }, [clockStore, key, queryClient])
  return query
}

export function useTodayListQuery(): UseQueryResult<TodayList> {
  return useReminderQuery('today', loadTodayList)
}

export function usePetRemindersQuery(petId: string): UseQueryResult<ReminderSummary[]> {
  return useReminderQuery(`pet/${petId}`, context => listPetReminders(context, petId))
}

export function useReminderSummaryQuery(
  reminderId: string
): UseQueryResult<ReminderSummary | null> {
  return useReminderQuery(`summary/${reminderId}`, context =>
    loadReminderSummary(context, reminderId)
  )
}

export function useMonthOccurrencesQuery(
  reminderId: string,
  monthStart: CalendarDate
): UseQueryResult<TrackedOccurrence[]> {
  return useReminderQuery(`month/${reminderId}/${monthStart}`, context =>
    listMonthOccurrences(context, { reminderId, monthStart })
  )
}
