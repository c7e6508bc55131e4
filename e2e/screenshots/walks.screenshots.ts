import { HOUR_MS, MINUTE_MS } from '@patiyol/shared'
import { createRoute } from '../../dev/fakes/routes'
import { test } from '../support/account'
import { publishPoint } from '../support/map'
import { createScreenDriver, LONG_NAME, UNKNOWN_ID } from './support/screen-driver'

const url = 'patiyol://walk'

test('location access', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      url,
      pets: [{ name: LONG_NAME }],
      locationAccess: 'undetermined',
      position: null,
      isClockHeld: true,
    })
  )
  await app.captureState('empty', 'walks.access.reason')
  for (const access of ['denied', 'approximate', 'disabled'] as const) {
    await app.device.setLocationAccess(access)
    await app.pressControls('walks.start')
    await app.captureState(`access-${access}`, 'common.openSettings')
    await app.pressControls('common.notNow')
  }
  await app.captureState('access-banner', 'walks.access.disabled.title')
  await app.device.setLocationAccess('granted')
  await app.pressControls('walks.start')
  await app.captureState('live-searching', 'walks.stats.kcal')
  await app.pressControls('walks.end')
  await app.captureState('live-end', 'walks.endConfirmation.title')
  await app.pressControls('walks.endConfirmation.confirm')
  await app.captureState('too-short', 'walks.tooShort.title')
})

test('a walk past a hazard', async ({ backend, launchUser }) => {
  await publishPoint(backend, [330, 140], { kind: 'hazard', hazardType: 'poison' })
  const app = await createScreenDriver(launchUser({ url, pets: [{}], isClockHeld: true }))
  await app.captureState('ready', 'walks.gps.good')
  await app.pressControls('walks.start')
  await app.findControl('walks.pause').waitFor()
  await app.device.replayRoute(
    createRoute([
      [300, 0],
      [300, 120],
    ])
  )
  await app.pressControls('walks.potty.pee')
  await app.captureState('live', 'walks.stats.kcal')
  await app.pressControls('hazards.form.newTitle')
  await app.captureState('live-report', 'hazards.types.glass')
  await app.pressControls('common.close')
  await app.device.advanceClock(2 * MINUTE_MS)
  await app.captureState('live-weak-signal', 'walks.weakSignal')
  await app.device.advanceClock(20 * MINUTE_MS)
  await app.pressControls('walks.pause')
  await app.captureState('live-paused', 'walks.status.paused')
  await app.pressControls('walks.minimize', 'common.tabs.Pets')
  await app.captureState('live-minimized', 'pets.profile.open')
  await app.device.advanceClock(HOUR_MS)
  await app.reloadApp()
  await app.captureState('live-interrupted', 'walks.interrupted.message')
  await app.pressControls('walks.interrupted.save')
  await app.captureState('summary', 'walks.summary.trimTitle')
  await app.pressControls('walks.summary.discard')
  await app.captureState('summary-discard', 'walks.summary.discardTitle')
  await app.pressControls('common.cancel', 'walks.summary.save')
  await app.captureState('story', 'walks.story.preview')
})

test('history', async ({ launchApp }) => {
  const app = await createScreenDriver(launchApp({ url, hasSampleData: true }))
  await app.captureState('history', 'walks.history.thisWeek')
  await app.pressControls('common.tabs.Pets', 'walks.lastWalk.label')
  await app.captureState('detail', 'walks.stats.kcal')
  await app.pressControls('walks.detail.delete')
  await app.captureState('detail-delete', 'walks.detail.deleteTitle')
  await app.pressControls('common.cancel')
  await app.openPath(`walks/${UNKNOWN_ID}`)
  await app.captureState('detail-missing', 'walks.detail.missingTitle')
})
