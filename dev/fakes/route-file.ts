import { getDistanceM, type LocationFix } from '@patiyol/shared'
import { XMLParser, XMLValidator } from 'fast-xml-parser'
import Papa from 'papaparse'
import { WALKING_SPEED_MPS } from './routes'

const DEFAULT_ACCURACY_M = 5
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/

/** Header names, in lower case and without punctuation. */
const COLUMN_NAMES = {
  latitude: ['latitude', 'lat'],
  longitude: ['longitude', 'lng', 'lon'],
  time: ['timestampms', 'timestamp', 'time'],
  accuracy: ['accuracym', 'accuracy'],
  speed: ['speedmps', 'speed'],
}

type Field = keyof typeof COLUMN_NAMES
type RoutePoint = { label: string } & Partial<Record<Field, string>>

interface GpxPoint {
  lat?: string
  lon?: string
  time?: string
  speed?: string
}

interface GpxDocument {
  gpx?: { trk?: { trkseg?: { trkpt?: GpxPoint[] }[] }[]; rte?: { rtept?: GpxPoint[] }[] }
}

function readGpxPoints(text: string): RoutePoint[] {
  const validation = XMLValidator.validate(text)
  if (validation !== true) throw new Error(`line ${validation.err.line}: ${validation.err.msg}`)
  const { gpx }: GpxDocument = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: name => ['trk', 'trkseg', 'trkpt', 'rte', 'rtept'].includes(name),
  }).parse(text)
  const points =
    gpx?.trk?.flatMap(track => track.trkseg ?? []).flatMap(segment => segment.trkpt ?? []) ??
    gpx?.rte?.flatMap(route => route.rtept ?? []) ??
    []
  return points.map(({ lat, lon, time, speed }, index) => ({
    label: `point ${index + 1}`,
    latitude: lat,
    longitude: lon,
    time,
    speed,
  }))
}

function findColumnIndex(row: string[], field: Field): number {
  return row.findIndex(cell =>
    COLUMN_NAMES[field].includes(cell.toLowerCase().replace(/[^a-z]/g, ''))
  )
}

function isHeaderRow(row: string[]): boolean {
  return findColumnIndex(row, 'latitude') >= 0 && findColumnIndex(row, 'longitude') >= 0
}

function readCsvPoints(text: string): RoutePoint[] {
  for (const delimiter of [',', ';', '\t', '|']) {
    const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter }).data
    const header = rows.find(isHeaderRow)
    if (!header) continue
    const headerIndex = rows.indexOf(header)
    const columns = (Object.keys(COLUMN_NAMES) as Field[]).map(
      field => [field, findColumnIndex(header, field)] as const
    )
    return rows.flatMap((row, rowIndex) => {
      if (rowIndex <= headerIndex || row.join('').trim() === '' || isHeaderRow(row)) return []
      const label = `row ${rowIndex + 1}`
      if (row.slice(header.length).join('').trim() !== '') {
        throw new Error(`${label}: expected ${header.length} columns, received ${row.length}`)
      }
      const cells = columns.map(([field, columnIndex]) => [field, row[columnIndex]?.trim()])
      return [{ label, ...Object.fromEntries(cells) }]
    })
  }
  throw new Error('expected UTF-8 GPX, or UTF-8 CSV with latitude and longitude columns')
}

function parseNumber(point: RoutePoint, field: Field, limit = Infinity): number {
  const text = point[field] ?? ''
  const value = /^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN
  if (Number.isFinite(value) && Math.abs(value) <= limit) return value
  const range = limit === Infinity ? '' : ` from -${limit} to ${limit}`
  throw new Error(`${point.label}: ${field} must be a decimal number${range}, received "${text}"`)
}

function parseTimestampMs({ label, time = '' }: RoutePoint): number {
  // `3.000` is refused: it can be 3 or, with a thousands separator, 3000.
  if (/^[+-]?\d+([.,]00?)?$/.test(time)) return parseInt(time, 10)
  const timestampMs = ISO_TIME.test(time) ? Date.parse(time) : NaN
  if (!Number.isNaN(timestampMs)) return timestampMs
  throw new Error(
    `${label}: time must be ISO 8601, or milliseconds without separators, received "${time}"`
  )
}

function assignWalkingTimes(fixes: LocationFix[]): LocationFix[] {
  let distanceM = 0
  return fixes.map((fix, index) => {
    distanceM += getDistanceM(fixes[index - 1] ?? fix, fix)
    return { ...fix, t: Math.round((1000 * distanceM) / WALKING_SPEED_MPS) }
  })
}

/** Reads GPX or CSV. A file without times is given those of a steady walk. */
export function parseRouteFile(text: string): LocationFix[] {
  const points = text.trimStart().startsWith('<') ? readGpxPoints(text.trim()) : readCsvPoints(text)
  if (points.length < 2)
    throw new Error(`a route needs at least 2 points, received ${points.length}`)
  const hasTimes = points.some(point => point.time)
  const fixes = points.map(point => ({
    lat: parseNumber(point, 'latitude', 90),
    lng: parseNumber(point, 'longitude', 180),
    t: hasTimes ? parseTimestampMs(point) : 0,
    accuracyM: point.accuracy ? parseNumber(point, 'accuracy') : DEFAULT_ACCURACY_M,
    speedMps: point.speed ? parseNumber(point, 'speed') : null,
  }))
  return hasTimes ? fixes : assignWalkingTimes(fixes)
}
