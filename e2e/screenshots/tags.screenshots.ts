import type { Tag } from '@patiyol/shared'
import { test } from '../support/account'
import { MAP_URL as url } from '../support/map'
import { createScreenDriver, LONG_NAME, UNKNOWN_ID } from './support/screen-driver'

test('a tag and its finder', async ({ launchGuest, launchUser }) => {
  const owner = await createScreenDriver(
    launchUser({ pets: [{ name: LONG_NAME, contactPhone: '+905321234567' }] })
  )
  await owner.pressControls('pets.profile.open', 'tags.title')
  await owner.captureState('empty', 'tags.empty.title')
  await owner.pressControls('tags.empty.action')
  await owner.captureState('form', 'tags.form.privacy')
  const creation = owner.page.waitForResponse(response => response.request().method() === 'POST')
  await owner.pressControls('tags.form.save')
  const tag = (await (await creation).json()) as Tag
  await owner.captureState('saved', 'tags.form.saved')
  await owner.captureState('tag', 'tags.print')
  await owner.pressControls('tags.scans.title')
  await owner.captureState('scans-empty', 'tags.scans.emptyTitle')

  const finder = await createScreenDriver(launchGuest({ url }))
  await finder.pressControls('tags.scanner.title')
  await finder.scanQrCode('https://example.com')
  await finder.captureState('scanner', 'tags.scanner.foreignCode')
  await finder.scanQrCode(tag.url)
  await finder.captureState('finder', 'tags.finder.sent')
  await finder.device.setLocationAccess('denied')
  await finder.pressControls('common.back', 'tags.scanner.title')
  await finder.scanQrCode(tag.url)
  await finder.captureState('finder-location-denied', 'tags.finder.denied')

  await owner.pressControls('tags.scans.refresh')
  await owner.captureState('scans', 'map.point.directions')
  await owner.pressControls('common.back', 'common.back', 'pets.form.editTitle')
  await owner.fillField('pets.fields.contactPhone', '0533 765 43 21')
  await owner.pressControls('pets.form.save')
  await owner.captureState('profile-outdated', 'tags.outdated.badge')
  await owner.pressControls('tags.title')
  await owner.captureState('tag-outdated', 'tags.outdated.title')
  await owner.pressControls('tags.revoke.action')
  await owner.captureState('revoke', 'tags.revoke.message')
  await owner.pressControls('tags.revoke.confirm')
  await owner.findControl('tags.summary').waitFor()

  await finder.pressControls('common.back', 'tags.scanner.title')
  await finder.scanQrCode(tag.url)
  await finder.captureState('finder-revoked', 'tags.finder.revokedTitle')
  await finder.pressControls('common.back', 'tags.scanner.title')
  await finder.page.getByText('Deny camera access').click()
  await finder.captureState('scanner-denied', 'tags.scanner.deniedTitle')
})

test('the tag of a pet that is not on this phone', async ({ backend, launchUser }) => {
  const email = 'owner@example.com'
  const body = {
    petId: UNKNOWN_ID,
    petName: 'Duman',
    contactPhone: '+905321234567',
    showWhatsApp: false,
  }
  await backend.sendRequest('POST /tags', { token: await backend.signIn(email), body })
  const app = await createScreenDriver(
    launchUser({ email, pets: [{}], notificationPermission: 'denied' })
  )
  await app.pressControls('pets.profile.open', 'tags.title')
  await app.captureState('orphaned', 'tags.orphanedTitle')
  await app.pressControls(/^Duman$/)
  await app.captureState('tag-notifications-off', 'tags.notificationsOff')
})
