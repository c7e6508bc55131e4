import { z } from 'zod'
import { coordinatesSchema, createListSchema } from './fields'

export const CLINIC_SEARCH_RADIUS_M = 20_000

export const clinicSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string().nullable(),
  /** E.164. */
  phone: z.string().nullable(),
  address: z.string().nullable(),
  distanceM: z.number(),
  /** Clinics that are known to be closed are not listed. */
  status: z.enum(['open', 'unknown']),
  isAlwaysOpen: z.boolean(),
  /** `HH:mm` in the clinic's time zone, when it is open and closes within 24 hours. */
  closingTime: z.string().nullable(),
})
export type Clinic = z.infer<typeof clinicSchema>

/** `items` holds open clinics by distance, then clinics with unknown hours by distance. */
export const clinicListSchema = createListSchema(clinicSchema).extend({
  /** Null until the operator imports a dataset. */
  dataset: z.object({ date: z.iso.date(), attribution: z.string() }).nullable(),
})
export type ClinicList = z.infer<typeof clinicListSchema>
