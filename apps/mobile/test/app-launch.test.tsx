import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { overlayStore, showToast } from '../src/store/overlay-store'
import { PALETTES } from '../src/theme/colors'
import { FAKE_VIEWS } from './fake-views'
import { renderApp, takeErrors } from './render-app'

test('a fresh install shows onboarding in the language of the device', async () => {
  await renderApp({ isOnboarded: false, language: 'tr' })

  fireEvent.press(screen.getByRole('button', { name: 'Misafir olarak devam et' }))

  expect(await screen.findByText('Sağlık')).toBeOnTheScreen()
})

test('a launch link opens its screen, styled by NativeWind in the stored theme', async () => {
  await renderApp({ theme: 'oled', pets: [{ name: 'Boncuk' }], url: 'patiyol://settings' })

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
  const cards = screen.root.findAll(
    node => node.props.style?.backgroundColor === PALETTES.oled.surface
  )
  expect(cards).not.toHaveLength(0)
})

test('a render error is reported, and Try again returns to the records', async () => {
  function FailingMapView() {
    throw new Error('MapView failed to render')
  }
  const { platform } = await renderApp({
    pets: [{ name: 'Boncuk' }],
    views: { ...FAKE_VIEWS, MapView: FailingMapView },
    url: 'patiyol://map',
  })

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen()
  expect(platform.controls.getRecordings().crashes).toEqual([
    expect.stringContaining('MapView failed to render'),
  ])
  for (const error of takeErrors()) expect(error).toContain('MapView failed to render')

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(await screen.findByRole('radio', { name: 'Boncuk' })).toBeOnTheScreen()
})

test('opening a sheet dismisses an earlier toast', async () => {
  await renderApp({ url: 'patiyol://settings' })
  const row = await screen.findByText('Your weight')

  showToast({ message: 'Saved' })
  fireEvent.press(row)

  expect(overlayStore.getState().toast).toBeNull()
})
