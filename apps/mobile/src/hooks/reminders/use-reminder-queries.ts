import type { CalendarDate, TrackedOccurrence } from '@patiyol/shared'
import type { QueryKey, UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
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
  key: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>
): UseQueryResult<Data> {
  const { clockStore } = useServiceContext()
  const query = useLocalQuery(['reminders', ...key], loadData)
  const { refetch } = query
  const keyText = key.join()
  useEffect(() => {
    void refetch({ cancelRefetch: false })
    return clockStore.subscribe(() => void refetch())
  }, [clockStore, keyText, refetch])
  return query
}

export function useTodayListQuery(): UseQueryResult<TodayList> {
  return useReminderQuery(['today'], loadTodayList)
}

export function usePetRemindersQuery(petId: string): UseQueryResult<ReminderSummary[]> {
  return useReminderQuery(['pet', petId], context => listPetReminders(context, petId))
}

export function useReminderSummaryQuery(
  reminderId: string
): UseQueryResult<ReminderSummary | null> {
  return useReminderQuery(['summary', reminderId], context =>
    loadReminderSummary(context, reminderId)
  )
}

export function useMonthOccurrencesQuery(
  reminderId: string,
  monthStart: CalendarDate
): UseQueryResult<TrackedOccurrence[]> {
  return useReminderQuery(['month', reminderId, monthStart], context =>
    listMonthOccurrences(context, { reminderId, monthStart })
  )
}
