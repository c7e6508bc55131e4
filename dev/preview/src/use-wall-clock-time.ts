import { toWallClockTime, type WallClockTime } from '@patiyol/shared'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import type { FakeDevice } from '../../fakes/fake-device'

export function useWallClockTime({ clock, store }: FakeDevice): WallClockTime {
  const getTime = (): WallClockTime => toWallClockTime(clock.getTimestampMs(), clock.getTimeZone())
  // The clock does not report a jump while the app is in the background; the store does.
  useStore(store, getTime)
  return useSyncExternalStore(clock.subscribe, getTime)
}
