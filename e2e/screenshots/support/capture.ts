import { expect, test, type Page } from '@playwright/test'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { listAxeViolations } from '../../support/fixtures'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../.data/screenshots')
const MAX_PAGE_COUNT = 5
const BOTTOM_PADDING = 24

/** The vertical scroll view under the middle of the screen. */
function findScrollView(page: Page) {
  return page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.55)
    const isScrollView = (view: Element) =>
      view.scrollHeight > view.clientHeight && getComputedStyle(view).overflowY === 'auto'
    while (element && !isScrollView(element)) element = element.parentElement
    return element ?? document.documentElement
  })
}

/** Sheets and maps animate in JavaScript, so the only sign of their end is an unchanged image. */
async function takeStableScreenshot(page: Page, style: string): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0)
  await expect(async () => {
    const previousImage = image
    image = await page.screenshot({ animations: 'disabled', style })
    expect(image.equals(previousImage)).toBe(true)
  }).toPass({ intervals: [200], timeout: 20_000 })
  return image
}

/**
 * Runs axe, and writes the accessibility tree, the current view and each other scrolled page.
 * With `hasToast`, it writes one image, in which the toast is not hidden.
 */
export async function capturePage(page: Page, name: string, hasToast = false): Promise<void> {
  const { file, project } = test.info()
  const outputDirectory = path.join(OUTPUT_DIRECTORY, path.basename(file, '.screenshots.ts'))
  const outputPath = path.join(outputDirectory, `${name}.${project.name}`)
  const style = hasToast ? '' : '[data-testid=toast] { visibility: hidden }'
  await mkdir(outputDirectory, { recursive: true })

  const image = await takeStableScreenshot(page, style)
  expect.soft(await listAxeViolations(page), `axe violations in ${name}`).toEqual([])
  await writeFile(`${outputPath}.yml`, await page.locator('body').ariaSnapshot())

  await writeFile(`${outputPath}.1.png`, image)
  if (hasToast) return

  const scrollView = await findScrollView(page)
  const { initialTop, pageHeight, maxTop } = await scrollView.evaluate(view => ({
    initialTop: view.scrollTop,
    pageHeight: view.clientHeight,
    maxTop: view.scrollHeight - view.clientHeight,
  }))
  const scrollToOffset = (top: number) =>
    scrollView.evaluate((view, y) => void (view.scrollTop = y), top)
  const offsets = Array.from({ length: MAX_PAGE_COUNT }, (_, index) => index * pageHeight).filter(
    top => top !== initialTop && top < maxTop + pageHeight - BOTTOM_PADDING
  )
  for (const [index, top] of offsets.entries()) {
    await scrollToOffset(top)
    await writeFile(`${outputPath}.${index + 2}.png`, await takeStableScreenshot(page, style))
  }
  await scrollToOffset(initialTop)
}
