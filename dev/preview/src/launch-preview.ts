import { createAppRuntime, type AppRuntime } from '@patiyol/mobile/src/services/app-runtime'
import type { FakeDevice } from '../../fakes/fake-device'
import { createBrowserDevice } from './platform/browser-device'
import { loadDeviceState, persistDeviceState } from './platform/persistence'

export interface Preview {
  device: FakeDevice
  runtime: AppRuntime
}

/** SQLite's file lock admits one tab. The lock is held until this tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks.request('patiyol-preview', () => new Promise(() => resolve())).catch(reject)
  })
}

export async function launchPreview(onLockAcquired: () => void): Promise<Preview> {
  await acquireTabLock()
  onLockAcquired()
  const device = createBrowserDevice(await loadDeviceState())
  persistDeviceState(device.store)
  const runtime = createAppRuntime(device)

  const launchUrl = new URLSearchParams(location.search).get('url')
  if (launchUrl) device.controls.openDeepLink(launchUrl)
  history.replaceState(null, '', location.pathname)

  void device.controls.resumeReplay()
  window.patiyolControls = device.controls
  return { device, runtime }
}
