import { afterEach, describe, expect, it, vi } from 'vitest'
import { offsetPosition } from '../../../dev/backend/offset-position'
import { parseClinicGeoJson } from '../src/services/clinics/clinic-geojson'
import { replaceClinics } from '../src/services/clinics/clinics'
import { getOpeningState } from '../src/services/clinics/opening-hours'
import { MODA, setUpBackend, writeTemporaryFile } from './support'

const { backend, guest, setClock } = await setUpBackend()
const SERVER_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland']
const getClinics = () => guest.getBody(`GET /clinics?lat=${MODA.lat}&lng=${MODA.lng}`)
const toGeoJson = features =>
  Buffer.from(
    JSON.stringify({ type: 'FeatureCollection', timestamp: '2026-12-01T08:00:00Z', features })
  )

function buildFeature(distanceM, properties = {}) {
  const { lat, lng } = offsetPosition(MODA, distanceM)
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties }
}

afterEach(() => vi.unstubAllEnvs())

it("lists open clinics first at 03:00 in Kadıköy, whatever the server's time zone", async () => {
  expect(await getClinics()).toEqual({ items: [], dataset: null })
  const { rows } = parseClinicGeoJson(toGeoJson([{ ...buildFeature(10), id: 'replaced' }]), 'TR')
  await replaceClinics(backend.context, rows, { date: '2020-01-01', attribution: 'Previous' })
  const filePath = await writeTemporaryFile(
    toGeoJson([
      buildFeature(100, { name: 'Closed', opening_hours: 'Mo-Su 09:00-01:00' }),
      buildFeature(200, { name: 'Unknown' }),
      buildFeature(9000, { name: 'Always', opening_hours: '24/7' }),
      buildFeature(3000, { name: 'Night', opening_hours: '02:00-08:00' }),
      buildFeature(20_100, { name: 'Too far', opening_hours: '24/7' }),
    ])
  )
  expect((await backend.runAdmin('clinics', 'import', filePath)).stdout).toContain(
    'Imported 5 clinics'
  )
  setClock('2027-01-08T00:00:00Z')
  for (const timeZone of SERVER_TIME_ZONES) {
    vi.stubEnv('TZ', timeZone)
    expect(await getClinics()).toMatchObject({
      items: [
        {
          name: 'Night',
          status: 'open',
          distanceM: 3000,
          isAlwaysOpen: false,
          closingTime: '08:00',
        },
        { name: 'Always', status: 'open', isAlwaysOpen: true, closingTime: null },
        { name: 'Unknown', status: 'unknown' },
      ],
      dataset: { date: '2026-12-01', attribution: expect.stringContaining('OpenStreetMap') },
    })
  }
})

describe('getOpeningState', () => {
  it.each([
    ['7/24', '2027-01-08T00:00Z', 'open'],
    ['09:00 - 19:00', '2027-01-08T15:59Z', 'open'],
    ['09:00 - 19:00', '2027-01-08T16:00Z', 'closed'],
    ['Mo-Su 09:00-01:00', '2027-01-08T21:30Z', 'open'],
    ['Mo-Sa 09:00-19:00; Su closed', '2027-01-10T10:00Z', 'closed'],
    ['9:00-19:30; PH off', '2027-01-08T10:00Z', 'open'],
    ['9:00-19:30; PH off', '2027-01-08T00:00Z', 'closed'],
    ['9:00-19:30; PH off', '2027-10-29T10:00Z', 'closed'],
    ['9:00-19:30; PH off', '2027-10-28T12:00Z', 'unknown'],
    ['9:00-19:30; PH off', '2027-03-09T10:00Z', 'unknown'],
    ['9:00-19:30; PH off', '2027-05-19T10:00Z', 'closed'],
    ['9:00-19:30; PH off', '2027-05-20T10:00Z', 'open'],
    ['Mo-Su,PH 00:00-24:00', '2027-05-17T00:00Z', 'open'],
    ['09:00-18:00; Su,PH off', '2027-01-09T10:00Z', 'open'],
    ['09:00-18:00; PH,Su off', '2027-01-10T10:00Z', 'closed'],
    ['Mo-Fr 09:00-17:00, PH 18:00-20:00', '2027-04-22T16:00Z', 'closed'],
    ['Mo-Fr 09:00-17:00, PH 18:00-20:00', '2027-04-23T16:00Z', 'open'],
    ['09:00-18:00; SH off', '2027-01-08T10:00Z', 'unknown'],
    ['sunrise-sunset', '2027-01-08T00:00Z', 'closed'],
    ['"randevu ile"', '2027-01-08T10:00Z', 'unknown'],
    ['her zaman değil', '2027-01-08T10:00Z', 'unknown'],
  ])('reads %s at %s as %s', (openingHours, instant, expected) => {
    for (const timeZone of SERVER_TIME_ZONES) {
      vi.stubEnv('TZ', timeZone)
      const schedule = { openingHours, timeZone: 'Europe/Istanbul', countryCode: 'tr' }
      expect(getOpeningState(schedule, Date.parse(instant)).status).toBe(expected)
    }
  })
})

describe('parseClinicGeoJson', () => {
  it('reads polygons, contact tags and the time zone', () => {
    const ring = [
      [13, 52],
      [13.5, 52],
      [13.5, 53],
      [13, 53],
      [13, 52],
    ]
    const properties = {
      'contact:phone': '0216 411 40 77 – 78',
      'addr:street': 'Moda Cd.',
      'addr:housenumber': 5,
      'addr:city': 'İstanbul',
    }
    const { rows } = parseClinicGeoJson(
      toGeoJson([
        { geometry: { type: 'Polygon', coordinates: [ring] }, properties: null },
        { geometry: { type: 'MultiPolygon', coordinates: [[ring]] } },
        buildFeature(0, properties),
      ]),
      'TR'
    )
    const building = { lat: 52.5, lng: 13.25, name: null, timeZone: 'Europe/Berlin' }
    expect(rows).toMatchObject([
      building,
      building,
      { phone: '+902164114077', address: 'Moda Cd. 5, İstanbul', timeZone: 'Europe/Istanbul' },
    ])
  })

  it.each([
    [Buffer.from('{"type":'), /not valid JSON/],
    [toGeoJson([]), /at least one feature/],
    [
      toGeoJson([{ geometry: null }, buildFeature(0), buildFeature(9e6)]),
      /^feature 1, geometry.*\nfeature 3, geometry/,
    ],
    [
      toGeoJson([0, 500].map(distanceM => ({ ...buildFeature(distanceM), id: 7 }))),
      /another clinic has id 7/,
    ],
  ])('names the cause of invalid file %#', (bytes, expected) => {
    expect(() => parseClinicGeoJson(bytes, 'TR')).toThrow(expected)
  })
})
