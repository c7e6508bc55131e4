import sharp from 'sharp'
import { expect, expectAccessible, test } from './support/fixtures'

test('the control panel loads samples, moves the clock, opens a link and erases', async ({
  launchApp,
}) => {
  const { page, device } = await launchApp({
    isOnboarded: false,
    viewport: { width: 1280, height: 900 },
  })
  const screen = page.getByRole('main')
  const panel = page.getByRole('complementary')

  await panel.getByRole('button', { name: 'Load sample pets' }).click()
  await expect(screen.getByText('Pamuk').first()).toBeVisible()
  await expectAccessible(page)

  await panel.getByRole('switch', { name: 'Hold the clock' }).check()
  await panel.getByLabel('Time zone').selectOption('America/New_York')
  await panel.getByLabel('Date and time').fill('2027-07-10T09:00')
  await panel.getByRole('button', { name: 'Set clock' }).click()
  await expect.poll(device.getTimestampMs).toBe(Date.parse('2027-07-10T13:00Z'))

  await panel.getByLabel('Deep link').fill('patiyol://settings')
  await panel.getByRole('button', { name: 'Open link' }).click()
  await expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible()

  page.on('dialog', dialog => dialog.accept())
  await panel.getByRole('button', { name: 'Erase' }).click()
  await expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible()
})

test('a reload keeps the records, the photos and the state of the phone', async ({ launchApp }) => {
  const { page, device, pickDateTime, pickFiles, reloadApp } = await launchApp({
    isClockHeld: true,
  })
  const buffer = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer()

  await page.getByRole('button', { name: 'Add your first pet' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Boncuk')
  await pickFiles(() => page.getByRole('button', { name: /photo/i }).first().click(), {
    name: 'boncuk.png',
    mimeType: 'image/png',
    buffer,
  })
  await expect(page.locator('img[src^="blob:"]')).toBeVisible()
  await page.getByRole('button', { name: /^Birth date:/ }).click()
  await pickDateTime('2024-05-07')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden()
  await device.advanceClock(3_600_000)
  await device.setPosition({ lat: 41, lng: 29 })

  await reloadApp()

  await expect(page.getByText('Boncuk').first()).toBeVisible()
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 1600)
  expect(await device.getState()).toMatchObject({
    heldTimestampMs: Date.parse('2027-03-10T11:00+03:00'),
    position: { lat: 41, lng: 29 },
  })

  const secondTab = await page.context().newPage()
  await secondTab.goto(page.url())
  await expect(secondTab.getByText('Patiyol is open in another tab')).toBeVisible()
  await page.close()
  await expect(secondTab.getByText('Boncuk').first()).toBeVisible()
})
