import type { LocationFix } from '@patiyol/shared'
import type { ClockControls } from './clock'
import type { DeviceStore, RouteReplay } from './device-state'
import { BUILT_IN_ROUTES, type BuiltInRouteName } from './routes'

const STEP_INTERVAL_MS = 250
const MAX_BATCH_DURATION_MS = 10_000
const MAX_BACKDATING_MS = 120_000

export interface ReplayControls {
  /**
   * Moves the clock and the position along `route`, at `speed` times real time (default: instant),
   * and resolves after the last fix. During a walk the clock then holds until tracking stops.
   */
  replayRoute(route: BuiltInRouteName | LocationFix[], speed?: RouteReplay['speed']): Promise<void>
  /** As `replayRoute`, without waiting for the last fix. */
  startReplay(route: BuiltInRouteName | LocationFix[], speed: number): void
  setReplaySpeed(speed: RouteReplay['speed']): void
  /** Continues the replay that a relaunch interrupted. */
  resumeReplay(): Promise<void>
  /** Discards the remaining fixes and releases the clock. */
  stopReplay(): void
}

export function createRouteReplay(
  store: DeviceStore,
  clock: ClockControls,
  emitFixes: (fixes: LocationFix[]) => Promise<void>
): ReplayControls {
  function stopReplay(): void {
    const { replay } = store.getState()
    store.setState({ replay: null })
    if (replay?.shouldRunClock) clock.runClock()
  }

  /** The first route of a walk is dated from its start, so that both have the same duration. */
  function getStartTimestampMs(): number {
    const { tracking } = store.getState()
    const nowMs = clock.getTimestampMs()
    const isNewWalk =
      tracking && !tracking.hasFixes && Math.abs(nowMs - tracking.startedAtMs) <= MAX_BACKDATING_MS
    return isNewWalk ? tracking.startedAtMs : nowMs
  }

  async function emitNextBatch(replay: RouteReplay, durationMs: number): Promise<void> {
    const { fixes, nextIndex } = replay
    const nowMs = clock.getTimestampMs()
    const laterIndex = fixes.findIndex(
      (fix, index) => index >= nextIndex && fix.t > nowMs + durationMs
    )
    const endIndex = laterIndex === -1 ? fixes.length : laterIndex
    const remainingMs = Math.max(0, (fixes.at(-1)?.t ?? nowMs) - nowMs)
    clock.advanceClock(laterIndex === -1 ? remainingMs : durationMs)
    await emitFixes(fixes.slice(nextIndex, endIndex))
    // Stored after delivery: a relaunch repeats an interrupted batch, as the OS can.
    store.setState(({ replay: current }) =>
      current?.fixes === fixes ? { replay: { ...current, nextIndex: endIndex } } : {}
    )
  }

  async function resumeReplay(): Promise<void> {
    const fixes = store.getState().replay?.fixes
    let previousStepMs = Date.now()
    let dueDurationMs = 0
    for (;;) {
      const { replay, tracking } = store.getState()
      if (!replay || replay.fixes !== fixes) return
      if (replay.nextIndex === fixes.length) return tracking ? undefined : stopReplay()
      if (replay.speed === 'instant') {
        await emitNextBatch(replay, MAX_BATCH_DURATION_MS)
      } else if (dueDurationMs > 0) {
        const durationMs = Math.min(dueDurationMs, MAX_BATCH_DURATION_MS)
        dueDurationMs -= durationMs
        await emitNextBatch(replay, durationMs)
      } else {
        await new Promise(resolve => setTimeout(resolve, STEP_INTERVAL_MS))
        // The limit slows the replay on a machine that cannot keep up with it.
        const elapsedMs = Math.min(Date.now() - previousStepMs, 4 * STEP_INTERVAL_MS)
        previousStepMs = Date.now()
        dueDurationMs = Math.round(elapsedMs * replay.speed)
      }
    }
  }

  async function replayRoute(
    route: BuiltInRouteName | LocationFix[],
    speed: RouteReplay['speed'] = 'instant'
  ): Promise<void> {
    const sourceFixes = typeof route === 'string' ? BUILT_IN_ROUTES[route].fixes : route
    const { replay, heldTimestampMs } = store.getState()
    const shouldRunClock = replay?.shouldRunClock ?? heldTimestampMs === null
    clock.holdClock()
    const offsetMs = getStartTimestampMs() - (sourceFixes[0]?.t ?? 0)
    const fixes = sourceFixes.map(fix => ({ ...fix, t: fix.t + offsetMs }))
    store.setState({ replay: { fixes, nextIndex: 0, speed, shouldRunClock } })
    await resumeReplay()
  }

  return {
    replayRoute,
    startReplay: (route, speed) => void replayRoute(route, speed),
    setReplaySpeed: speed =>
      store.setState(({ replay }) => ({ replay: replay && { ...replay, speed } })),
    resumeReplay,
    stopReplay,
  }
}
