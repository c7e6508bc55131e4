import { randomUUID } from 'node:crypto'
import { startTestBackend, type TestBackend } from './support/backend'
import { expect, expectAccessible, test } from './support/fixtures'

const EMAIL = 'owner@example.com'
const PET_NAME = '<b>Tom</b> & "Co"'
const POSITION = { latitude: 40.9833, longitude: 29.0256, accuracy: 12 }

let backend: TestBackend
let token: string

test.describe.configure({ mode: 'default' })
test.use({ viewport: { width: 320, height: 568 }, locale: 'en-GB', geolocation: POSITION })
test.beforeAll(async () => {
  backend = await startTestBackend()
})
test.beforeEach(async () => {
  await backend.clearData()
  token = await backend.signIn(EMAIL)
})
test.afterAll(() => backend.stop())

async function createTag(showWhatsApp: boolean) {
  const body = {
    petId: randomUUID(),
    petName: PET_NAME,
    contactPhone: '0532 123 45 67',
    showWhatsApp,
  }
  const response = await backend.sendRequest('POST /tags', { token, body })
  return response.body as { tagId: string; url: string }
}

test("the finder's page sends the position after a retry, and keeps its buttons on 429", async ({
  page,
  context,
}) => {
  const { tagId, url } = await createTag(true)
  const origins = new Set<string>()
  page.on('request', request => origins.add(new URL(request.url()).origin))
  await context.grantPermissions(['geolocation'])
  await page.route('**/scan', route => route.abort(), { times: 1 })

  await page.goto(url)
  await expect(page.getByRole('heading')).toHaveText(PET_NAME)
  await page.getByRole('button', { name: 'Send my location' }).click()
  await expect(page.getByRole('status')).toContainText('was sent to the owner')
  expect((await backend.sendRequest(`GET /tags/${tagId}/scans`, { token })).body).toMatchObject({
    items: [{ lat: POSITION.latitude, lng: POSITION.longitude, accuracyM: POSITION.accuracy }],
  })
  expect([...origins]).toEqual([backend.url])
  await expectAccessible(page)

  for (let index = 0; index < 9; index++) {
    await backend.sendRequest(`POST /tags/${tagId}/scan`, {
      body: { lat: 41, lng: 29, accuracyM: 5 },
    })
  }
  await page.reload()
  await expect(page.getByRole('status')).toContainText("wasn't sent")
  await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute(
    'href',
    'tel:+905321234567'
  )
  await expect(page.getByRole('link', { name: 'WhatsApp' })).toHaveAttribute(
    'href',
    'https://wa.me/905321234567'
  )
})

test('only the contact buttons remain when the finder refuses location', async ({
  page,
  context,
}) => {
  await context.grantPermissions([])
  await page.emulateMedia({ colorScheme: 'dark' })
  await page.goto(`${(await createTag(false)).url}?lang=tr`)
  await expect(page.locator('.notice')).toHaveClass(/denied/)
  await expect(page.getByRole('status')).toBeHidden()
  await expect(page.getByRole('main').getByRole('link')).toHaveText(['Sahibini ara'])
  await expectAccessible(page)
})

test('the web page deletes an account after a mailed code', async ({ page }) => {
  await page.goto(`${backend.url}/privacy`)
  await page.getByRole('link', { name: 'delete your account' }).click()
  await page.getByLabel('Email address').fill(EMAIL)
  await page.getByRole('button', { name: 'Send a code' }).click()
  await page.getByLabel('6-digit code').fill('12')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toContainText("isn't right")
  await expectAccessible(page)
  expect((await backend.sendRequest('GET /account', { token })).status).toBe(200)

  await page.getByLabel('6-digit code').fill(backend.getSignInCode(EMAIL))
  await page.getByRole('button', { name: 'Delete my account' }).click()
  await expect(page.getByRole('heading')).toHaveText('Your account is deleted')
  expect((await backend.sendRequest('GET /account', { token })).status).toBe(401)
})
