import { HOUR_MS, toWallClockTime } from '@patiyol/shared'
import { writeFile } from 'node:fs/promises'
import { DEFAULT_TIME_ZONE } from '../dev/fakes/device-state'
import { DEFAULT_POSITION } from '../dev/fakes/routes'
import { expect, expectAccessible, getVisibleText, test } from './support/account'
import { pressButton } from './support/community'

function getLocalTime(offsetHours: number) {
  return toWallClockTime(Date.now() + offsetHours * HOUR_MS, DEFAULT_TIME_ZONE).slice(11)
}

function createClinicFeature(name: string, latOffset: number, openingHours?: string) {
  return {
    type: 'Feature',
    geometry: {
      type: 'Point',
      coordinates: [DEFAULT_POSITION.lng, DEFAULT_POSITION.lat + latOffset],
    },
    properties: { name, phone: '0216 555 01 02', opening_hours: openingHours },
  }
}

test('emergency vets lists open clinics by distance, and withdraws a stale "open"', async ({
  backend,
  launchGuest,
}) => {
  const closingTime = getLocalTime(2)
  const features = [
    createClinicFeature('Night Hospital', 0.05, '24/7'),
    createClinicFeature('Day Clinic', 0.002, `${getLocalTime(-2)}-${closingTime}`),
    createClinicFeature('Corner Clinic', 0.001),
    createClinicFeature('Closed Clinic', 0.001, `${getLocalTime(5)}-${getLocalTime(6)}`),
    createClinicFeature('Distant Hospital', 0.2, '24/7'),
  ]
  const filePath = test.info().outputPath('clinics.geojson')
  await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }))
  const [{ page, device }] = await Promise.all([
    launchGuest({ os: 'android', url: 'patiyol://map', locationAccess: 'undetermined' }),
    backend.runAdmin('clinics', 'import', filePath, '--date', '2026-11-05'),
  ])
  const clinicNames = page.getByRole('heading', { level: 3 })

  await pressButton(page, 'Emergency vets')
  await pressButton(page, 'Use my location')
  await expect(clinicNames).toHaveText(['Day Clinic', 'Night Hospital'])
  await expect(getVisibleText(page, 'Call first')).toBeVisible()
  await expect(getVisibleText(page, /5\sNov 2026\s+© OpenStreetMap/)).toBeVisible()
  await pressButton(page, 'Hours unknown (1)')
  await expect(clinicNames).toHaveText(['Day Clinic', 'Night Hospital', 'Corner Clinic'])
  await expectAccessible(page)
  await pressButton(page, 'Call: Night Hospital')

  await pressButton(page, 'Back')
  await pressButton(page, `Day Clinic · Open until ${closingTime}`)
  await pressButton(page, 'Directions: Day Clinic')
  expect((await device.getRecordings()).openedUrls).toEqual([
    'tel:+902165550102',
    expect.stringMatching(/^geo:0,0\?q=40\.985\d+,29\.0256/),
  ])
  await pressButton(page, 'Close')

  await device.setOnline(false)
  await device.advanceClock(3 * HOUR_MS)
  await pressButton(page, 'Emergency vets')
  await expect(clinicNames).toHaveText(['Night Hospital', 'Day Clinic'])
  await expect(getVisibleText(page, 'May be closed now')).toBeVisible()
  await expect(getVisibleText(page, 'Open until')).toHaveCount(0)

  await device.setPosition({ lat: 39, lng: 33 })
  await device.setOnline(true)
  await pressButton(page, 'Back')
  await pressButton(page, 'Emergency vets')
  await expect(getVisibleText(page, 'No clinic found nearby')).toBeVisible()
  await pressButton(page, 'Search in the maps app')
  expect((await device.getRecordings()).openedUrls.at(-1)).toBe('geo:0,0?q=emergency%20vet')
})
