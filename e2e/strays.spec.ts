import type { Stray } from '@patiyol/shared'
import { expect, expectAccessible, getVisibleText, test } from './support/account'
import { createPhotoFile, pressButton } from './support/community'

test('of two concurrent edits of a stray, the second gets 409 and keeps its draft', async ({
  backend,
  launchUser,
}) => {
  const [creator, helper] = await Promise.all([
    launchUser({ url: 'patiyol://map' }),
    launchUser({ url: 'patiyol://map' }),
  ])
  const [first, second] = [creator.page, helper.page]

  await pressButton(first, 'Add')
  await pressButton(first, 'Street animal')
  // The first response is lost, and the name is entered only before the retry.
  await first.route('**/strays', route => route.fetch().then(() => route.abort()), { times: 1 })
  await pressButton(first, 'Save record')
  await expect(getVisibleText(first, 'Couldn’t reach Patiyol')).toBeVisible()
  await first.getByRole('textbox', { name: 'Name' }).fill('Tekir')
  await pressButton(first, 'Save record')
  await expect(getVisibleText(first, 'Only you')).toBeVisible()

  await pressButton(second, 'Tekir')
  await expect(getVisibleText(second, 'This spot is approximate')).toBeVisible()
  await expect(second.getByRole('button', { name: 'Edit record' })).toHaveCount(0)
  await pressButton(second, 'Become a caregiver')
  await expect(getVisibleText(first, 'You and 1 other')).toBeVisible()

  for (const [page, earTag, vaccineName] of [
    [first, 'TR-111', 'Rabies'],
    [second, 'TR-222', 'FeLV'],
  ] as const) {
    await pressButton(page, 'Edit record')
    await page.getByRole('textbox', { name: 'Ear tag' }).fill(earTag)
    await pressButton(page, 'Add a vaccine')
    await page.getByRole('textbox', { name: 'Vaccine 1' }).fill(vaccineName)
  }
  await first.getByRole('radio', { name: 'Yes' }).click()
  await pressButton(first, 'Save record')
  await expect(getVisibleText(first, 'TR-111')).toBeVisible()

  await helper.pickFiles(() => pressButton(second, 'Add a photo'), await createPhotoFile('gray'))
  await expect(second.getByRole('button', { name: 'Remove photo 1' })).toBeVisible()
  const refusal = second.waitForResponse(response => response.status() === 409)
  await pressButton(second, 'Save record')
  const strayPath = new URL((await refusal).url()).pathname
  await expect(getVisibleText(second, 'Ear tag: TR-111')).toBeVisible()
  await expect(second.getByRole('textbox', { name: 'Ear tag' })).toHaveValue('TR-222')
  await expect(second.getByRole('radio', { name: 'Yes' })).toBeChecked()
  await expectAccessible(second)
  await pressButton(second, 'Close')
  await pressButton(second, 'Keep editing')

  await pressButton(second, 'Save record')
  await expect(getVisibleText(first, 'TR-222')).toBeVisible()
  await expectAccessible(first)
  const { token } = creator.user
  expect((await backend.sendRequest(`GET ${strayPath}`, { token })).body as Stray).toMatchObject({
    earTag: 'TR-222',
    neutered: 'yes',
    vaccines: [{ name: 'FeLV' }, { name: 'Rabies' }],
    photoKeys: [expect.any(String)],
  })

  await pressButton(second, 'More')
  await pressButton(second, 'Stop being a caregiver')
  await expect(getVisibleText(first, 'Only you')).toBeVisible()
  await pressButton(first, 'More')
  await pressButton(first, 'Remove from the map')
  await pressButton(first, 'Delete')
  await expect(getVisibleText(second, 'No longer available')).toBeVisible()
})
