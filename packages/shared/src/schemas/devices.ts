import { z } from 'zod'
import type { Coordinates } from '../geo'
import { LANGUAGES } from './enums'
import { coordinatesSchema } from './fields'

export const DEVICE_PLATFORMS = ['ios', 'android'] as const
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number]

/** Omitting `lat` and `lng` removes the stored position, which turns nearby alerts off. */
export const registerDeviceSchema = z
  .object({
    pushToken: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
    platform: z.enum(DEVICE_PLATFORMS),
    language: z.enum(LANGUAGES).default('tr'),
    lat: coordinatesSchema.shape.lat.nullable().default(null),
    lng: coordinatesSchema.shape.lng.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    message: 'lat and lng must be given together',
  })
export type RegisterDeviceInput = z.input<typeof registerDeviceSchema>
export type DeviceRegistration = z.output<typeof registerDeviceSchema>

/** Rounds to 3 decimals, about 100 m. */
export function roundDevicePosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) }
}
