import {
  MAX_STRAY_PHOTO_COUNT,
  strayContentSchema,
  type Coordinates,
  type Stray,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import type { z } from 'zod'
import { createPositionSchema } from '../map/position-schema'
import { sharedPhotosSchema, type SharedPhoto } from '../server/photo-upload'

const detailsSchema = strayContentSchema.omit({ lat: true, lng: true, photoKeys: true }).required()

export type StrayDraft = z.input<typeof detailsSchema> & {
  position: Coordinates | null
  photos: SharedPhoto[]
}

export type StrayValues = StrayDraft & { position: Coordinates }

export function createStrayFormSchema(t: TFunction): z.ZodType<StrayValues, StrayDraft> {
  return detailsSchema.extend({
    position: createPositionSchema(t),
    photos: sharedPhotosSchema.max(
      MAX_STRAY_PHOTO_COUNT,
      t('strays.form.tooManyPhotos', { max: MAX_STRAY_PHOTO_COUNT })
    ),
  })
}

export function toStrayDraft(stray: Stray | undefined, position?: Coordinates | null): StrayDraft {
  const spot = stray ?? position
  return {
    species: stray?.species ?? 'cat',
    name: stray?.name ?? '',
    earTag: stray?.earTag ?? '',
    note: stray?.note ?? '',
    neutered: stray?.neutered ?? 'unknown',
    vaccines: stray?.vaccines ?? [],
    photos: stray?.photoKeys ?? [],
    position: spot ? { lat: spot.lat, lng: spot.lng } : null,
  }
}
