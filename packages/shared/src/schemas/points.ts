import { z } from 'zod'
import { DAY_MS } from '../dates'
import {
  coordinatesSchema,
  createListSchema,
  createOptionalTextSchema,
  isoInstantSchema,
  MAX_SHARED_NAME_LENGTH,
  MAX_SHARED_NOTE_LENGTH,
  uuidSchema,
} from './fields'
import { mediaKeySchema } from './media'

export const HAZARD_TYPES = ['glass', 'poison', 'pesticide', 'other'] as const
export type HazardType = (typeof HAZARD_TYPES)[number]

/** `confirm` is "Still there" and `resolve` is "It's gone". */
export const HAZARD_VOTES = ['confirm', 'resolve'] as const
export type HazardVote = (typeof HAZARD_VOTES)[number]

export const BOWL_TYPES = ['food', 'water'] as const
export type BowlType = (typeof BOWL_TYPES)[number]

export const BOWL_STATUSES = ['fresh', 'empty'] as const
export type BowlStatus = (typeof BOWL_STATUSES)[number]

export const HAZARD_TTL_MS = 7 * DAY_MS
export const MIN_HAZARD_RADIUS_M = 5
export const DEFAULT_HAZARD_RADIUS_M = 25
export const MAX_HAZARD_RADIUS_M = 500
export const DUPLICATE_HAZARD_DISTANCE_M = 30
export const POISON_ALERT_RADIUS_M = 1000
export const MAX_MAP_ITEM_COUNT = 5000

const pointContentSchema = coordinatesSchema.extend({
  title: createOptionalTextSchema(MAX_SHARED_NAME_LENGTH),
  note: createOptionalTextSchema(MAX_SHARED_NOTE_LENGTH),
  photoKey: mediaKeySchema.nullable().default(null),
})

export const hazardContentSchema = pointContentSchema.extend({
  kind: z.literal('hazard'),
  hazardType: z.enum(HAZARD_TYPES),
  radiusM: z
    .int()
    .min(MIN_HAZARD_RADIUS_M)
    .max(MAX_HAZARD_RADIUS_M)
    .default(DEFAULT_HAZARD_RADIUS_M),
})

export const bowlContentSchema = pointContentSchema.extend({
  kind: z.literal('bowl'),
  bowlType: z.enum(BOWL_TYPES).default('food'),
})

export const shelterContentSchema = pointContentSchema.extend({ kind: z.literal('shelter') })

export const createPointSchema = z.discriminatedUnion('kind', [
  hazardContentSchema.extend({ id: uuidSchema }),
  bowlContentSchema.extend({ id: uuidSchema, bowlStatus: z.enum(BOWL_STATUSES) }),
  shelterContentSchema.extend({ id: uuidSchema }),
])
export type CreatePointInput = z.input<typeof createPointSchema>

/** The body of `PUT /points/:id`. It replaces every content field; `kind` cannot change. */
export const editPointSchema = z.discriminatedUnion('kind', [
  hazardContentSchema,
  bowlContentSchema,
  shelterContentSchema,
])
export type EditPointInput = z.input<typeof editPointSchema>

export const patchPointSchema = z.union([
  z.strictObject({ bowlStatus: z.enum(BOWL_STATUSES) }),
  z.strictObject({ action: z.enum(HAZARD_VOTES) }),
])
export type PatchPointInput = z.input<typeof patchPointSchema>

const basePointSchema = coordinatesSchema.extend({
  id: uuidSchema,
  geohash: z.string(),
  title: z.string().nullable(),
  note: z.string().nullable(),
  photoKey: z.string().nullable(),
  /** False for a resolved or expired hazard. Lists contain active points only. */
  active: z.boolean(),
  /** Accounts other than the reporter whose vote is `confirm`. Only hazards take votes. */
  confirmations: z.int().default(0),
  createdAt: isoInstantSchema,
  updatedAt: isoInstantSchema,
  isOwner: z.boolean(),
  /** Whether the viewer may edit or delete the point. */
  canEdit: z.boolean(),
})

export const hazardSchema = basePointSchema.extend({
  kind: z.literal('hazard'),
  hazardType: z.enum(HAZARD_TYPES),
  radiusM: z.number(),
  lastConfirmedAt: isoInstantSchema.nullable(),
  expiresAt: isoInstantSchema,
  /** The latest vote is `resolve`. */
  isReportedGone: z.boolean(),
  viewerVote: z.enum(HAZARD_VOTES).nullable(),
})
export type Hazard = z.infer<typeof hazardSchema>

export const bowlSchema = basePointSchema.extend({
  kind: z.literal('bowl'),
  bowlType: z.enum(BOWL_TYPES),
  bowlStatus: z.enum(BOWL_STATUSES),
  bowlStatusAt: isoInstantSchema,
})
export type Bowl = z.infer<typeof bowlSchema>

export const shelterSchema = basePointSchema.extend({ kind: z.literal('shelter') })
export type Shelter = z.infer<typeof shelterSchema>

export const sharedPointSchema = z.discriminatedUnion('kind', [
  hazardSchema,
  bowlSchema,
  shelterSchema,
])
export type SharedPoint = z.infer<typeof sharedPointSchema>

export const pointListSchema = createListSchema(sharedPointSchema).extend({
  /** The cells hold more than MAX_MAP_ITEM_COUNT points. Hazards are omitted last. */
  isTruncated: z.boolean(),
})
export type PointList = z.infer<typeof pointListSchema>

/** Applies hazard expiry to a cached point. */
export function isPointActive(
  point: { active: boolean; expiresAt?: string },
  nowMs: number
): boolean {
  return point.active && (point.expiresAt === undefined || nowMs < Date.parse(point.expiresAt))
}
