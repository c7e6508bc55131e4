import { expect, test } from '@jest/globals'
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native'
import { createFakePlatform } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { renderApp } from '../../../test/render-app'
import { App } from '../../App'
import { createAppRuntime } from '../../services/app-runtime'

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

test('a medicine takes a title and Save, and a failed save keeps the form', async () => {
  const { platform } = await renderApp({ pets: [{}], notificationPermission: 'undetermined' })
  await pressButton(/No reminders today/)
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Thyroid pill')
  expect(screen.getByText('Every day at 09:00')).toBeOnTheScreen()

  platform.controls.failNextSqliteWrite('reminder_schedules')
  await pressButton('Save reminder')
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Thyroid pill')).toBeOnTheScreen()

  fireEvent.press(await screen.findByRole('button', { name: 'Save reminder', busy: false }))
  await waitFor(() =>
    expect(platform.controls.listPendingNotifications()[0]).toMatchObject({
      title: 'Zeytin: Thyroid pill',
      timestampMs: Date.parse('2027-03-11T09:00+03:00'),
    })
  )
})

test('a twice-daily course of 5 doses with 4 pills rings 5 times and asks for a refill', async () => {
  const { controls } = (await renderApp({ pets: [{}] })).platform
  await pressButton(/No reminders today/)
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Antibiotic')
  await pressButton('Add a time')
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', '21:00')
  fireEvent.press(screen.getByText('Track supply'))
  fireEvent.changeText(await screen.findByLabelText('Left now'), '4')
  await pressButton('Ends: Never')
  fireEvent.press(await screen.findByText('After a number of times'))
  fireEvent.changeText(await screen.findByLabelText('Number of times in all'), '5')
  await screen.findByText('Every day at 09:00 and 21:00, 5 times in all')
  await pressButton('Save reminder')

  expect(await screen.findByText('Zeytin · 3 days left')).toBeOnTheScreen()
  await waitFor(() =>
    expect(
      controls
        .listPendingNotifications()
        .map(request => request.title)
        .sort()
    ).toEqual([...Array(5).fill('Zeytin: Antibiotic'), 'Zeytin: time to refill Antibiotic'])
  )
})

test('an interval of 0 gets an inline message, which goes with its field', async () => {
  await renderApp({ pets: [{}], language: 'tr' })
  await pressButton(/Bugün hatırlatma yok/)
  fireEvent.press(await screen.findByRole('radio', { name: 'Tırnak' }))
  fireEvent.changeText(await screen.findByLabelText('Kaç günde bir?'), '0')
  await pressButton('Hatırlatmayı kaydet')
  await screen.findByText('Lütfen işaretli alanları düzelt.')
  expect(screen.getByText('1 ile 365 arasında bir tam sayı yaz.')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Tırnak kesimi')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('radio', { name: 'Haftalık' }))
  await waitFor(() => expect(screen.queryAllByText(/işaretli alanları/)).toHaveLength(0))
  expect(screen.getByText('Her perşembe, saat 09:00')).toBeOnTheScreen()
})

test('Given on a notification launches the app and logs once; a tap opens the details', async () => {
  const { directory } = (await createSeededPlatform({ hasSampleData: true })).platform
  const timestampMs = Date.parse('2027-03-10T20:05+03:00')
  const platform = createFakePlatform({ directory, timestampMs })
  const { controls } = platform
  const { id } = controls.listDeliveredNotifications().at(-1)!

  controls.tapNotification(id, 'given')
  controls.tapNotification(id, 'given')
  await renderAsync(<App runtime={createAppRuntime(platform)} />)
  expect(await screen.findByText('Pamuk · given at 20:05')).toBeOnTheScreen()

  controls.tapNotification(id)
  expect(await screen.findByText('22 in stock')).toBeOnTheScreen()
  expect(await screen.findByText('90% given')).toBeOnTheScreen()
  await pressButton(/Today, 20:00/)
  expect(await screen.findByText('Remove this entry')).toBeOnTheScreen()
})

test('Health lists each rule with its next time', async () => {
  await renderApp({ hasSampleData: true, url: 'patiyol://health' })
  fireEvent.press(await screen.findByRole('radio', { name: 'Reminders' }))
  expect(await screen.findByText('14 days after the last time, at 09:00')).toBeOnTheScreen()
  expect(screen.getByText('Wed 24 Mar, 09:00')).toBeOnTheScreen()
})
