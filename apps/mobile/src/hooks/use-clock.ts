import type { CalendarDate } from '@patiyol/shared'
import { useStore } from 'zustand'
import type { ClockSnapshot } from '../store/clock-store'
import { useServiceContext } from './use-service-context'

/** Re-renders once a minute. */
export function useClock(): ClockSnapshot {
  return useStore(useServiceContext().clockStore)
}

/** Re-renders at midnight. */
export function useToday(): CalendarDate {
  return useStore(useServiceContext().clockStore, state => state.today)
}
