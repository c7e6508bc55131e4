import sharp from 'sharp'
import { BUILT_IN_ROUTES } from '../dev/fakes/routes'
import { expect, expectAccessible, test } from './support/fixtures'

test('the control panel loads samples, moves the clock, opens a notification and a link, and erases', async ({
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

  await expect.poll(device.listPendingNotifications).not.toEqual([])

  await panel.getByRole('switch', { name: 'App in the background' }).check()
  await panel.getByRole('switch', { name: 'Hold the clock' }).check()
  await panel.getByLabel('Time zone').selectOption('America/New_York')
  await panel.getByLabel('Date and time').fill('2027-07-10T09:00')
  await panel.getByRole('button', { name: 'Set clock' }).click()
  await expect.poll(device.getTimestampMs).toBe(Date.parse('2027-07-10T13:00Z'))

  await panel.getByRole('button', { name: 'Notifications' }).click()
  const deliveredItems = panel.getByRole('region', { name: 'Delivered' }).getByRole('listitem')
  await deliveredItems
    .filter({ hasText: 'DHPPi' })
    .first()
    .getByRole('button', { name: 'Tap' })
    .click()
  await expect(screen.getByRole('heading', { name: /DHPPi/ })).toBeVisible()

  await panel.getByRole('button', { name: 'Controls' }).click()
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
  await page.getByRole('radio', { name: 'Dog' }).click()
  await pickFiles(() => page.getByRole('button', { name: /photo/i }).first().click(), {
    name: 'boncuk.png',
    mimeType: 'image/png',
    buffer,
  })
  await expect(page.locator('img[src^="blob:"]')).toBeVisible()
  await page.getByRole('button', { name: /^Birth date:/ }).click()
  await pickDateTime('2024-05-07')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect.poll(device.listPendingNotifications).toHaveLength(2)
  await device.advanceClock(3_600_000)
  await device.setPosition({ lat: 41, lng: 29 })

  await reloadApp()

  await expect(page.getByText('Boncuk').first()).toBeVisible()
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 1600)
  expect(await device.getState()).toMatchObject({
    heldTimestampMs: Date.parse('2027-03-10T11:00+03:00'),
    position: { lat: 41, lng: 29 },
    pendingNotifications: [{ hasAlarm: true }, { hasAlarm: true }],
  })

  const secondTab = await page.context().newPage()
  await secondTab.goto(page.url())
  await expect(secondTab.getByText('Patiyol is open in another tab')).toBeVisible()
  await page.close()
  await expect(secondTab.getByText('Boncuk').first()).toBeVisible()
})

test('the drawer refuses an invalid route file, and replays a valid one across a reload', async ({
  launchApp,
}) => {
  const { page, device, pickFiles, reloadApp } = await launchApp()
  const fixes = BUILT_IN_ROUTES.rectangle.fixes.slice(0, 301)
  const rows = fixes.map(({ t, lat, lng }) => [t, lat, lng].join())

  function chooseRouteFile(text: string) {
    const file = { name: 'walk.csv', mimeType: 'text/csv', buffer: Buffer.from(text) }
    return pickFiles(() => page.getByRole('button', { name: 'Choose GPX or CSV' }).click(), file)
  }

  await page.getByRole('button', { name: 'Control panel' }).click()
  await chooseRouteFile('latitude,longitude\n41,29\nnorth,29')
  await expect(page.getByRole('alert')).toContainText('walk.csv: row 3: latitude must be')
  await chooseRouteFile(['timestamp_ms,latitude,longitude', ...rows].join('\n'))
  await page.getByRole('slider').fill('1')
  await page.getByRole('button', { name: 'Replay' }).click()

  await reloadApp()
  await device.setReplaySpeed('instant')

  const { lat, lng } = fixes.at(-1)!
  await expect
    .poll(device.getState)
    .toMatchObject({ position: { lat, lng }, replay: null, heldTimestampMs: null })
})
