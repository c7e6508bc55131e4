import { MINUTE_MS, toCalendarDate, type CalendarDate } from '@patiyol/shared'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock, Unsubscribe } from '../platform/system'

export interface ClockSnapshot {
  nowMs: number
  timeZone: string
  today: CalendarDate
}

export type ClockStore = StoreApi<ClockSnapshot>

export function readClock(clock: Clock): ClockSnapshot {
  const nowMs = clock.getTimestampMs()
  const timeZone = clock.getTimeZone()
  return { nowMs, timeZone, today: toCalendarDate(nowMs, timeZone) }
}

export function createClockStore(clock: Clock): ClockStore {
  return createStore(() => readClock(clock))
}

/** Updates `store` whenever the minute or the time zone changes. */
export function startClockUpdates(store: ClockStore, clock: Clock): Unsubscribe {
  function updateStore(): void {
    const { nowMs, timeZone } = store.getState()
    const isSameMinute =
      Math.floor(nowMs / MINUTE_MS) === Math.floor(clock.getTimestampMs() / MINUTE_MS)
    if (!isSameMinute || timeZone !== clock.getTimeZone()) store.setState(readClock(clock))
  }
  updateStore()
  return clock.subscribe(updateStore)
}
