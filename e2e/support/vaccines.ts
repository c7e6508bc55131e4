import type { Locator, Page } from '@playwright/test'
import { toWallClockTime } from '@patiyol/shared'
import type { DeviceDriver } from './app-driver'

/** A string matches the whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click()
}

/** The Istanbul times of the pending notifications whose title contains `titlePart`. */
export async function listPendingTimes(device: DeviceDriver, titlePart: string): Promise<string[]> {
  return (await device.listPendingNotifications())
    .filter(({ title }) => title.includes(titlePart))
    .map(({ timestampMs }) => toWallClockTime(timestampMs, 'Europe/Istanbul'))
}
