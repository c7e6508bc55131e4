import type { LocationAccess, LocationProvider } from '@patiyol/mobile/src/platform/location'
import type { Coordinates, LocationFix } from '@patiyol/shared'
import type { ClockControls } from './clock'
import type { DeviceStore } from './device-state'
import { createRouteReplay, type ReplayControls } from './route-replay'

const PRECISE_ACCURACY_M = 5
const APPROXIMATE_ACCURACY_M = 3000

export interface LocationControls extends ReplayControls {
  /** `promptResult` is the user's answer when the app asks while it is `undetermined`. */
  setLocationAccess(access: LocationAccess, promptResult?: LocationAccess): void
  /** Null removes the GPS signal. */
  setPosition(position: Coordinates | null): Promise<void>
  /** Delivers one batch with its own timestamps and leaves the clock unchanged. */
  emitFixes(fixes: LocationFix[]): Promise<void>
}

export function createFakeLocation(
  store: DeviceStore,
  clock: ClockControls,
  runLocationTask: (fixes: LocationFix[]) => Promise<void>
): { adapter: LocationProvider; controls: LocationControls } {
  const watchers = new Set<(fix: LocationFix) => void>()

  function applyAccess(fixes: LocationFix[]): LocationFix[] {
    const { locationAccess } = store.getState()
    if (locationAccess === 'granted') return fixes
    if (locationAccess !== 'approximate') return []
    return fixes.map(fix => ({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M }))
  }

  function getCurrentFix(): LocationFix | null {
    const { position } = store.getState()
    if (!position) return null
    const t = clock.getTimestampMs()
    return (
      applyAccess([{ ...position, t, accuracyM: PRECISE_ACCURACY_M, speedMps: null }])[0] ?? null
    )
  }

  async function emitFixes(sourceFixes: LocationFix[]): Promise<void> {
    const lastFix = sourceFixes.at(-1)
    if (lastFix) store.setState({ position: { lat: lastFix.lat, lng: lastFix.lng } })
    const fixes = applyAccess(sourceFixes)
    if (fixes.length === 0) return
    const { isForeground, tracking } = store.getState()
    if (isForeground) for (const watcher of [...watchers]) fixes.forEach(fix => watcher(fix))
    if (!tracking) return
    store.setState({ tracking: { ...tracking, hasFixes: true } })
    await runLocationTask(fixes)
  }

  const replayControls = createRouteReplay(store, clock, emitFixes)

  const adapter: LocationProvider = {
    getAccess: async () => store.getState().locationAccess,
    async requestAccess() {
      const { locationAccess, locationPromptResult } = store.getState()
      if (locationAccess === 'undetermined')
        store.setState({ locationAccess: locationPromptResult })
      return store.getState().locationAccess
    },
    getCurrentFix: async () => getCurrentFix(),
    watchFixes(listener) {
      watchers.add(listener)
      void Promise.resolve().then(() => {
        const fix = getCurrentFix()
        if (fix && watchers.has(listener)) listener(fix)
      })
      return () => void watchers.delete(listener)
    },
    async startTracking() {
      const { locationAccess, isForeground, tracking } = store.getState()
      if (locationAccess !== 'granted' && locationAccess !== 'approximate') {
        throw new Error(`startTracking requires location access, which is ${locationAccess}`)
      }
      if (!isForeground) throw new Error('startTracking requires the app to be in the foreground')
      store.setState({
        tracking: tracking ?? { startedAtMs: clock.getTimestampMs(), hasFixes: false },
      })
    },
    async stopTracking() {
      if (!store.getState().tracking) return
      store.setState({ tracking: null })
      replayControls.stopReplay()
    },
    isTracking: async () => store.getState().tracking !== null,
  }

  const controls: LocationControls = {
    ...replayControls,
    emitFixes,
    setLocationAccess: (locationAccess, locationPromptResult = 'granted') =>
      store.setState({ locationAccess, locationPromptResult }),
    async setPosition(position) {
      store.setState({ position })
      const fix = getCurrentFix()
      if (fix) await emitFixes([fix])
    },
  }

  return { adapter, controls }
}
