import { z } from 'zod'
import {
  contactPhoneSchema,
  coordinatesSchema,
  createListSchema,
  createTextSchema,
  isoInstantSchema,
  MAX_SHARED_NAME_LENGTH,
  uuidSchema,
} from './fields'

export const TAG_ID_LENGTH = 16
export const MAX_TAG_SCANS_PER_HOUR = 10

const TAG_ID_PATTERN = `[A-Za-z0-9]{${TAG_ID_LENGTH}}`
const TAG_URL_PATTERN = new RegExp(`^https?://[^\\s?#]+/t/(${TAG_ID_PATTERN})/?(?:[?#]\\S*)?$`)

export const tagIdSchema = z.string().regex(new RegExp(`^${TAG_ID_PATTERN}$`))

export const saveTagSchema = z.object({
  petId: uuidSchema,
  petName: createTextSchema(MAX_SHARED_NAME_LENGTH).min(1),
  contactPhone: contactPhoneSchema,
  showWhatsApp: z.boolean(),
})
export type SaveTagInput = z.input<typeof saveTagSchema>

/** What a finder sees. */
export const publicTagSchema = z.object({
  tagId: tagIdSchema,
  petName: z.string(),
  contactPhone: z.string(),
  showWhatsApp: z.boolean(),
  isOwner: z.boolean(),
})
export type PublicTag = z.infer<typeof publicTagSchema>

export const tagSchema = publicTagSchema.extend({
  petId: uuidSchema,
  /** The finder's page, which the QR code encodes. */
  url: z.string(),
  createdAt: isoInstantSchema,
})
export type Tag = z.infer<typeof tagSchema>

export const tagListSchema = createListSchema(tagSchema)

export const createTagScanSchema = coordinatesSchema.extend({
  /** Optional; makes a retry idempotent. */
  id: uuidSchema.optional(),
  accuracyM: z.number().min(0).max(20_000_000),
})
export type CreateTagScanInput = z.input<typeof createTagScanSchema>

export const tagScanSchema = coordinatesSchema.extend({
  id: uuidSchema,
  tagId: tagIdSchema,
  accuracyM: z.number(),
  at: isoInstantSchema,
})
export type TagScan = z.infer<typeof tagScanSchema>

export const tagScanListSchema = createListSchema(tagScanSchema)

export function getTagUrl(baseUrl: string, tagId: string): string {
  return `${baseUrl.replace(/\/$/, '')}/t/${tagId}`
}

/**
 * Returns the tag id, or null when `text` is not a tag URL. The host is ignored: the app asks only
 * its own server about the id, so printed tags survive a change of domain.
 */
export function parseTagUrl(text: string): string | null {
  return TAG_URL_PATTERN.exec(text.trim())?.[1] ?? null
}

export function getWhatsAppUrl(e164Number: string): string {
  return `https://wa.me/${e164Number.replace('+', '')}`
}
