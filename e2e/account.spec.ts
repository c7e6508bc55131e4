import { expect, expectAccessible, getVisibleText, test } from './support/account'
import { getButton, MAP_URL, publishPoint } from './support/map'

const EMAIL = 'owner@example.com'

test('signing in, allowing alerts and deleting the account leave local records alone', async ({
  backend,
  launchGuest,
}) => {
  const shelter = await publishPoint(backend, [150, 150], { kind: 'shelter' })
  const { page, device } = await launchGuest({ pets: [{}], url: 'patiyol://settings' })
  const selectRows = async (sql: string) => (await backend.context.database.$client.query(sql)).rows
  const readCache = async () => JSON.stringify((await device.getState()).cacheItems)

  await getButton(page, /^Sign in/).click()
  for (const name of ['Terms of use', 'Privacy policy'])
    await page.getByRole('link', { name }).click()
  expect((await device.getRecordings()).openedUrls).toEqual([
    `${backend.url}/terms?lang=en`,
    `${backend.url}/privacy?lang=en`,
  ])
  await expectAccessible(page)
  await page.getByRole('textbox', { name: 'Email' }).fill(' Owner@Example.com ')
  await getButton(page, 'Send code').click()

  const codeField = page.getByRole('textbox', { name: '6-digit code' })
  await codeField.waitFor()
  const code = backend.getSignInCode(EMAIL)
  await codeField.fill(code === '000000' ? '111111' : '000000')
  await expect(getVisibleText(page, 'That code isn’t right')).toBeVisible()
  await expectAccessible(page)
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`)

  await expect
    .poll(() => selectRows('select lat, lng from devices'))
    .toEqual([{ lat: null, lng: null }])
  await expectAccessible(page)
  await getButton(page, 'Allow nearby alerts').click()
  await expect
    .poll(() => selectRows('select lat, lng from devices'))
    .toEqual([{ lat: 40.983, lng: 29.026 }])
  await expect(getVisibleText(page, EMAIL)).toBeVisible()
  await page.getByRole('switch', { name: 'Nearby alerts' }).click()
  await expect
    .poll(() => selectRows('select lat, lng from devices'))
    .toEqual([{ lat: null, lng: null }])

  await getButton(page, 'Blocked people').click()
  await expect(getVisibleText(page, 'Nobody is blocked')).toBeVisible()
  await expectAccessible(page)
  await device.openDeepLink(MAP_URL)
  await expect.poll(readCache).toContain(shelter.id)

  await device.openDeepLink('patiyol://settings')
  await getButton(page, 'Delete account').click()
  await getButton(page.getByRole('alertdialog'), 'Delete account').click()
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible()
  expect(await selectRows('select email from users')).not.toContainEqual({ email: EMAIL })
  await expect.poll(async () => (await device.getState()).secureItems).toEqual({})

  await device.openDeepLink(MAP_URL)
  await expect(getVisibleText(page, 'No reports of hazards here')).toBeVisible()
  await expect(getButton(page, 'Shelter')).toBeHidden()
  await expect.poll(readCache).toContain('points')
  expect(await readCache()).not.toContain(shelter.id)
  await page.getByRole('tab', { name: 'Pets' }).click()
  await expect(getVisibleText(page, 'Zeytin').first()).toBeVisible()
})
