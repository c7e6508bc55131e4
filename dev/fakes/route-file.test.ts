import { expect, test } from 'vitest'
import { parseRouteFile } from './route-file'

const CSV = `timestamp_ms,latitude,longitude,accuracy_m,speed_mps
-250,40.9833,29.0256,7.5,1.25
750,40.9834,29.0257,6,
`
const EXPECTED_FIXES = [
  { t: -250, lat: 40.9833, lng: 29.0256, accuracyM: 7.5, speedMps: 1.25 },
  { t: 750, lat: 40.9834, lng: 29.0257, accuracyM: 6, speedMps: null },
]

test.each([
  ['commas', CSV],
  ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['a title and empty rows', `Morning walk\n\n${CSV},,,,\n`],
  ['retyped headers', CSV.replace('latitude', ' Latitude').replace('accuracy_m', 'Accuracy (m)')],
])('reads CSV with %s', (_description, text) => {
  expect(parseRouteFile(text)).toEqual(EXPECTED_FIXES)
})

test('reads every segment of a GPX track', () => {
  const fixes = parseRouteFile(`<?xml version="1.0"?>
    <gpx xmlns="http://www.topografix.com/GPX/1/1"><trk>
      <trkseg><trkpt lat="41" lon="29"><time>2027-03-10T07:00:00Z</time></trkpt></trkseg>
      <trkseg><trkpt lon="-29.5" lat="41.5"><time>2027-03-10T10:00:05+03:00</time></trkpt></trkseg>
    </trk></gpx>`)
  expect(fixes).toEqual([
    { lat: 41, lng: 29, t: Date.UTC(2027, 2, 10, 7), accuracyM: 5, speedMps: null },
    { lat: 41.5, lng: -29.5, t: Date.UTC(2027, 2, 10, 7, 0, 5), accuracyM: 5, speedMps: null },
  ])
})

test('a planned route without times is replayed at 80 m/min', () => {
  const fixes = parseRouteFile(
    '<gpx><rte><rtept lat="41" lon="29"/><rtept lat="41.001" lon="29"/></rte></gpx>'
  )
  expect(fixes.map(fix => Math.round(fix.t / 1000))).toEqual([0, 83])
})

test.each([
  ['', 'latitude and longitude columns'],
  ['lat,lng\n41,29', 'at least 2 points, received 1'],
  [
    'lat,lng\n41,29\n91,29',
    'row 3: latitude must be a decimal number from -90 to 90, received "91"',
  ],
  ['lat,lng\n41,29\n41,5,29,5', 'row 3: expected 2 columns, received 4'],
  [CSV.replace('750', '3.000'), 'row 3: time must be'],
  ['<gpx><trk></gpx>', 'line 1'],
])('refuses %j and names the cause', (text, expectedMessage) => {
  expect(() => parseRouteFile(text)).toThrow(expectedMessage)
})
