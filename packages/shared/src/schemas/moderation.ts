import { z } from 'zod'
import { SHARED_ITEM_KINDS } from './enums'
import {
  createListSchema,
  createOptionalTextSchema,
  isoInstantSchema,
  MAX_SHARED_NOTE_LENGTH,
  uuidSchema,
} from './fields'

export const REPORT_REASONS = ['inaccurate', 'spam', 'offensive', 'harmful', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

/** Also the body of `POST /blocks`: clients never learn an author's id, so they name an item. */
export const itemReferenceSchema = z.object({
  itemKind: z.enum(SHARED_ITEM_KINDS),
  itemId: uuidSchema,
})
export type ItemReference = z.infer<typeof itemReferenceSchema>

export const createReportSchema = itemReferenceSchema.extend({
  reason: z.enum(REPORT_REASONS),
  note: createOptionalTextSchema(MAX_SHARED_NOTE_LENGTH),
})
export type CreateReportInput = z.input<typeof createReportSchema>

export const authorBlockSchema = z.object({
  id: uuidSchema,
  /** The kind of the item from which its author was blocked. */
  itemKind: z.enum(SHARED_ITEM_KINDS),
  createdAt: isoInstantSchema,
})
export type AuthorBlock = z.infer<typeof authorBlockSchema>

export const authorBlockListSchema = createListSchema(authorBlockSchema)
