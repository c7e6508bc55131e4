import { PALETTES } from '@patiyol/mobile/src/theme/colors'
import { offsetPosition } from '../dev/backend/offset-position'
import { DEFAULT_POSITION } from '../dev/fakes/routes'
import { expect, expectAccessible, getVisibleText, test } from './support/account'
import { createPhotoFile, pressButton, waitForDevices, waitForPush } from './support/community'

test('acceptance 8: a lost alert gives a push and a red pin at 3 km, and neither at 8 km', async ({
  backend,
  launchUser,
}) => {
  const [owner, near, far] = await Promise.all([
    launchUser({
      url: 'patiyol://map',
      pets: [{ name: 'Pamuk', species: 'cat' }, { contactPhone: '+905321234567' }],
    }),
    launchUser({ url: 'patiyol://map', position: offsetPosition(DEFAULT_POSITION, 3000) }),
    launchUser({ url: 'patiyol://map', position: offsetPosition(DEFAULT_POSITION, 8000) }),
  ])
  await waitForDevices(backend, 3)

  await pressButton(owner.page, 'Add')
  await pressButton(owner.page, 'Report a lost pet')
  await owner.page.getByRole('radio', { name: 'Zeytin' }).click()
  await owner.page.getByRole('switch', { name: 'Show my phone number' }).click()
  await owner.page.getByRole('textbox', { name: 'Note' }).fill('Red collar, shy')
  await owner.pickFiles(() => pressButton(owner.page, 'Add a photo'), await createPhotoFile('tan'))
  await expect(owner.page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible()
  await expectAccessible(owner.page)
  await pressButton(owner.page, 'Publish alert')
  await expect(owner.page.getByRole('button', { name: 'Mark as found' })).toBeVisible()

  const push = await waitForPush(backend, near)
  expect(push.text).toContain('Zeytin')
  await pressButton(near.page, 'Lost pets nearby (1)')
  await pressButton(near.page, /Zeytin 3.0 km away/)
  const nearPin = near.page.getByRole('button', { name: 'Lost pet: Zeytin' })
  await expect(nearPin).toBeInViewport()
  await expect(near.page.locator('.map-circle')).toHaveAttribute('fill', PALETTES.light.error)

  // A relaunch fetches again, so the absence does not depend on a missed event.
  const farResponse = far.page.waitForResponse(/\/lost\?/)
  await far.reloadApp()
  await far.device.openDeepLink('patiyol://map')
  expect(await (await farResponse).json()).toEqual({ items: [] })
  await expect(far.page.getByRole('button', { name: /Lost pet/ })).toHaveCount(0)

  await push.tapPush()
  await expect(getVisibleText(near.page, 'Red collar, shy')).toBeVisible()
  await expect(near.page.getByRole('img', { name: 'Photo: Zeytin' })).toHaveJSProperty(
    'naturalWidth',
    1600
  )
  await expectAccessible(near.page)
  await pressButton(near.page, 'Call +90 532 123 45 67')
  expect((await near.device.getRecordings()).openedUrls).toEqual(['tel:+905321234567'])

  await pressButton(owner.page, 'Mark as found')
  await pressButton(owner.page, 'Yes, found')
  await expect(getVisibleText(near.page, 'Found! Thank you')).toBeVisible()
  await pressButton(near.page, 'Back')
  await expect(near.page.getByRole('button', { name: 'Emergency vets' })).toBeVisible()
  await expect(nearPin).toHaveCount(0)
  expect(backend.pushSender.messages).toHaveLength(1)
})
