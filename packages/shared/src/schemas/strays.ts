import { z } from 'zod'
import {
  coordinatesSchema,
  createListSchema,
  createOptionalTextSchema,
  createTextSchema,
  isoInstantSchema,
  MAX_SHARED_NAME_LENGTH,
  MAX_SHARED_NOTE_LENGTH,
  uuidSchema,
} from './fields'
import { mediaKeySchema } from './media'

export const STRAY_SPECIES = ['cat', 'dog', 'other'] as const
export type StraySpecies = (typeof STRAY_SPECIES)[number]

export const NEUTERED_STATUSES = ['yes', 'no', 'unknown'] as const
export type NeuteredStatus = (typeof NEUTERED_STATUSES)[number]

export const MAX_STRAY_PHOTO_COUNT = 6
export const MAX_STRAY_VACCINE_COUNT = 50
export const MAX_EAR_TAG_LENGTH = 40
export const PUBLIC_STRAY_GEOHASH_PRECISION = 7

export const strayVaccineSchema = z.object({
  name: createTextSchema(MAX_SHARED_NAME_LENGTH).min(1),
  date: z.iso.date(),
})
export type StrayVaccine = z.infer<typeof strayVaccineSchema>

export const strayContentSchema = coordinatesSchema.extend({
  species: z.enum(STRAY_SPECIES).default('cat'),
  name: createOptionalTextSchema(MAX_SHARED_NAME_LENGTH),
  earTag: createOptionalTextSchema(MAX_EAR_TAG_LENGTH),
  note: createOptionalTextSchema(MAX_SHARED_NOTE_LENGTH),
  neutered: z.enum(NEUTERED_STATUSES).default('unknown'),
  vaccines: z.array(strayVaccineSchema).max(MAX_STRAY_VACCINE_COUNT).default([]),
  photoKeys: z.array(mediaKeySchema).max(MAX_STRAY_PHOTO_COUNT).default([]),
})

export const createStraySchema = strayContentSchema.extend({ id: uuidSchema })
export type CreateStrayInput = z.input<typeof createStraySchema>

/** `version` is that of the record on which the edit is based. Omit it to write unconditionally. */
export const editStraySchema = strayContentSchema.extend({ version: z.int32().min(1).optional() })
/** The app always sends `version`, so that it never overwrites a concurrent edit. */
export type EditStrayInput = z.input<typeof editStraySchema> & { version: number }

/** `lat` and `lng` are exact when `isCaregiver`, and otherwise the centre of `geohash`. */
export const straySchema = coordinatesSchema.extend({
  id: uuidSchema,
  geohash: z.string(),
  species: z.enum(STRAY_SPECIES),
  name: z.string().nullable(),
  earTag: z.string().nullable(),
  note: z.string().nullable(),
  neutered: z.enum(NEUTERED_STATUSES),
  vaccines: z.array(strayVaccineSchema),
  photoKeys: z.array(z.string()),
  version: z.int(),
  caregiverCount: z.int(),
  isCaregiver: z.boolean(),
  isOwner: z.boolean(),
  canEdit: z.boolean(),
  canDelete: z.boolean(),
  createdAt: isoInstantSchema,
  updatedAt: isoInstantSchema,
})
export type Stray = z.infer<typeof straySchema>

export const strayListSchema = createListSchema(straySchema).extend({ isTruncated: z.boolean() })
export type StrayList = z.infer<typeof strayListSchema>
