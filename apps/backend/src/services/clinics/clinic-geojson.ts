import {
  coordinatesSchema,
  encodeGeohash,
  normalizePhoneNumber,
  type CalendarDate,
  type Coordinates,
} from '@patiyol/shared'
import lookUpTimeZone from '@photostructure/tz-lookup'
import { z } from 'zod'
import { InputError } from '../../errors'
import { decodeTextFile } from '../text-file'
import type { ClinicRow } from './clinics'

interface ClinicFile {
  rows: ClinicRow[]
  /** The export date that overpass turbo records in the file. */
  date: CalendarDate | undefined
}

const positionSchema = z.tuple(
  [coordinatesSchema.shape.lng, coordinatesSchema.shape.lat],
  z.number()
)
const ringSchema = z.array(positionSchema).min(1)
const polygonSchema = z.array(ringSchema).min(1)

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  // Each geometry parses to the list of its vertices.
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema.transform(point => [point]) }),
    z.object({ type: z.literal(['LineString', 'MultiPoint']), coordinates: ringSchema }),
    z.object({
      type: z.literal('Polygon'),
      coordinates: polygonSchema.transform(rings => rings.flat()),
    }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z
        .array(polygonSchema)
        .min(1)
        .transform(polygons => polygons.flat(2)),
    }),
  ]),
  properties: z.record(z.string(), z.unknown()).nullish(),
})
type Feature = z.output<typeof featureSchema>

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  timestamp: z.iso.datetime({ offset: true }).optional().catch(undefined),
  features: z.array(z.unknown()).min(1),
})

function getMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2
}

function getCenter({ geometry: { coordinates } }: Feature): Coordinates {
  return {
    lat: getMidpoint(coordinates.map(([, lat]) => lat)),
    lng: getMidpoint(coordinates.map(([lng]) => lng)),
  }
}

/** A tag can list several numbers, as in `0216 411 40 77 - 78`. */
function findPhoneNumber(text: string): string | null {
  const candidates = text.split(/[;,]/).flatMap(part => [part, ...part.split(/\s[\p{Pd}/]\s/u)])
  return candidates.map(normalizePhoneNumber).find(Boolean) ?? null
}

function toClinicRow(feature: Feature, index: number, defaultCountryCode: string): ClinicRow {
  const getTags = (...names: string[]): string[] =>
    names
      .map(name => feature.properties?.[name])
      .filter(value => typeof value === 'string' || typeof value === 'number')
      .map(value => String(value).replaceAll('\0', '').trim())
      .filter(Boolean)

  const center = getCenter(feature)
  const street = getTags('addr:full')[0] ?? getTags('addr:street', 'addr:housenumber').join(' ')
  const areas = getTags('addr:district', 'addr:city').filter(area => !street.includes(area))
  return {
    id: String(feature.id ?? getTags('@id')[0] ?? `feature-${index + 1}`),
    name: getTags('name', 'name:tr', 'name:en')[0] ?? null,
    phone: findPhoneNumber(getTags('phone', 'contact:phone', 'mobile', 'contact:mobile').join(';')),
    address: [street, ...areas].filter(Boolean).join(', ') || null,
    ...center,
    geohash: encodeGeohash(center),
    openingHours: getTags('opening_hours')[0] ?? null,
    timeZone: lookUpTimeZone(center.lat, center.lng),
    countryCode: (getTags('addr:country')[0] ?? defaultCountryCode).toLowerCase(),
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new InputError(`the file is not valid JSON: ${(error as SyntaxError).message}`)
  }
}

/** Throws an InputError that lists every invalid feature. */
export function parseClinicGeoJson(bytes: Uint8Array, defaultCountryCode: string): ClinicFile {
  const collection = collectionSchema.safeParse(parseJson(decodeTextFile(bytes))).data
  if (!collection) {
    throw new InputError('the file must be a GeoJSON FeatureCollection with at least one feature')
  }
  // osmium exports a building twice, as a line and as a polygon.
  const rowsById = new Map<string, ClinicRow>()
  const errors: string[] = []
  collection.features.forEach((feature, index) => {
    const result = featureSchema.safeParse(feature)
    for (const { path, message } of result.error?.issues ?? []) {
      errors.push(`feature ${index + 1}, ${path.join('.')}: ${message}`)
    }
    if (!result.success) return
    const row = toClinicRow(result.data, index, defaultCountryCode)
    if ((rowsById.get(row.id) ?? row).geohash !== row.geohash) {
      errors.push(`feature ${index + 1}, id: another clinic has id ${row.id}`)
    }
    rowsById.set(row.id, row)
  })
  if (errors.length > 0) throw new InputError(errors)
  return { rows: [...rowsById.values()], date: collection.timestamp?.slice(0, 10) }
}
