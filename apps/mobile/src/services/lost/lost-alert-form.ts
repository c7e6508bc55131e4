import {
  createLostAlertSchema,
  formatPhoneNumber,
  normalizePhoneNumber,
  type Coordinates,
  type LostAlert,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import { createLostAlert } from '../../api/lost-alerts'
import type { Pet } from '../../database/schema/pets'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'
import { createPositionSchema } from '../map/position-schema'
import { getPhotoLocation } from '../pets/pet-photos'
import { saveWithPhotos, sharedPhotosSchema, type SharedPhoto } from '../server/photo-upload'

export interface LostAlertDraft {
  position: Coordinates | null
  note?: string
  photos: SharedPhoto[]
  isPhoneShown: boolean
  contactPhone: string
}

export type LostAlertValues = LostAlertDraft & { position: Coordinates }

export function createLostAlertFormSchema(
  t: TFunction
): z.ZodType<LostAlertValues, LostAlertDraft> {
  return z
    .object({
      position: createPositionSchema(t),
      note: createLostAlertSchema.shape.note,
      photos: sharedPhotosSchema,
      isPhoneShown: z.boolean(),
      contactPhone: z.string(),
    })
    .refine(draft => !draft.isPhoneShown || normalizePhoneNumber(draft.contactPhone) !== null, {
      path: ['contactPhone'],
      error: t('common.validation.phone'),
    })
}

export function getPetDefaults(pet: Pet): Pick<LostAlertDraft, 'photos' | 'contactPhone'> {
  return {
    photos: pet.photoPath ? [getPhotoLocation(pet.photoPath)] : [],
    contactPhone: pet.contactPhone ? formatPhoneNumber(pet.contactPhone) : '',
  }
}

export function publishLostAlert(
  context: ServiceContext,
  { id, pet, values }: { id: string; pet: Pet; values: LostAlertValues }
): Promise<LostAlert> {
  return saveWithPhotos(context, values.photos, ([photoKey]) =>
    createLostAlert(getApiClient(context), {
      ...values.position,
      id,
      petId: pet.id,
      petName: pet.name,
      species: pet.species,
      note: values.note,
      contactPhone: values.isPhoneShown ? normalizePhoneNumber(values.contactPhone) : null,
      photoKey,
    })
  )
}
