import { addDays, getDealDate, getDealEndTimestampMs, MINUTE_MS } from '@patiyol/shared'
import { writeFile } from 'node:fs/promises'
import { createBulkDealCsv } from '../dev/samples/deals'
import { completeSignIn, expect, expectAccessible, getVisibleText, test } from './support/account'
import { decodeQrImage } from './support/community'
import { getButton } from './support/map'

const TODAY = getDealDate(Date.now())
const LAST_DAY = addDays(TODAY, 10)
const toSpreadsheetDate = date => date.split('-').reverse().join('.')
const DEALS_CSV = [
  '\uFEFFPartner;Category;Code;Description;Expires_At;min_spend;channel;url;city;species;title_en;terms_en',
  `Sample Market;Mama;MAMA3;Yaş mamada 3 al 2 öde;${toSpreadsheetDate(addDays(TODAY, 5))};;online;https://market.example/mama;;kedi;3 for 2 on wet food;New customers`,
  `IŞIK Kuaför;Bakım;TIRAS150;Köpek tıraşında indirim;${toSpreadsheetDate(LAST_DAY)};749,90;mağaza;;İstanbul;köpek;₺150 off a full groom;Weekdays only`,
  `Sample Clinic;Klinik;KONTROL10;Yıllık kontrolde indirim;${toSpreadsheetDate(addDays(TODAY, 40))};;mağaza;;Ankara;;10% off a checkup;By appointment`,
].join('\r\n')

async function importCsv(backend, csv) {
  const filePath = test.info().outputPath('deals.csv')
  await writeFile(filePath, csv)
  expect(await backend.runAdmin('deals', 'import', filePath)).toMatchObject({
    exitCode: 0,
    stderr: '',
  })
}

const getCodes = page => getButton(page, /^Copy code /)

test('an imported deal is found, copied, saved, rated, shown offline and then ends', async ({
  backend,
  launchGuest,
}) => {
  await importCsv(backend, DEALS_CSV)
  const { page, device, reloadApp } = await launchGuest({ theme: 'oled', pets: [{}] })

  await test.step('find', async () => {
    await page.getByRole('tab', { name: 'Deals' }).click()
    await expect(getCodes(page)).toHaveText(['TIRAS150', 'KONTROL10', 'MAMA3'])
    await expect(getVisibleText(page, 'For Zeytin')).toBeVisible()
    await expectAccessible(page)

    await getButton(page, 'City: All cities').click()
    await expect(page.getByRole('radio', { name: 'İstanbul' })).toBeInViewport()
    await expectAccessible(page)
    await page.getByRole('radio', { name: 'İstanbul' }).click()
    await expect(getCodes(page)).toHaveCount(2)
    await page.getByRole('radio', { name: 'Clinic' }).click()
    await getButton(page, 'Show all deals').click()
    await expect(getCodes(page)).toHaveCount(3)

    await getButton(page, 'City: All cities').click()
    await page.getByRole('radio', { name: 'İstanbul' }).click()
    await getButton(page, 'Search deals').click()
    await page.getByRole('textbox').fill('isik kopek')
    await expect(getCodes(page)).toHaveText(['TIRAS150'])
    await expect(getVisibleText(page, 'Minimum spend ₺749.90 · Weekdays only')).toBeVisible()
  })

  await test.step('copy', async () => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
    await getCodes(page).click()
    await expect(getVisibleText(page, 'Code copied: TIRAS150')).toBeVisible()
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('TIRAS150')
    expect((await device.getRecordings()).haptics.at(-1)).toBe('success')
  })

  await test.step('save, with a reminder', async () => {
    await getButton(page, 'Save: ₺150 off a full groom').click()
    await getButton(page, /^IŞIK Kuaför/).click()
    await expect(page.getByRole('heading', { name: /^(Terms|Code)$/ })).toHaveText([
      'Terms',
      'Code',
    ])
    expect(await device.listPendingNotifications()).toEqual([])
    await page.getByRole('switch', { name: 'Remind me' }).click()
    await expect
      .poll(() => device.listPendingNotifications())
      .toMatchObject([{ timestampMs: Date.parse(`${addDays(LAST_DAY, -2)}T12:00+03:00`) }])
    await expectAccessible(page)
  })

  await test.step('give the fifth answer', async () => {
    const { body } = await backend.sendRequest('GET /deals')
    const { id } = body.items.find(deal => deal.code === 'TIRAS150')
    for (const [index, worked] of [true, true, true, false].entries()) {
      const token = await backend.signIn(`owner${index}@example.com`)
      await backend.sendRequest(`POST /deals/${id}/feedback`, { token, body: { worked } })
    }
    await getButton(page, 'Yes').click()
    await completeSignIn(page, backend, 'owner@example.com')
    await expect(getVisibleText(page, 'You said it worked')).toBeVisible()
    await expect(getVisibleText(page, /^Last worked .+ · 80% success \(5 answers\)$/)).toBeVisible()
    await expect(getButton(page, 'No')).toHaveCount(0)
    expect((await backend.runAdmin('deals', 'list')).stdout).toMatch(/TIRAS150.* 1 +5 +4$/m)
  })

  await test.step('show the till code offline, after a relaunch', async () => {
    await device.setOnline(false)
    await reloadApp()
    await device.holdClock()
    await device.setTimestampMs(getDealEndTimestampMs({ expiresAt: LAST_DAY }) - MINUTE_MS)
    const [reminder] = await device.listDeliveredNotifications()
    await device.tapNotification(reminder.id)
    await getButton(page, 'Show at the till').click()
    const qrImage = await page.getByRole('img', { name: 'QR code' }).screenshot()
    expect(await decodeQrImage(qrImage)).toBe('TIRAS150')
    await expectAccessible(page)
  })

  await test.step('end at midnight', async () => {
    await device.advanceClock(MINUTE_MS)
    await expect(getVisibleText(page, 'This deal has ended')).toBeVisible()
    await expect(getVisibleText(page, 'TIRAS150')).toHaveCount(0)
    await device.openDeepLink('patiyol://deals')
    await expect(getButton(page, 'City: İstanbul')).toBeVisible()
    await getButton(page, 'Show all deals').click()
    await expect(getCodes(page)).toHaveText(['KONTROL10'])
    await expect(getVisibleText(page, 'You’re offline')).toBeVisible()
    await getButton(page, 'Saved deals').click()
    await expect(getVisibleText(page, /^Ended /)).toBeVisible()
    await expectAccessible(page)
  })
})

test('60 deals load anonymously, scroll to the end, revalidate with a 304 and stay out of AsyncStorage', async ({
  backend,
  launchUser,
}) => {
  await importCsv(backend, createBulkDealCsv(60, TODAY))
  const { page, device } = await launchUser({ pets: [{}] })
  const requests = []
  page.on('request', request => {
    if (/\/deals(?!\/feedback)/.test(request.url())) requests.push(request)
  })
  // React Query measures staleness with the page's own clock.
  let pageTimestampMs = Date.now()
  async function returnToForeground() {
    await device.setForeground(false)
    await page.clock.setSystemTime((pageTimestampMs += 10 * MINUTE_MS))
    const response = page.waitForResponse(`${backend.url}/deals`)
    await device.setForeground(true)
    return (await response).status()
  }

  await page.getByRole('tab', { name: 'Deals' }).click()
  await getButton(page, 'Copy code CODE0').click()
  await getButton(page, /^Save: /)
    .first()
    .click()
  await expect(getVisibleText(page, 'Deal saved')).toBeVisible()
  expect(await getCodes(page).count()).toBeLessThan(20)
  // CODE59 is for birds and rabbits and ends last, so it is on the list's second page.
  await expect(async () => {
    await page.mouse.wheel(0, 20_000)
    expect(await getButton(page, 'Copy code CODE59').count()).toBe(1)
  }).toPass({ intervals: [100] })
  expect(await returnToForeground()).toBe(304)

  await getButton(page, 'Saved deals').click()
  await backend.runAdmin('deals', 'pause', 'Sample Partner 0', 'CODE0')
  expect(await returnToForeground()).toBe(200)
  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible()

  expect(requests.map(request => request.method())).toContain('POST')
  for (const request of requests) {
    expect(request.url()).toMatch(/\/deals(\/[\da-f-]{36}\/copy)?$/)
    expect(request.postData()).toBeNull()
    expect(await request.headerValue('authorization')).toBeNull()
  }
  expect(JSON.stringify((await device.getState()).cacheItems)).not.toContain('CODE')
})
