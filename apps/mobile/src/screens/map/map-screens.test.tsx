import { expect, test } from '@jest/globals'
import { HOUR_MS, type SharedPoint } from '@patiyol/shared'
import { dehydrate } from '@tanstack/react-query'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { FAKE_VIEWS } from '../../../test/fake-views'
import { createBowl, createHazard, getPosition, NOW_MS } from '../../../test/point-fixtures'
import { renderApp } from '../../../test/render-app'
import { createQueryClient } from '../../providers/query-client'
import { SERVER_CACHE_STORAGE_KEY, writeStoredSession } from '../../services/account/session'
import type { ServiceContext } from '../../services/context'
import { getRegionAround } from '../../services/map/map-region'
import { updateSettings } from '../../services/settings/settings'

function cachePoints({ platform }: ServiceContext, items: SharedPoint[]) {
  const queryClient = createQueryClient()
  const cell = items[0]!.geohash.slice(0, 4)
  queryClient.setQueryData(['server', 'points', cell], {
    value: { cell, items, isTruncated: false },
    fetchedAtMs: NOW_MS - 2 * HOUR_MS,
  })
  const client = {
    timestamp: Date.now(),
    buster: platform.appInfo.version,
    clientState: dehydrate(queryClient),
  }
  queryClient.clear()
  return platform.cacheStorage.setItem(SERVER_CACHE_STORAGE_KEY, JSON.stringify(client))
}

function renderOfflineMap(points: SharedPoint[], options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    url: 'patiyol://map',
    timestampMs: NOW_MS,
    seed: context => cachePoints(context, points),
    ...options,
  })
}

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!)
}

test('with 5,000 cached pins the map mounts at most 150 markers', async () => {
  await renderOfflineMap(
    Array.from({ length: 5000 }, (_, index) =>
      createBowl(getPosition((index % 50) * 40 - 1000, Math.floor(index / 50) * 40 - 2000))
    )
  )
  const getMarkers = (): { accessibilityLabel: string }[] =>
    screen.UNSAFE_getByType(FAKE_VIEWS.MapView).props.markers
  await waitFor(() => expect(getMarkers().length).toBeGreaterThan(20))

  for (const radiusM of [100, 250, 700, 1100]) {
    const previousMarkers = getMarkers()
    const region = getRegionAround(getPosition(0, 0), radiusM)
    fireEvent(screen.getByTestId('map-view'), 'regionChange', {
      ...region,
      latDelta: region.latDelta * 2,
    })
    await waitFor(() => expect(getMarkers() === previousMarkers).toBe(false))
    expect(getMarkers().length).toBeLessThanOrEqual(150)
  }
  const pinCounts = getMarkers()
    .filter(marker => marker.accessibilityLabel !== 'Your location')
    .map(marker => parseInt(marker.accessibilityLabel) || 1)
  expect(pinCounts.reduce((sum, count) => sum + count)).toBe(5000)
})

test('a hazard opens as a sheet, a list row, a screen and a report form', async () => {
  const lastConfirmedAt = new Date(NOW_MS - HOUR_MS).toISOString()
  await renderOfflineMap(
    [
      createHazard(getPosition(240, 0), {
        hazardType: 'poison',
        confirmations: 3,
        lastConfirmedAt,
      }),
    ],
    { language: 'tr' }
  )
  await pressButton('Zehir şüphesi')
  expect(await screen.findByText('240 m uzakta · 5 saat önce bildirildi')).toBeOnTheScreen()
  expect(screen.getByText('3 kişi doğruladı, en son 1 saat önce')).toBeOnTheScreen()
  expect(screen.getByText('Son güncelleme: 2 saat önce')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tehlikeler' }))
  expect(await screen.findByText('Tehlikeler gizlendi')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Zehir şüphesi' })).toBeNull()

  await pressButton('Tehlike listesi')
  await pressButton(/Zehir şüphesi/)
  expect(await screen.findByRole('heading', { name: 'Tehlike bildirimi' })).toBeOnTheScreen()
  await pressButton('Daha fazla')
  await pressButton('Şikâyet et')
  expect(await screen.findByText('Sorun ne?')).toBeOnTheScreen()
})

test('a bowl shows the age of its status, and its form cannot be sent offline', async () => {
  await renderOfflineMap([
    createBowl(getPosition(100, 0), { title: 'Tram stop', isOwner: true, canEdit: true }),
  ])
  await pressButton('Food bowl, Empty: Tram stop')
  expect(await screen.findByText('Empty, 5 h ago')).toBeOnTheScreen()
  await pressButton('More')
  await pressButton('Edit')
  expect(await screen.findByDisplayValue('Tram stop')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('an offline report during a walk becomes a draft at the adjusted position', async () => {
  const { platform } = await renderApp({ pets: [{}], url: 'patiyol://walk' })
  await pressButton('Start walk')
  await pressButton('Report a hazard')
  await pressButton('Poison')
  fireEvent(await screen.findByLabelText('Location'), 'press', getPosition(30, 0))
  await pressButton('Save as draft')
  await screen.findByText(/^Draft saved/)

  platform.controls.openDeepLink('patiyol://map')
  await pressButton('1 report to send')
  await pressButton(/Suspected poison/)
  expect((await screen.findByLabelText('Location')).props.circles).toMatchObject([
    getPosition(30, 0),
  ])
})

test('signing out returns to the sign-in row, whose form explains a bad address and no connection', async () => {
  await renderApp({
    url: 'patiyol://settings',
    async seed(context) {
      const userId = context.platform.createUuid()
      await writeStoredSession(context, { userId, token: 'token', email: 'owner@example.com' })
      await updateSettings(context, { userId, nearbyAlerts: 'allowed' })
    },
    locationAccess: 'denied',
  })
  expect(await screen.findByText('Allow Patiyol to use your location.')).toBeOnTheScreen()
  await pressButton('Blocked people')
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
  await pressButton('Back')
  await pressButton('Sign out')
  await screen.findByText('Sign out?')
  await pressButton('Sign out')

  await pressButton(/^Sign in/)
  fireEvent.changeText(await screen.findByLabelText('Email'), 'owner@example')
  await pressButton('Send code')
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen()
  fireEvent.changeText(screen.getByLabelText('Email'), 'owner@example.com')
  await pressButton('Send code')
  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen()
})
