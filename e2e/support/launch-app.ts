import type { Pet } from '@patiyol/mobile/src/database/schema/pets'
import { toTimestampMs, type WallClockTime } from '@patiyol/shared'
import type { Browser, ViewportSize } from '@playwright/test'
import { DEFAULT_TIME_ZONE } from '../../dev/fakes/device-state'
import { createSeededPlatform, type SeedOptions } from '../../dev/fakes/node/seeded-platform'
import { createAppDriver, setBackendReachable, waitForApp, type AppDriver } from './app-driver'
import type { PreviewServer } from './preview-server'

export interface LaunchOptions extends Omit<SeedOptions, 'timestampMs' | 'views' | 'graphics'> {
  /**
   * Epoch milliseconds, or `YYYY-MM-DDTHH:mm` in `timeZone`. Defaults to the real time when there
   * is an `apiUrl`, and otherwise to `DEFAULT_TIMESTAMP_MS`.
   */
  timestamp?: number | WallClockTime
  isClockHeld?: boolean
  /** Defaults to true, which removes the waits for transitions. */
  isMotionReduced?: boolean
  viewport?: ViewportSize
  /** The `patiyol://` link that launches the app. */
  url?: string
}

export interface LaunchedApp extends AppDriver {
  pets: Pet[]
}

/** Seeds a device in Node, and opens it in a new browser context. */
export async function launchPreviewApp(
  browser: Browser,
  server: PreviewServer,
  {
    apiUrl,
    timeZone = DEFAULT_TIME_ZONE,
    timestamp = apiUrl ? Date.now() : undefined,
    isClockHeld = false,
    isMotionReduced = true,
    viewport = { width: 390, height: 844 },
    url,
    ...seedOptions
  }: LaunchOptions = {}
): Promise<LaunchedApp> {
  const startedAtMs = Date.now()
  const timestampMs = typeof timestamp === 'string' ? toTimestampMs(timestamp, timeZone) : timestamp
  const { platform, pets } = await createSeededPlatform({
    ...seedOptions,
    apiUrl,
    timeZone,
    timestampMs,
  })
  const state = {
    ...platform.controls.getState(),
    apiUrl: apiUrl ?? `${server.url}/no-backend`,
    ...(!isClockHeld && {
      heldTimestampMs: null,
      clockOffsetMs: platform.clock.getTimestampMs() - startedAtMs,
    }),
  }
  const launchUrl = await server.publishSnapshot(platform, state).finally(platform.dispose)
  if (url) launchUrl.searchParams.set('url', url)

  const context = await browser.newContext({
    viewport,
    locale: state.language,
    timezoneId: timeZone,
    reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
  })
  const page = await context.newPage()
  const driver = createAppDriver(page, state.apiUrl)
  if (apiUrl) await setBackendReachable(page, apiUrl, state.isOnline)
  await page.goto(launchUrl.href)
  await waitForApp(page).catch((cause: unknown) => {
    throw new Error(`the app did not start: ${driver.takeErrors().join('\n')}`, { cause })
  })
  return { ...driver, pets }
}
