import { afterEach, beforeEach, expect, jest } from '@jest/globals'
import {
  cleanupAsync,
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { readFile } from 'node:fs/promises'
import { format } from 'node:util'
import { Platform } from 'react-native'
import { createFakePlatform, disposeFakePlatforms } from '../../../dev/fakes/node/fake-platform'
import {
  createSeededPlatform,
  type SeededPlatform,
  type SeedOptions,
} from '../../../dev/fakes/node/seeded-platform'
import { SIMULATED_WRITE_ERROR } from '../../../dev/fakes/sqlite-faults'
import { App } from '../src/App'
import { createAppRuntime } from '../src/services/app-runtime'
import { overlayStore } from '../src/store/overlay-store'
import { FAKE_VIEWS } from './fake-views'

declare function loadCanvasKit(): Promise<void>

interface RenderOptions extends SeedOptions {
  /** The `patiyol://` link that launches the app. */
  url?: string | ((seeded: SeededPlatform) => string)
}

const errors: string[] = []

/** Returns the console errors and crash reports so far, which then no longer fail the test. */
export function takeErrors(): string[] {
  return errors.splice(0)
}

// With a cold cache, one wait can include the transform of lazily imported modules such as Skia.
configure({ asyncUtilTimeout: 120_000 })

beforeEach(() => {
  // The whole app runs, with real I/O, so its updates cannot all be inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    if (!String(args[0]).includes('not wrapped in act')) errors.push(format(...args))
  })
})

afterEach(async () => {
  await cleanupAsync()
  disposeFakePlatforms()
  overlayStore.setState(overlayStore.getInitialState())
  expect(takeErrors().filter(error => !error.includes(SIMULATED_WRITE_ERROR))).toEqual([])
})

/** Seeds a fake platform, and renders a cold start of the real app on it. */
export async function renderApp({ url, ...options }: RenderOptions = {}): Promise<SeededPlatform> {
  const seeded = await createSeededPlatform({ os: Platform.OS as 'ios' | 'android', ...options })
  const platform = createFakePlatform({
    directory: seeded.platform.directory,
    views: options.views ?? FAKE_VIEWS,
    graphics: { loadSkia: loadCanvasKit, loadAssetBytes: assetPath => readFile(String(assetPath)) },
  })
  const testName = expect.getState().currentTestName
  platform.recordings.subscribe(({ crashes }, previous) => {
    // Work that outlives its test fails on the closed database; that is not the next test's fault.
    if (expect.getState().currentTestName === testName)
      errors.push(...crashes.slice(previous.crashes.length))
  })
  if (url) platform.controls.openDeepLink(typeof url === 'string' ? url : url(seeded))

  const runtime = createAppRuntime(platform)
  const context = await runtime.getContext()
  await renderAsync(<App runtime={runtime} />)
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0))
  return { platform, context, pets: seeded.pets }
}
