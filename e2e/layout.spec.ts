import { expect, getVisibleText, test } from './support/fixtures'
import { getButton } from './support/map'

const viewport = { width: 320, height: 568 }

test('a refused submission scrolls to its first error, each time', async ({ launchApp }) => {
  const { page } = await launchApp({ viewport, hasSampleData: true, url: 'patiyol://health' })
  await getButton(page, 'Add a health record').click()
  await getButton(page, /^Vet visit/).click()
  const error = getVisibleText(page, 'Choose at least one.')
  await getButton(page, 'Save').click()
  await expect(error).toBeInViewport()

  await getVisibleText(page, 'Date given').scrollIntoViewIfNeeded()
  await expect(error).not.toBeInViewport()
  await getButton(page, 'Save').click()
  await expect(error).toBeInViewport()
})

test('a toast stays above a footer with two buttons', async ({ launchApp }) => {
  const { page, device } = await launchApp({ viewport, pets: [{ birthDate: '2020-05-07' }] })
  await getButton(page, 'Apply protocol').click()
  const upperButton = await getButton(page, 'Start from the booklet').boundingBox()
  await device.failNextSqliteWrite('vaccine_items')
  await getButton(page, 'Apply protocol').click()
  const toast = await page.getByTestId('toast').boundingBox()
  expect(toast.y + toast.height).toBeLessThan(upperButton.y)
})
