import type { Clock } from '@patiyol/mobile/src/platform/system'
import { subscribeToField, type DeviceStore } from './device-state'

const TICK_INTERVAL_MS = 1000

export interface ClockControls {
  getTimestampMs(): number
  setTimestampMs(timestampMs: number): void
  advanceClock(durationMs: number): void
  setTimeZone(timeZone: string): void
  holdClock(): void
  runClock(): void
}

export interface FakeClock {
  adapter: Clock
  controls: ClockControls
  /** Unlike `Clock.subscribe`, this also fires while the app is in the background. */
  subscribeToTicks(listener: () => void): () => void
}

export function createFakeClock(store: DeviceStore): FakeClock {
  const listeners = new Set<() => void>()
  let tickTimer: ReturnType<typeof setInterval> | undefined

  function emitTick(): void {
    for (const listener of [...listeners]) listener()
  }

  function subscribeToTicks(listener: () => void): () => void {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }

  function getTimestampMs(): number {
    const { heldTimestampMs, clockOffsetMs } = store.getState()
    return heldTimestampMs ?? Date.now() + clockOffsetMs
  }

  function setTimestampMs(timestampMs: number): void {
    store.setState(({ heldTimestampMs }) =>
      heldTimestampMs === null
        ? { clockOffsetMs: timestampMs - Date.now() }
        : { heldTimestampMs: timestampMs }
    )
    emitTick()
  }

  function runClock(): void {
    store.setState({ clockOffsetMs: getTimestampMs() - Date.now(), heldTimestampMs: null })
    clearInterval(tickTimer)
    tickTimer = setInterval(emitTick, TICK_INTERVAL_MS)
  }

  if (store.getState().heldTimestampMs === null) runClock()
  subscribeToField(store, 'timeZone', emitTick)
  subscribeToField(store, 'isForeground', emitTick)

  return {
    subscribeToTicks,
    adapter: {
      getTimestampMs,
      getTimeZone: () => store.getState().timeZone,
      subscribe: listener =>
        subscribeToTicks(() => {
          if (store.getState().isForeground) listener()
        }),
    },
    controls: {
      getTimestampMs,
      setTimestampMs,
      advanceClock: durationMs => setTimestampMs(getTimestampMs() + durationMs),
      setTimeZone: timeZone => store.setState({ timeZone }),
      holdClock() {
        clearInterval(tickTimer)
        store.setState({ heldTimestampMs: getTimestampMs() })
      },
      runClock,
    },
  }
}
