import type { Tag } from '@patiyol/shared'
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { completeSignIn, expect, expectAccessible, getVisibleText, test } from './support/account'
import { decodeQrImage, pressButton, waitForDevices, waitForPush } from './support/community'

const PET_NAME = '<b>Tom & Co'

test('acceptance 9: a scan of the tag page pushes to the owner, who sees its coordinates', async ({
  backend,
  browser,
  launchGuest,
}) => {
  const owner = await launchGuest({ pets: [{ name: PET_NAME }] })
  const { page, device } = owner
  await pressButton(page, `Open the profile of ${PET_NAME}`)
  await pressButton(page, /QR tag/)
  await pressButton(page, 'Create a tag')
  await page.getByRole('textbox', { name: 'Your phone number' }).fill('0532 12')
  await pressButton(page, 'Save tag')
  await expect(getVisibleText(page, 'Enter a phone number like')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('textbox', { name: 'Your phone number' }).fill('0532 123 45 67')
  await pressButton(page, 'Save tag')
  await completeSignIn(page, backend)

  const download = page.waitForEvent('download')
  await pressButton(page, 'Save image')
  const tagUrl = (await decodeQrImage(await readFile(await (await download).path())))!
  expect(tagUrl).toMatch(new RegExp(`^${backend.url}/t/\\w{16}$`))
  await expectAccessible(page)

  const finderContext = await browser.newContext({
    locale: 'en-GB',
    permissions: ['geolocation'],
    geolocation: { latitude: 40.98765, longitude: 29.03456, accuracy: 12 },
  })
  const finderPage = await finderContext.newPage()

  await test.step('the printout holds the same code, and the name as text', async () => {
    await pressButton(page, 'Print')
    await expect.poll(async () => (await device.getRecordings()).printedHtml).toHaveLength(1)
    await finderPage.setContent((await device.getRecordings()).printedHtml[0]!)
    await expect(finderPage.getByRole('heading')).toHaveText(`QR tag: ${PET_NAME}`)
    expect(await decodeQrImage(await finderPage.locator('figure').last().screenshot())).toBe(tagUrl)
  })

  await test.step('the finder opens the page', async () => {
    await waitForDevices(backend, 1)
    await finderPage.goto(tagUrl)
    await expect(finderPage.getByRole('heading')).toHaveText(PET_NAME)
    await (await waitForPush(backend, owner)).tapPush()
    await expect(page.getByRole('radio', { name: '40.98765, 29.03456' })).toBeChecked()
    await expectAccessible(page)
    await pressButton(page, 'Directions')
    expect((await device.getRecordings()).openedUrls).toEqual([
      'https://maps.apple.com/?daddr=40.98765,29.03456',
    ])
    await pressButton(page, 'Back')
    await pressButton(page, 'Back')
  })

  await test.step('a new phone number offers an update, which keeps the code', async () => {
    await pressButton(page, 'Edit pet')
    await page.getByRole('textbox', { name: 'Your phone number' }).fill('0533 765 43 21')
    await pressButton(page, 'Save pet')
    await pressButton(page, /QR tag Needs an update/)
    await expect(getVisibleText(page, 'It still shows the number +90 532 123 45 67.')).toBeVisible()
    await pressButton(page, 'Update tag')
    await pressButton(page, 'Save tag')
    await expect(page.getByRole('button', { name: '+90 533 765 43 21' })).toBeVisible()
    await expect(getVisibleText(page, 'This tag is out of date')).toHaveCount(0)
    expect(await (await fetch(tagUrl)).text()).toContain('tel:+905337654321')
  })

  await test.step('switching the tag off removes its page', async () => {
    await pressButton(page, 'Switch off this tag')
    await pressButton(page, 'Switch off')
    await pressButton(page, /QR tag Lets a finder reach you/)
    expect((await fetch(tagUrl)).status).toBe(404)
  })

  await test.step('deleting the pet offline revokes the tag at the next connection', async () => {
    const creation = page.waitForResponse(response => response.request().method() === 'POST')
    await pressButton(page, 'Create a tag')
    await pressButton(page, 'Save tag')
    const { url } = (await (await creation).json()) as Tag
    await pressButton(page, 'Back')
    await device.setOnline(false)
    await pressButton(page, 'Delete pet')
    await pressButton(page, 'Delete')
    await expect(page.getByRole('button', { name: 'Add your first pet' })).toBeVisible()
    expect((await fetch(url)).status).toBe(200)
    await device.setOnline(true)
    await expect.poll(async () => (await fetch(url)).status).toBe(404)
  })
  await finderContext.close()
})

test('the scanner rejects a foreign code, sends the position, and keeps Call after a 429', async ({
  backend,
  launchGuest,
}) => {
  const token = await backend.signIn('owner@example.com')
  const body = {
    petId: randomUUID(),
    petName: 'Boncuk',
    contactPhone: '+905321234567',
    showWhatsApp: true,
  }
  const { tagId, url } = (await backend.sendRequest('POST /tags', { token, body })).body as Tag
  const position = { lat: 41.0123, lng: 28.9876 }
  const { page, device, scanQrCode } = await launchGuest({ url: 'patiyol://map', position })

  await pressButton(page, 'Scan a tag')
  await scanQrCode('https://example.com/menu')
  await expect(getVisibleText(page, 'That code isn’t a Patiyol tag.')).toBeVisible()
  await expectAccessible(page)
  await scanQrCode(url)
  await expect(getVisibleText(page, 'Your location was sent to the owner.')).toBeVisible()
  const scans = await backend.sendRequest(`GET /tags/${tagId}/scans`, { token })
  expect(scans.body).toMatchObject({ items: [position] })
  await expectAccessible(page)

  for (let index = 0; index < 9; index++)
    await backend.sendRequest(`POST /tags/${tagId}/scan`, { body: { ...position, accuracyM: 5 } })
  await pressButton(page, 'Back')
  await pressButton(page, 'Scan a tag')
  await scanQrCode(url)
  await expect(getVisibleText(page, 'scanned too often')).toBeVisible()
  await pressButton(page, 'Call the owner')
  await pressButton(page, 'Message on WhatsApp')
  expect((await device.getRecordings()).openedUrls).toEqual([
    'tel:+905321234567',
    'https://wa.me/905321234567',
  ])
})
