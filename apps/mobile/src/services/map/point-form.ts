import {
  BOWL_STATUSES,
  bowlContentSchema,
  coordinatesSchema,
  hazardContentSchema,
  shelterContentSchema,
  type Coordinates,
  type SharedPoint,
} from '@patiyol/shared'
import { z } from 'zod'
import { sharedPhotosSchema, type SharedPhoto } from '../server/photo-upload'

const REPLACED_FIELDS = { lat: true, lng: true, photoKey: true } as const
const formFields = {
  id: z.string(),
  isNew: z.boolean(),
  position: coordinatesSchema.nullable().pipe(coordinatesSchema),
  photos: sharedPhotosSchema,
}

export const hazardFormSchema = hazardContentSchema.omit(REPLACED_FIELDS).extend(formFields)
export type HazardFormInput = z.input<typeof hazardFormSchema>
export type HazardFormOutput = z.output<typeof hazardFormSchema>

/** A bowl or a shelter. */
export const aidPointFormSchema = z.discriminatedUnion('kind', [
  bowlContentSchema
    .omit(REPLACED_FIELDS)
    .extend({ ...formFields, bowlStatus: z.enum(BOWL_STATUSES) }),
  shelterContentSchema.omit(REPLACED_FIELDS).extend(formFields),
])
export type AidPointFormInput = z.input<typeof aidPointFormSchema>

export type PointFormOutput = HazardFormOutput | z.output<typeof aidPointFormSchema>

export interface CommonPointValues {
  id: string
  isNew: boolean
  position: Coordinates | null
  title: string
  note: string
  photos: SharedPhoto[]
}

export function getNewPointValues(id: string, position: Coordinates | null): CommonPointValues {
  return {
    id,
    isNew: true,
    position: position && { lat: position.lat, lng: position.lng },
    title: '',
    note: '',
    photos: [],
  }
}

export function getStoredPointValues(point: SharedPoint): CommonPointValues {
  return {
    ...getNewPointValues(point.id, point),
    isNew: false,
    title: point.title ?? '',
    note: point.note ?? '',
    photos: point.photoKey ? [point.photoKey] : [],
  }
}
