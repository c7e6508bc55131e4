import { expect, test } from '../support/fixtures'
import { createScreenDriver } from './support/screen-driver'

test('assets that fail to load', async ({ launchApp }) => {
  const app = await createScreenDriver(launchApp({ hasSampleData: true }))
  await app.page.route('**/*.ttf', route => route.abort())
  await app.pressControls('walks.lastWalk.label', 'walks.story.title')
  await app.captureState('load-failed', 'common.errors.loadMessage')
  await app.reloadApp()
  await app.captureState('start-failed', 'common.errors.crashTitle')
  expect(app.takeErrors()).not.toEqual([])
})

test('a failed write during a walk', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({ url: 'patiyol://walk', pets: [{}], isClockHeld: true })
  )
  await app.pressControls('walks.start')
  await app.findControl('walks.pause').waitFor()
  await app.device.replayRoute('block')
  await app.device.advanceClock(1000)
  await app.device.failNextSqliteWrite('walk_event_batches')
  await app.device.setPosition({ lat: 40.9833, lng: 29.0256 })
  await app.captureState('walk-write-failed', 'walks.storageFailure')
})

test('a database that does not respond', async ({ launchApp }) => {
  const app = await createScreenDriver(launchApp({ url: 'patiyol://settings/backup', pets: [{}] }))
  await app.findControl('backup.create').waitFor()
  await app.page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined
  })
  await app.pressControls('backup.create')
  await app.captureState('backup-progress', 'backup.progress.create')
})
