import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { PALETTES } from '../src/theme/colors'
import { renderApp } from './render-app'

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
