import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { renderApp } from '../../../test/render-app'

test('the profile leads to the form, which validates and saves', async () => {
  await renderApp({ pets: [{ name: 'Boncuk', microchip: '999000000000001' }] })

  fireEvent.press(await screen.findByRole('button', { name: 'Open the profile of Boncuk' }))
  expect(await screen.findByText('999000000000001')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('button', { name: 'Edit pet' }))
  fireEvent.changeText(await screen.findByLabelText('Weight (kg)'), '0')
  fireEvent.press(screen.getByRole('button', { name: 'Save pet' }))
  expect(await screen.findByText('Enter a weight above 0, up to 999 kg.')).toBeOnTheScreen()

  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '4,5')
  fireEvent.press(await screen.findByRole('button', { name: 'Save pet', busy: false }))
  expect(await screen.findByText(/4\.5\skg/)).toBeOnTheScreen()
})

test('Settings leads to About and the licences', async () => {
  await renderApp({ url: 'patiyol://settings' })

  fireEvent.press(await screen.findByText('About Patiyol'))
  expect(await screen.findByText(/^Version \d/)).toBeOnTheScreen()
  fireEvent.press(screen.getByText('Open-source licences'))
  expect(await screen.findByText('@expo-google-fonts/inter')).toBeOnTheScreen()
})

test('a backup is shared, inspected and restored', async () => {
  const { platform } = await renderApp({
    pets: [{ name: 'Boncuk' }],
    url: 'patiyol://settings/backup',
  })

  fireEvent.press(await screen.findByRole('button', { name: 'Make a backup' }))
  expect(screen.getByRole('progressbar', { name: 'Making the backup…' })).toBeOnTheScreen()
  const pickButton = await screen.findByRole('button', { name: 'Restore from a file' })
  platform.setPickedFiles([platform.controls.getRecordings().sharedFiles[0].bytes])
  fireEvent.press(pickButton)
  fireEvent.press(await screen.findByRole('button', { name: 'Restore this backup' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Replace' }))
  expect(await screen.findByText('Your records are restored')).toBeOnTheScreen()
})
