import type { Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { BUILT_IN_ROUTES } from '../dev/fakes/routes'
import { expect, expectAccessible, test } from './support/fixtures'

const RECTANGLE_FIXES = BUILT_IN_ROUTES.rectangle.fixes

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
const getText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true })

async function startWalk(page: Page) {
  await page.getByRole('tab', { name: 'Walk' }).click()
  await getButton(page, 'Start walk').click()
  await expect(getButton(page, 'Pause')).toBeVisible()
}

async function endWalk(page: Page) {
  await getButton(page, 'End').click()
  await getButton(page, 'End walk').click()
  await expect(page.getByRole('heading', { name: 'Walk summary' })).toBeVisible()
}

async function shareStoryCard(page: Page) {
  await expect(page.getByRole('img', { name: /^Story card of Zeytin/ })).toBeVisible()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ])
  return sharp(await readFile(await download.path()))
}

/** The route's outline is the only dark shape between the brand mark and the text. */
async function measureRouteOutline(card: sharp.Sharp) {
  const region = { left: 0, top: 320, width: 1080, height: 860 }
  const pixels = await card.extract(region).greyscale().raw().toBuffer()
  const indices = [...pixels.keys()].filter(index => pixels[index] < 60)
  const columnCount = new Set(indices.map(index => index % region.width)).size
  const rowCount = new Set(indices.map(index => Math.floor(index / region.width))).size
  return { pixelCount: indices.length, aspectRatio: columnCount / rowCount }
}

test('acceptance 7: a 1.2 km walk of 15 minutes gives its summary and a 1080 × 1920 story card', async ({
  launchApp,
}) => {
  const { page, device, reloadApp } = await launchApp({
    pets: [{}],
    isClockHeld: true,
    locationAccess: 'undetermined',
  })
  await startWalk(page)
  await device.replayRoute('rectangle')
  await expect(page.locator('.map-polyline')).toHaveCount(1)
  await expect(getText(page, '12:30')).toBeVisible()
  await expectAccessible(page)

  await endWalk(page)
  for (const text of ['1.20 km', '15:00', '12:30', '61'])
    await expect(getText(page, text)).toBeVisible()
  await expectAccessible(page)

  await getButton(page, 'Save walk').click()
  const card = await shareStoryCard(page)
  expect(await card.metadata()).toMatchObject({ width: 1080, height: 1920, format: 'jpeg' })
  await expectAccessible(page)
  const defaultOutline = await measureRouteOutline(card)
  await page.getByRole('switch', { name: /Hide start and finish/, checked: true }).click()
  const fullOutline = await measureRouteOutline(await shareStoryCard(page))
  expect(Math.abs(fullOutline.aspectRatio - 400 / 200)).toBeLessThan(0.15)
  expect(defaultOutline.pixelCount / fullOutline.pixelCount).toBeCloseTo(800 / 1200, 1)

  await getButton(page, 'Close').click()
  await expect(page.getByRole('button', { name: /1\.20 km · 15 min/ })).toBeVisible()
  await reloadApp()
  await expect(page.getByRole('button', { name: /Last walk 1\.20 km/ })).toBeVisible()
})

test('a reload in mid-walk loses no fix and no pin', async ({ launchApp }) => {
  const { page, device, reloadApp } = await launchApp({
    pets: [{}],
    isClockHeld: true,
    theme: 'oled',
  })
  await startWalk(page)
  await device.replayRoute(RECTANGLE_FIXES.slice(0, 451))
  await getButton(page, 'Poop').click()
  await expect(getButton(page, 'Poop · 1')).toBeVisible()

  await reloadApp()
  await expect(getButton(page, 'End and save')).toBeVisible()
  for (const text of ['0.60 km', '7:30']) await expect(getText(page, text)).toBeVisible()
  await expectAccessible(page)

  await getButton(page, 'Resume').click()
  await expect(getButton(page, 'Poop · 1')).toBeVisible()
  await device.replayRoute(RECTANGLE_FIXES.slice(450))
  await endWalk(page)
  for (const text of ['1.20 km', '15:00', 'Poop · 1'])
    await expect(getText(page, text)).toBeVisible()
})

test('a saved walk opens from the history and can be deleted', async ({ launchApp }) => {
  const { page } = await launchApp({
    hasSampleData: true,
    language: 'tr',
    viewport: { width: 320, height: 640 },
  })
  await page.getByRole('tab', { name: 'Yürüyüş' }).click()
  const latestWalk = page.getByRole('button', { name: /km · .*Bugün, 07:40/ })
  await expect(page.getByRole('heading', { name: 'Bu hafta' })).toBeVisible()
  await expectAccessible(page)

  const row = await latestWalk.elementHandle()
  await latestWalk.click()
  await expect(page.getByLabel('Çiş işaretlendi')).toHaveCount(2)
  expect(
    await row!.evaluate(element => element.clientHeight),
    'covered row height'
  ).toBeGreaterThan(0)
  await expectAccessible(page)
  await getButton(page, 'Yürüyüşü sil').click()
  await getButton(page, 'Sil').click()
  await expect(page.getByRole('heading', { name: 'Bu hafta' })).toBeVisible()
  await expect(latestWalk).toHaveCount(0)
})

test('a photo fills the top of the story card and is darkened behind the text', async ({
  launchApp,
}) => {
  const { page, pickFiles } = await launchApp({ hasSampleData: true })
  await page.getByRole('button', { name: /^Last walk \d/ }).click()
  await getButton(page, 'Story card').click()
  const preview = page.getByRole('img', { name: /^Story card of Zeytin/ })
  const fallbackUri = await preview.getAttribute('src')
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer()
  await pickFiles(() => getButton(page, 'Choose a photo for this card').click(), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  })
  await expect(preview).not.toHaveAttribute('src', fallbackUri!)

  const pixels = await (await shareStoryCard(page)).greyscale().raw().toBuffer()
  const getBrightness = (x: number, y: number) => pixels[y * 1080 + x]
  expect(Math.min(getBrightness(0, 0), getBrightness(1079, 800))).toBeGreaterThan(250)
  expect(getBrightness(40, 1250)).toBeLessThan(70)
})
