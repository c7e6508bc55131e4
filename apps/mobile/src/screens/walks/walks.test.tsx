import { expect, test } from '@jest/globals'
import { HOUR_MS, MINUTE_MS } from '@patiyol/shared'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createRoute } from '../../../../../dev/fakes/routes'
import { renderApp } from '../../../test/render-app'
import { startWalk } from '../../services/walks/walk-actions'

const FIVE_MINUTE_ROUTE = createRoute([
  [200, 0],
  [200, 200],
])

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

async function renderLiveWalk(pet = {}) {
  const app = await renderApp({ pets: [pet], url: 'patiyol://walk' })
  await expectText('GPS good')
  await pressControl('Start walk')
  await screen.findByRole('button', { name: 'Pause' })
  return app.platform.controls
}

async function endWalk() {
  await pressControl('End')
  await pressControl('End walk')
}

test.each([
  ['denied', 'Location access is off', 'app-settings:'],
  ['approximate', 'Precise location is off', 'app-settings:'],
  ['disabled', 'Your phone’s location is off', 'location-settings:'],
])(
  '%s location is explained, with a link to the settings',
  async (locationAccess, title, expectedUrl) => {
    const { platform } = await renderApp({ pets: [{}], locationAccess, url: 'patiyol://walk' })
    await expectText(title)
    await pressControl('Start walk')
    await pressControl('Open settings')
    await waitFor(() => expect(platform.controls.getRecordings().openedUrls).toEqual([expectedUrl]))
    expect(await platform.location.isTracking()).toBe(false)
  }
)

test('the live screen has pins with Undo, mute, recentre, a weak-signal state and a return bar', async () => {
  const controls = await renderLiveWalk()
  await controls.replayRoute(createRoute([[30, 0]]))

  await pressControl('Pee')
  await pressControl('Poop')
  await pressControl('Undo: Poop')
  await screen.findByRole('button', { name: 'Poop' })
  await expectText('Pee · 1')
  expect(controls.getRecordings().haptics).toContain('success')

  await pressControl('Mute voice updates')
  await screen.findByRole('button', { name: 'Turn on voice updates' })
  fireEvent(screen.getByTestId('map-view'), 'pan')
  await pressControl('Follow my position')
  controls.advanceClock(MINUTE_MS)
  await expectText(/^Weak GPS/)

  await pressControl('Pause')
  await pressControl('Minimize the walk')
  await pressControl('Return to walk. Walk paused')
  await endWalk()
  await expectText(/^Walks under 50 m aren’t saved/)
  await pressControl('Close')
  await expectText('No walks yet')
})

test('a walk from the pocket is cut, saved and shared, although its photo file is missing', async () => {
  const controls = await renderLiveWalk({ photoPath: 'photos/missing.jpg' })
  controls.setForeground(false)
  await controls.replayRoute(FIVE_MINUTE_ROUTE)
  controls.advanceClock(HOUR_MS)
  controls.setForeground(true)
  await expectText('0.40')
  await endWalk()

  await pressControl(/Cut the last 1 h/, 'switch')
  await expectText('5:00')
  await pressControl('Save walk')
  await screen.findByLabelText('Story card of Zeytin: 0.40 km in 5 min')
  await pressControl('Share')
  await waitFor(() =>
    expect(controls.getRecordings().sharedFiles.map(file => file.fileName)).toEqual([
      'patiyol-2027-03-10.jpg',
    ])
  )

  await pressControl('Close')
  await pressControl(/0\.40 km · 5 min/)
  await expectText('Morning walk')
})

test('a launch offers to resume or save an interrupted walk', async () => {
  await renderApp({
    pets: [{}],
    async seed(context, { pets, platform }) {
      await startWalk(context, pets[0].id)
      await platform.controls.replayRoute(FIVE_MINUTE_ROUTE)
      platform.controls.advanceClock(8 * HOUR_MS)
    },
  })
  await screen.findByRole('button', { name: 'Resume' })
  await pressControl('End and save')
  await screen.findByRole('button', { name: 'Save walk' })
  await expectText('5:00')
})

test('Settings changes both voice intervals and plays a sample', async () => {
  const { context, platform } = await renderApp({ url: 'patiyol://settings' })
  await pressControl('250 m', 'radio')
  await pressControl('10 min', 'radio')
  await pressControl('Hear a sample')
  await waitFor(() =>
    expect(context.settingsStore.getState()).toMatchObject({ voiceEveryM: 250, voiceEveryMin: 10 })
  )
  expect(platform.controls.getRecordings().utterances).toHaveLength(1)
})
