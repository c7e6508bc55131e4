import { DAY_MS } from '@patiyol/shared'
import { test } from '../support/account'
import { createPhotoFile } from '../support/community'
import { MAP_URL as url } from '../support/map'
import { createScreenDriver, LONG_NAME, UNKNOWN_ID } from './support/screen-driver'

test('street animals', async ({ backend, launchGuest, launchUser }) => {
  const guest = await createScreenDriver(launchGuest({ url: `patiyol://strays/${UNKNOWN_ID}` }))
  await guest.captureState('stray-guest', 'strays.signInMessage')

  await backend.seedSamples()
  const pool = backend.context.database.$client
  const [{ id }] = (await pool.query(`SELECT id FROM strays WHERE species = 'dog'`)).rows
  const app = await createScreenDriver(launchUser({ url: `patiyol://strays/${id}` }))
  await app.captureState('stray', 'strays.approximate')
  await app.pressControls('strays.caregivers.claim', 'strays.edit')
  await app.fillField('strays.form.earTag', 'TR-222')
  await app.pickFiles(
    () => app.pressControls('map.photos.add'),
    await Promise.all(['tan', 'gray', 'olive'].map(createPhotoFile))
  )
  await app.findControl('map.photos.remove').first().waitFor()
  await pool.query(`UPDATE strays SET ear_tag = 'TR-111', version = version + 1`)
  await app.pressControls('strays.form.save')
  await app.captureState('stray-conflict', 'strays.conflict.overwriteTitle')
  await app.pressControls('strays.form.save')
  await app.captureState('stray-caregiver', 'strays.caregivers.youAndOthers_other')
  await app.pressControls('common.more')
  await app.captureState('stray-menu', 'strays.caregivers.leave')
  await app.pressControls('common.close', 'common.back', 'common.tabs.Map', 'common.add')
  await app.pressControls('strays.title')
  await app.captureState('stray-form', 'strays.form.newTitle')
  await app.pressControls('strays.form.save')
  await app.captureState('stray-unnamed', 'strays.vaccines.none')
})

test('a lost pet', async ({ backend, launchGuest, launchUser }) => {
  await backend.seedSamples()
  const owner = await createScreenDriver(
    launchUser({ pets: [{ name: LONG_NAME, contactPhone: '+905321234567' }, {}] })
  )
  await owner.pressControls('pets.profile.open', 'lost.form.title', 'lost.form.showPhone')
  await owner.pickFiles(() => owner.pressControls('map.photos.add'), await createPhotoFile('tan'))
  await owner.captureState('lost-form', 'map.photos.remove')
  await owner.pressControls('lost.form.publish')
  await owner.captureState('lost-owner', 'lost.resolve.action')
  await owner.pressControls('common.back')
  await owner.captureState('lost-profile', 'lost.missing')
  await owner.pressControls('lost.missing')

  const finder = await createScreenDriver(launchGuest({ url }))
  await finder.pressControls(/ \(2\)$/)
  await finder.captureState('lost-nearby', /^Boncuk$/)
  await finder.pressControls(/^Boncuk$/, /: Boncuk$/)
  await finder.captureState('lost-without-phone', 'lost.noPhone')
  await finder.pressControls('common.back', / \(2\)$/, /^Şehzade/, /: Şehzade/)
  await finder.captureState('lost', 'lost.call')

  await owner.device.advanceClock(15 * DAY_MS)
  await owner.captureState('lost-expired', 'lost.renew')
  await owner.device.advanceClock(-15 * DAY_MS)
  await owner.pressControls('lost.resolve.action')
  await owner.captureState('lost-resolve', 'lost.resolve.message')
  await owner.pressControls('lost.resolve.confirm')
  await finder.captureState('lost-found', 'lost.found')
})

test('emergency vets', async ({ backend, launchGuest }) => {
  const app = await createScreenDriver(
    launchGuest({ url: 'patiyol://vets', locationAccess: 'undetermined' })
  )
  await app.captureState('vets-location', 'clinics.location.title')
  await app.pressControls('map.position.useMine')
  await app.captureState('vets-empty', 'clinics.empty.title')

  await backend.seedSamples()
  const position = { lat: 40.991, lng: 29.0345 }
  const nearby = await createScreenDriver(launchGuest({ url, position }))
  await nearby.pressControls(/^Örnek Hayvan Hastanesi/)
  await nearby.captureState('vet-sheet', 'clinics.callFirst')
  await nearby.pressControls('common.close')
  await nearby.device.setPosition({ lat: 40.9833, lng: 29.0256 })
  await nearby.pressControls('clinics.title')
  await nearby.captureState('vets', 'clinics.callFirst')
  await nearby.device.setOnline(false)
  await nearby.device.advanceClock(DAY_MS)
  await nearby.captureState('vets-offline', 'account.offline.age')

  await backend.context.database.$client.query(
    'UPDATE clinics SET name = NULL, phone = NULL, opening_hours = NULL'
  )
  const laterGuest = await createScreenDriver(launchGuest({ url: 'patiyol://vets' }))
  await laterGuest.captureState('vets-hours-unknown', 'clinics.noneOpen')
})
