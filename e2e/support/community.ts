import type { Page } from '@playwright/test'
import jsQR from 'jsqr'
import sharp from 'sharp'
import type { AppDriver } from './app-driver'
import type { TestBackend } from './backend'
import { expect } from './fixtures'
import { getButton } from './map'

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click()
}

export async function createPhotoFile(background: string) {
  const image = sharp({ create: { width: 2000, height: 1000, channels: 3, background } })
  return {
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await image.jpeg().toBuffer(),
  }
}

/** Reads only dark on light, as many scanners do. */
export async function decodeQrImage(image: Buffer) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  })?.data
}

export async function waitForDevices(backend: TestBackend, deviceCount: number) {
  const pool = backend.context.database.$client
  await expect.poll(async () => (await pool.query('TABLE devices')).rowCount).toBe(deviceCount)
}

/** Waits for the only push that the backend sends to `app`, and returns a function that taps it. */
export async function waitForPush(backend: TestBackend, app: AppDriver) {
  const { pushToken } = await app.device.getState()
  const listPushes = () => backend.pushSender.messages.filter(({ token }) => token === pushToken)
  await expect.poll(listPushes).toHaveLength(1)
  const { payload } = listPushes()[0]!
  return { text: `${payload.title} ${payload.body}`, tapPush: () => app.device.tapPush(payload) }
}
