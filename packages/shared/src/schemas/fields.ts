import { z } from 'zod'
import { MAX_CELL_PRECISION, MAX_QUERY_CELL_COUNT, MIN_CELL_PRECISION } from '../geo'
import { normalizePhoneNumber } from '../text'

export const MAX_SHARED_NAME_LENGTH = 80
export const MAX_SHARED_NOTE_LENGTH = 500

// PostgreSQL rejects NUL in text, and an unpaired surrogate in JSON.
const STORABLE_TEXT_PATTERN = /^(?:[^\0\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/

export const uuidSchema = z.guid().toLowerCase()
export const isoInstantSchema = z.iso.datetime()

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
})

const numericParameterSchema = z.string().trim().min(1).transform(Number)
export const coordinatesQuerySchema = z.object({
  lat: numericParameterSchema.pipe(coordinatesSchema.shape.lat),
  lng: numericParameterSchema.pipe(coordinatesSchema.shape.lng),
})

export const geohashCellSchema = z
  .string()
  .regex(new RegExp(`^[0-9b-hjkmnp-z]{${MIN_CELL_PRECISION},${MAX_CELL_PRECISION}}$`))

export const geohashQuerySchema = z.object({
  geohash: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(geohashCellSchema).max(MAX_QUERY_CELL_COUNT)),
})

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).regex(STORABLE_TEXT_PATTERN)
}

/** Blank, null and absent values all parse to null. */
export function createOptionalTextSchema(
  maxLength: number
): z.ZodDefault<z.ZodType<string | null, string | null>> {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null)
    .default(null)
}

/** Accepts a number as people type it and parses to E.164. */
export const contactPhoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phoneNumber = normalizePhoneNumber(text)
    if (phoneNumber) return phoneNumber
    context.issues.push({ code: 'invalid_format', format: 'phone', input: text })
    return z.NEVER
  })

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) })
}
