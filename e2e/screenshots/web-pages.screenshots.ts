import type { Tag } from '@patiyol/shared'
import { expect, test } from '../support/account'
import { capturePage } from './support/capture'
import { LONG_NAME, UNKNOWN_ID } from './support/screen-driver'

test('the pages of the backend', async ({ backend, browser, launchDefaults }) => {
  const { language, theme, viewport } = launchDefaults
  const token = await backend.signIn('owner@example.com')
  const body = {
    petId: UNKNOWN_ID,
    petName: LONG_NAME,
    contactPhone: '+905321234567',
    showWhatsApp: true,
  }
  const { tagId } = (await backend.sendRequest('POST /tags', { token, body })).body as Tag
  const context = await browser.newContext({
    viewport,
    locale: language,
    colorScheme: theme === 'oled' ? 'dark' : 'light',
    geolocation: { latitude: 40.98, longitude: 29.03 },
  })
  const page = await context.newPage()

  async function capturePath(name: string, path: string) {
    await page.goto(`${backend.url}${path}`)
    await expect(page.locator('.notice.pending')).toBeHidden()
    await expect(page.locator('html')).toHaveAttribute('lang', language)
    await capturePage(page, name)
  }

  await capturePath('tag-location-denied', `/t/${tagId}`)
  await context.grantPermissions(['geolocation'])
  await capturePath('tag', `/t/${tagId}`)
  await capturePath('tag-missing', `/t/${'a'.repeat(16)}`)
  await capturePath('terms', '/terms')
  await capturePath('privacy', '/privacy')
  await capturePath('account-deletion', '/account/delete')
  await context.close()
})
