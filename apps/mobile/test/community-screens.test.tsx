import { expect, test } from '@jest/globals'
import { DAY_MS, type ClinicList, type LostAlert, type Stray, type Tag } from '@patiyol/shared'
import { dehydrate, QueryClient, type QueryKey } from '@tanstack/react-query'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { DEFAULT_TIMESTAMP_MS } from '../../../dev/fakes/node/fake-platform'
import { DEFAULT_POSITION } from '../../../dev/fakes/routes'
import { SERVER_QUERY_ROOT } from '../src/providers/query-client'
import { SERVER_CACHE_STORAGE_KEY, writeStoredSession } from '../src/services/account/session'
import { updateSettings } from '../src/services/settings/settings'
import { renderApp } from './render-app'

const PET_ID = '00000000-0000-4000-8000-0000000000a1'
const USER_ID = '00000000-0000-4000-8000-0000000000a2'
const NOW = new Date(DEFAULT_TIMESTAMP_MS).toISOString()
const ITEM = {
  ...DEFAULT_POSITION,
  id: '00000000-0000-4000-8000-0000000000a3',
  geohash: 'sxk9hqp',
  createdAt: NOW,
  isOwner: true,
}
const TAG: Tag = {
  tagId: 'AbCdEfGh12345678',
  petId: PET_ID,
  petName: 'Boncuk',
  contactPhone: '+905321234567',
  showWhatsApp: false,
  isOwner: true,
  url: 'https://example.com/t/AbCdEfGh12345678',
  createdAt: NOW,
}

/** Starts signed in and offline, with `entries` as the persisted server responses. */
function renderWithCache(url: string, entries: [QueryKey, unknown][]) {
  return renderApp({
    url,
    pets: [{ id: PET_ID, contactPhone: TAG.contactPhone }],
    async seed(context, { platform }) {
      await writeStoredSession(context, { token: 'token', userId: USER_ID, email: 'a@example.com' })
      await updateSettings(context, { userId: USER_ID })
      const queryClient = new QueryClient()
      for (const [key, value] of entries)
        queryClient.setQueryData([SERVER_QUERY_ROOT, ...key], {
          value,
          fetchedAtMs: DEFAULT_TIMESTAMP_MS,
        })
      await platform.cacheStorage.setItem(
        SERVER_CACHE_STORAGE_KEY,
        JSON.stringify({
          timestamp: Date.now(),
          buster: platform.appInfo.version,
          clientState: dehydrate(queryClient),
        })
      )
    },
  })
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

test('a cached stray record is readable offline, but not editable', async () => {
  const stray: Stray = {
    ...ITEM,
    species: 'dog',
    name: null,
    earTag: 'TR-34',
    note: null,
    neutered: 'yes',
    vaccines: [{ name: 'Rabies', date: '2027-01-05' }],
    photoKeys: ['key'],
    version: 1,
    caregiverCount: 2,
    isCaregiver: false,
    canEdit: true,
    canDelete: false,
    updatedAt: NOW,
  }
  await renderWithCache(`patiyol://strays/${ITEM.id}`, [[['strays', 'detail', ITEM.id], stray]])

  expect(await screen.findByRole('heading', { name: 'Street dog · TR-34' })).toBeOnTheScreen()
  expect(screen.getByText('5 Jan 2027')).toBeOnTheScreen()
  await pressButton('More')
  await pressButton('Edit record')
  expect(await screen.findByLabelText('Vaccine 1')).toHaveDisplayValue('Rabies')
  expect(screen.getByRole('button', { name: 'Save record' })).toBeDisabled()
})

test('a cached lost alert expires after 14 days and offers a new one', async () => {
  const alert: LostAlert = {
    ...ITEM,
    petId: PET_ID,
    petName: 'Zeytin',
    species: 'dog',
    note: 'Red collar',
    contactPhone: null,
    photoKey: null,
    status: 'active',
    expiresAt: new Date(DEFAULT_TIMESTAMP_MS + 14 * DAY_MS).toISOString(),
  }
  const { platform } = await renderWithCache(`patiyol://pets/${PET_ID}`, [
    [['lost', 'own'], [alert]],
    [['lost', 'detail', ITEM.id], alert],
  ])

  await pressButton(/Lost alert/)
  expect(await screen.findByText('On the map until 24 Mar')).toBeOnTheScreen()
  platform.controls.advanceClock(14 * DAY_MS)
  await pressButton('Still missing? Post a new alert')
  expect(await screen.findByRole('switch', { name: /Show my phone number/ })).not.toBeChecked()
})

test('a tag names its outdated field, exports offline and lists its scans', async () => {
  const scan = { ...ITEM, tagId: TAG.tagId, accuracyM: 12, at: NOW }
  const { platform } = await renderWithCache(`patiyol://pets/${PET_ID}`, [
    [['tags', 'own'], [TAG]],
    [['tag-scans', TAG.tagId], [scan]],
  ])
  const { getRecordings } = platform.controls

  await pressButton(/Needs an update/)
  expect(await screen.findByText('It still shows the name Boncuk.')).toBeOnTheScreen()
  await pressButton('Save image')
  await waitFor(() =>
    expect(getRecordings().sharedFiles).toMatchObject([{ mimeType: 'image/png' }])
  )
  await pressButton('Update tag')
  expect(await screen.findByLabelText('Your phone number')).toHaveDisplayValue('+90 532 123 45 67')
  platform.controls.openDeepLink(`patiyol://tags/${TAG.tagId}/scans`)
  expect(await screen.findByRole('radio', { name: /40.98330, 29.02560/ })).toBeChecked()
})

test('Settings opens a tag whose pet is not on this phone', async () => {
  const orphanedTag = { ...TAG, tagId: 'IjKlMnOp12345678', petId: ITEM.id, petName: 'Duman' }
  await renderWithCache('patiyol://settings', [
    [
      ['tags', 'own'],
      [TAG, orphanedTag],
    ],
  ])

  await pressButton(/Duman/)
  expect(await screen.findByRole('button', { name: 'Switch off this tag' })).toBeOnTheScreen()
  expect(screen.queryByText(TAG.petName, { includeHiddenElements: true })).toBeNull()
})

test('the scanner recovers from a refused camera, and opens the tag view', async () => {
  const { platform } = await renderWithCache('patiyol://map', [
    [['tags', 'public', TAG.tagId], { ...TAG, isOwner: false }],
  ])

  await pressButton('Scan a tag')
  fireEvent(await screen.findByTestId('qr-scanner'), 'permissionDenied')
  await pressButton('Open settings')
  platform.controls.setForeground(false)
  platform.controls.setForeground(true)
  fireEvent(await screen.findByTestId('qr-scanner'), 'scan', TAG.url)

  expect(await screen.findByText(/Your location wasn’t sent/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Call the owner' })).toBeEnabled()
  expect(screen.queryByText('Message on WhatsApp')).toBeNull()
})

test('clinics with unknown hours are expanded when none is open', async () => {
  const response: ClinicList = {
    dataset: { date: '2027-01-01', attribution: 'Test data' },
    items: [
      {
        ...ITEM,
        name: null,
        phone: null,
        address: null,
        distanceM: 0,
        status: 'unknown',
        isAlwaysOpen: false,
        closingTime: null,
      },
    ],
  }
  await renderWithCache('patiyol://vets', [
    [['clinics', 'list'], { input: DEFAULT_POSITION, response }],
  ])

  expect(
    await screen.findByRole('button', { name: 'Directions: Veterinary clinic' })
  ).toBeOnTheScreen()
  expect(screen.getByText('Hours unknown')).toBeOnTheScreen()
  expect(screen.getByText('No phone number listed')).toBeOnTheScreen()
})
