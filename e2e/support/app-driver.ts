import type { Page } from '@playwright/test'
import type { DeviceControls } from '../../dev/fakes/fake-device'

const LAUNCH_TIMEOUT_MS = 90_000

/** The controls of the preview's simulated phone, called through the page. */
export type DeviceDriver = {
  [Name in keyof DeviceControls]: (
    ...args: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>
}

export interface AppDriver {
  page: Page
  device: DeviceDriver
  /** Kills and relaunches the app. Recordings start empty again. */
  reloadApp(): Promise<void>
  /** Confirms `YYYY-MM-DD` or `HH:mm` in the open picker. */
  pickDateTime(value: string): Promise<void>
  /** Runs `openPicker`, and answers the photo or document picker that it opens. */
  pickFiles(
    openPicker: () => Promise<unknown>,
    files: Parameters<Page['setInputFiles']>[1]
  ): Promise<void>
  /** `position` is relative to the visible map, and defaults to its centre. */
  longPressMap(position?: { x: number; y: number }): Promise<void>
  scanQrCode(text: string): Promise<void>
  /** Returns the console errors and crash reports so far, which then no longer fail the test. */
  takeErrors(): string[]
}

export async function waitForApp(page: Page): Promise<void> {
  const firstControl = page.locator('#phone-screen :is(button, [role=button], [role=tab])').first()
  await firstControl.waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS })
}

/** Makes requests to the backend fail, as they do on a phone without a connection. */
export async function setBackendReachable(
  page: Page,
  apiUrl: string,
  isReachable: boolean
): Promise<void> {
  await page.unroute(`${apiUrl}/**`)
  if (!isReachable) await page.route(`${apiUrl}/**`, route => route.abort('internetdisconnected'))
}

function createDeviceDriver(page: Page, apiUrl: string): DeviceDriver {
  async function callControl(name: keyof DeviceControls, args: unknown[]): Promise<unknown> {
    if (name === 'setOnline') await setBackendReachable(page, apiUrl, args[0] === true)
    return page.evaluate(
      call => Reflect.apply(window.patiyolControls[call.name], undefined, call.args),
      { name, args }
    )
  }
  return new Proxy({} as DeviceDriver, {
    // Without the `then` case, returning the driver from an async function would call it.
    get: (_target, name: keyof DeviceControls | 'then') =>
      name === 'then' ? undefined : (...args: unknown[]) => callControl(name, args),
  })
}

export function createAppDriver(page: Page, apiUrl: string): AppDriver {
  const errors: string[] = []
  page.on('pageerror', error => errors.push(error.stack || error.message))
  page.on('console', message => {
    const { url } = message.location()
    // Chromium logs each refused or failed request, including those that the app handles.
    const isBackendFailure =
      url.startsWith(`${apiUrl}/`) || `${url} ${message.text()}`.includes('/socket.io/?')
    if (message.type() === 'error' && !isBackendFailure) errors.push(`${message.text()} (${url})`)
  })

  return {
    page,
    device: createDeviceDriver(page, apiUrl),
    async reloadApp() {
      await page.reload()
      await waitForApp(page)
    },
    async pickDateTime(value) {
      const input = page.getByTestId('date-time-picker')
      await input.fill(value)
      await input.press('Enter')
    },
    async pickFiles(openPicker, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
      await fileChooser.setFiles(files)
    },
    longPressMap: position =>
      page
        .getByTestId('map-view')
        .filter({ visible: true })
        .last()
        .click({ button: 'right', position }),
    async scanQrCode(text) {
      const input = page.getByLabel('QR code text')
      await input.fill(text)
      await input.press('Enter')
    },
    takeErrors: () => errors.splice(0),
  }
}
