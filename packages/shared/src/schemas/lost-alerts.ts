import { z } from 'zod'
import { DAY_MS } from '../dates'
import { SPECIES } from './enums'
import {
  contactPhoneSchema,
  coordinatesSchema,
  createListSchema,
  createTextSchema,
  isoInstantSchema,
  MAX_SHARED_NAME_LENGTH,
  MAX_SHARED_NOTE_LENGTH,
  uuidSchema,
} from './fields'
import { mediaKeySchema } from './media'

export const LOST_ALERT_STATUSES = ['active', 'found', 'expired'] as const
export type LostAlertStatus = (typeof LOST_ALERT_STATUSES)[number]

export const LOST_ALERT_RADIUS_M = 5000
export const LOST_ALERT_TTL_MS = 14 * DAY_MS

export const createLostAlertSchema = coordinatesSchema.extend({
  id: uuidSchema,
  petId: uuidSchema,
  petName: createTextSchema(MAX_SHARED_NAME_LENGTH).min(1),
  species: z.enum(SPECIES),
  note: createTextSchema(MAX_SHARED_NOTE_LENGTH).default(''),
  contactPhone: contactPhoneSchema.nullable().default(null),
  photoKey: mediaKeySchema.nullable().default(null),
})
export type CreateLostAlertInput = z.input<typeof createLostAlertSchema>

export const lostAlertSchema = coordinatesSchema.extend({
  id: uuidSchema,
  geohash: z.string(),
  /** Null unless `isOwner`. */
  petId: uuidSchema.nullable(),
  petName: z.string(),
  species: z.enum(SPECIES),
  note: z.string(),
  /** Null when the owner withheld it, and once the alert is no longer active. */
  contactPhone: z.string().nullable(),
  photoKey: z.string().nullable(),
  status: z.enum(LOST_ALERT_STATUSES),
  createdAt: isoInstantSchema,
  expiresAt: isoInstantSchema,
  isOwner: z.boolean(),
})
export type LostAlert = z.infer<typeof lostAlertSchema>

export const lostAlertListSchema = createListSchema(lostAlertSchema)

/** Applies expiry to a stored or cached alert. */
export function getLostAlertStatus(
  { status, expiresAt }: Pick<LostAlert, 'status' | 'expiresAt'>,
  nowMs: number
): LostAlertStatus {
  return status === 'active' && nowMs >= Date.parse(expiresAt) ? 'expired' : status
}
