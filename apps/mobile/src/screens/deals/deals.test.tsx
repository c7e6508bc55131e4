import { expect, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { cacheDeals, createSampleDeal } from '../../../../../dev/samples/deals'
import { renderApp } from '../../../test/render-app'
import { selectSavedDeals } from '../../database/repositories/deals'
import { saveDeal } from '../../services/deals/saved-deals'

const ONLINE_DEAL = createSampleDeal({
  code: 'MAMA3',
  title: '3 al 2 öde',
  titleEn: '3 for 2',
  terms: 'Yeni müşterilere özel',
  minSpend: 1249.9,
  url: 'https://market.example/mama',
  species: ['cat'],
  lastWorkedAt: '2027-03-10T04:00:00Z',
  answerCount: 6,
  successRate: 5 / 6,
})
const STORE_DEAL = createSampleDeal({
  code: 'TIRAŞ150',
  category: 'grooming',
  description: 'Tıraşta indirim',
  channel: 'inStore',
  city: 'İstanbul',
  species: ['dog'],
  expiresAt: '2027-03-10',
})

const seed = context => cacheDeals(context, [ONLINE_DEAL, STORE_DEAL])
const pressControl = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
const listCodes = () => screen.queryAllByText(/^(MAMA3|TIRAŞ150)$/).map(node => node.props.children)

test('the list orders cached deals by species, and filters by city and search text', async () => {
  await renderApp({ seed, language: 'tr', pets: [{}], url: 'patiyol://deals' })
  await waitFor(() => expect(listCodes()).toEqual(['TIRAŞ150', 'MAMA3']))
  expect(
    screen.getByText('₺1.249,90 ve üzeri alışverişte · Yeni müşterilere özel')
  ).toBeOnTheScreen()
  expect(screen.getByText('Bugün son gün')).toBeOnTheScreen()

  await pressControl('Şehir: Tüm şehirler')
  await pressControl('İstanbul', 'radio')
  expect(await screen.findByRole('button', { name: 'Şehir: İstanbul' })).toBeOnTheScreen()

  await pressControl('Fırsat ara')
  fireEvent.changeText(await screen.findByPlaceholderText('Mağaza, ürün ya da kod'), 'tirasta')
  await waitFor(() => expect(listCodes()).toEqual(['TIRAŞ150']))
})

test('saving a deal offers its reminder, which asks for the permission', async () => {
  const { platform } = await renderApp({
    seed,
    notificationPermission: 'undetermined',
    url: 'patiyol://deals',
  })
  await pressControl('Save: 3 for 2')
  await pressControl('Remind me')
  expect(await screen.findByText('We’ll remind you 2 days before it ends')).toBeOnTheScreen()
  expect(await platform.notifications.listPending()).toMatchObject([
    { timestampMs: Date.parse('2027-03-29T09:00:00Z') },
  ])
})

test('without a cache or a connection, the list says that it will load later', async () => {
  await renderApp({ url: 'patiyol://deals' })
  expect(await screen.findByText('This will load as soon as you’re back online.')).toBeOnTheScreen()
})

test('the detail opens the shop, and warns that a reminder needs notifications', async () => {
  const { platform } = await renderApp({
    seed,
    notificationPermission: 'denied',
    url: 'patiyol://deals/MAMA3',
  })
  expect(await screen.findByText('Last worked 3 h ago · 83% success (6 answers)')).toBeOnTheScreen()

  await pressControl('Copy and open shop')
  await waitFor(() =>
    expect(platform.controls.getRecordings().openedUrls).toEqual([ONLINE_DEAL.url])
  )
  expect(platform.controls.getState().clipboardText).toBe('MAMA3')

  await pressControl(/Remind me/, 'switch')
  expect(await screen.findByText('Allow them to get this reminder.')).toBeOnTheScreen()
})

test('the till code disappears at midnight in Istanbul, wherever the phone is', async () => {
  const { platform } = await renderApp({
    seed,
    timeZone: 'America/New_York',
    url: `patiyol://deals/${STORE_DEAL.id}`,
  })
  expect(await screen.findByText('10 Mar 2027, Türkiye time')).toBeOnTheScreen()
  await pressControl('Show at the till')
  expect(await screen.findByLabelText('QR code for TIRAŞ150')).toBeOnTheScreen()

  platform.controls.setTimestampMs(Date.parse('2027-03-10T21:00:00Z'))
  expect(await screen.findByText('This deal has ended')).toBeOnTheScreen()
  expect(listCodes()).toEqual([])
})

test('a withdrawn saved deal says so, and Undo restores it after removal', async () => {
  const { context } = await renderApp({
    seed: context =>
      saveDeal(context, { deal: ONLINE_DEAL, isWithdrawn: true, isReminderEnabled: true }),
    url: 'patiyol://saved-deals',
  })
  const expected = await context.database.read(selectSavedDeals)
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen()
  expect(listCodes()).toEqual([])

  await pressControl('Remove from saved: 3 for 2')
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen()
  await pressControl('Undo')
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen()
  expect(await context.database.read(selectSavedDeals)).toEqual(expected)
})

test('a link to an unknown deal leads back to the list', async () => {
  await renderApp({ seed, url: 'patiyol://deals/unknown' })
  await pressControl('Browse deals')
  expect(await screen.findByText('Current deals')).toBeOnTheScreen()
})
