import { expect, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { renderApp } from '../../../test/render-app'
import { setPetArchived } from '../../services/pets/save-pet'
import { recordDoses } from '../../services/vaccines/dose-records'
import { applyProtocol } from '../../services/vaccines/vaccine-items'
import { loadVaccineRecord } from '../../services/vaccines/vaccine-record'

async function pressText(text: string | RegExp) {
  fireEvent.press((await screen.findAllByText(text)).at(-1)!)
}

async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen()
}

test('a pet without a birth date is asked its age before the protocol and the booklet', async () => {
  await renderApp({ pets: [{ name: 'Pamuk', species: 'cat' }] })
  await pressText('Apply protocol')
  await expectText(/permethrin/)
  await pressText('Start from the booklet')
  await expectText('Please choose an answer.')

  await pressText('Yes, under 6 months')
  fireEvent.changeText(await screen.findByLabelText('Estimated age'), '9')
  await pressText('Start from the booklet')
  await pressText('Never')
  await pressText('Save dates')
  await expectText('Dose 1 of 4 · 10 Mar')
})

test('a dose marked done at 00:30 has the local date, and can be edited', async () => {
  const { context, pets } = await renderApp({
    timestampMs: Date.parse('2027-06-20T21:30:00Z'),
    pets: [{ birthDate: '2020-05-07' }],
    seed: (seedContext, seeded) =>
      applyProtocol(seedContext, { pet: seeded.pets[0]!, protocolKeys: ['rabies'] }),
  })
  await pressText('Mark done')
  await pressText('Save')
  await pressText('21 Jun 2028')
  await expectText('12 months after the last one.')

  await pressText('21 Jun 2027')
  fireEvent.changeText(await screen.findByLabelText(/^Batch number/), ' R-7 ')
  await pressText('Save')
  await expectText(/Batch R-7/)
  expect((await loadVaccineRecord(context, pets[0]!)).givenDoses).toMatchObject([
    { givenDate: '2027-06-21', batch: 'R-7' },
  ])

  await pressText('Change the interval')
  await pressText('My vet’s interval')
  fireEvent.changeText(await screen.findByLabelText('Interval'), '36')
  await pressText('Save')
  await pressText('Stop tracking')
  await pressText('Resume tracking')
  await expectText('21 June 2030')
})

test('the countdown to a 29 February birthday follows the date', async () => {
  const { platform } = await renderApp({
    timestampMs: Date.parse('2027-02-27T09:00:00Z'),
    pets: [{ birthDate: '2024-02-29' }],
  })
  await expectText('1 day')
  await expectText('Turns 3 on 28 Feb')
  platform.controls.setTimestampMs(Date.parse('2027-03-01T09:00:00Z'))
  await expectText('365 days')
  await expectText('Turns 4 on 29 Feb')
})

test('an archived pet’s history is listed in Turkish, with nothing due', async () => {
  await renderApp({
    language: 'tr',
    pets: [{}],
    url: 'patiyol://health?section=history',
    async seed(context, { pets }) {
      const [item] = await applyProtocol(context, { pet: pets[0]! })
      await recordDoses(context, [{ itemId: item!.id, givenDate: '2025-05-07' }])
      await setPetArchived(context, { petId: pets[0]!.id, isArchived: true })
    },
  })
  await expectText('7 Mayıs 2025')
  await pressText('Aşılar')
  await expectText('En son 7 May 2025')
  expect(screen.queryByText(/gecikti|İlgi bekleyenler/)).toBeNull()
})

test('the status screen sends a test, and a link to a deleted item says so', async () => {
  const { platform } = await renderApp({ url: 'patiyol://notifications' })
  await expectText('Nothing to remind you of yet')
  expect(screen.queryAllByText('Allow on-time reminders')).toHaveLength(
    Platform.OS === 'android' ? 1 : 0
  )
  await pressText('Send a test notification')
  await waitFor(() =>
    expect(platform.controls.listDeliveredNotifications()).toMatchObject([
      { title: 'Notifications work' },
    ])
  )

  platform.controls.openDeepLink('patiyol://vaccines/deleted')
  await expectText('This record isn’t here')
})
