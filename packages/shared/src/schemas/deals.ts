import { z } from 'zod'
import { addDays, toCalendarDate, toTimestampMs, type CalendarDate } from '../dates'
import { SPECIES, type Language } from './enums'
import { createListSchema, isoInstantSchema, uuidSchema } from './fields'

export const DEAL_CATEGORIES = ['food', 'grooming', 'clinic'] as const
export type DealCategory = (typeof DEAL_CATEGORIES)[number]

export const DEAL_CHANNELS = ['online', 'inStore'] as const
export type DealChannel = (typeof DEAL_CHANNELS)[number]

export const DEAL_TIME_ZONE = 'Europe/Istanbul'
export const MIN_DEAL_ANSWER_COUNT = 5

/** Text is Turkish; a field that ends in `En` is its optional translation. */
export const dealSchema = z.object({
  id: uuidSchema,
  partner: z.string(),
  category: z.enum(DEAL_CATEGORIES),
  code: z.string(),
  title: z.string().nullable(),
  titleEn: z.string().nullable(),
  description: z.string(),
  descriptionEn: z.string().nullable(),
  terms: z.string().nullable(),
  termsEn: z.string().nullable(),
  /** In Turkish lira. */
  minSpend: z.number().nullable(),
  startsAt: z.iso.date().nullable(),
  /** The last valid day, in DEAL_TIME_ZONE. */
  expiresAt: z.iso.date(),
  channel: z.enum(DEAL_CHANNELS),
  url: z.string().startsWith('https://').nullable(),
  /** Null means every city. */
  city: z.string().nullable(),
  /** Empty means every species. */
  species: z.array(z.enum(SPECIES)),
  lastWorkedAt: isoInstantSchema.nullable(),
  answerCount: z.int(),
  /** From 0 to 1; null below MIN_DEAL_ANSWER_COUNT answers. */
  successRate: z.number().nullable(),
})
export type Deal = z.infer<typeof dealSchema>

export const dealListSchema = createListSchema(dealSchema)

export const createDealFeedbackSchema = z.object({ worked: z.boolean() })
export type CreateDealFeedbackInput = z.input<typeof createDealFeedbackSchema>

export const dealFeedbackSchema = createDealFeedbackSchema.extend({ dealId: uuidSchema })
export type DealFeedback = z.infer<typeof dealFeedbackSchema>

export const dealFeedbackListSchema = createListSchema(dealFeedbackSchema)

export type DealValidity = 'upcoming' | 'active' | 'ended'

/** The date against which deals are checked, wherever the phone or the server is. */
export function getDealDate(nowMs: number): CalendarDate {
  return toCalendarDate(nowMs, DEAL_TIME_ZONE)
}

/** `dealDate` comes from `getDealDate`. */
export function getDealValidity(
  { startsAt, expiresAt }: Pick<Deal, 'startsAt' | 'expiresAt'>,
  dealDate: CalendarDate
): DealValidity {
  if (dealDate > expiresAt) return 'ended'
  return startsAt !== null && dealDate < startsAt ? 'upcoming' : 'active'
}

/** The first instant at which the deal is no longer valid. */
export function getDealEndTimestampMs({ expiresAt }: Pick<Deal, 'expiresAt'>): number {
  return toTimestampMs(`${addDays(expiresAt, 1)}T00:00`, DEAL_TIME_ZONE)
}

export type DealText = Pick<Deal, 'title' | 'description' | 'terms'>

/** Falls back to Turkish for each field without a translation. */
export function getDealText(deal: Deal, language: Language): DealText {
  const isEnglish = language === 'en'
  return {
    title: (isEnglish && deal.titleEn) || deal.title,
    description: (isEnglish && deal.descriptionEn) || deal.description,
    terms: (isEnglish && deal.termsEn) || deal.terms,
  }
}
