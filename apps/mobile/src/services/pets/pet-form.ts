import {
  formatPhoneNumber,
  normalizePhoneNumber,
  parseDecimal,
  SPECIES,
  type CalendarDate,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import { SEXES, type Pet } from '../../database/schema/pets'
import type { Formatter } from '../../i18n/formatter'
import type { FileLocation } from '../../platform/files'
import { AGE_UNITS, estimateBirthDate, getAge } from './pet-age'
import { getPhotoLocation } from './pet-photos'
import type { PetInput } from './save-pet'

const MAX_NAME_LENGTH = 40
const MAX_WEIGHT_KG = 999
const MAX_AGE_COUNT = 120

const fieldsSchema = z.object({
  photo: z.custom<FileLocation>().nullable(),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  /** Null until it is chosen: a default would give a cat a dog's protocol. */
  species: z.enum(SPECIES).nullable(),
  sex: z.enum(SEXES),
  ageMode: z.enum(['birthDate', 'estimate']),
  birthDate: z.iso.date().nullable(),
  ageCount: z.string().trim(),
  ageUnit: z.enum(AGE_UNITS),
  breed: z.string().trim().max(60),
  weightKg: z.string().trim(),
  microchip: z.string().overwrite(removeWhitespace).max(30),
  contactPhone: z.string().trim(),
})

export type PetFormValues = z.infer<typeof fieldsSchema>

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '')
}

function isEmptyOrPositive(text: string, maxValue: number): boolean {
  return text === '' || (parseDecimal(text) > 0 && parseDecimal(text) <= maxValue)
}

/** ISO 11784 chips have 15 digits. Older chips differ, so this is a hint and not a refusal. */
export function isUnusualMicrochip(text: string): boolean {
  return !/^(\d{15})?$/.test(removeWhitespace(text))
}

export function createPetFormSchema(t: TFunction, today: CalendarDate): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ species }) => species !== null, {
      path: ['species'],
      error: t('pets.form.missingSpecies'),
    })
    .refine(
      ({ ageMode, birthDate }) => ageMode !== 'birthDate' || !birthDate || birthDate <= today,
      { path: ['birthDate'], error: t('pets.form.futureBirthDate') }
    )
    .refine(
      ({ ageMode, ageCount }) =>
        ageMode !== 'estimate' || isEmptyOrPositive(ageCount, MAX_AGE_COUNT),
      { path: ['ageCount'], error: t('pets.form.invalidAge', { max: MAX_AGE_COUNT }) }
    )
    .refine(({ weightKg }) => isEmptyOrPositive(weightKg, MAX_WEIGHT_KG), {
      path: ['weightKg'],
      error: t('pets.form.invalidWeight', { max: MAX_WEIGHT_KG }),
    })
    .refine(({ contactPhone }) => !contactPhone || normalizePhoneNumber(contactPhone) !== null, {
      path: ['contactPhone'],
      error: t('common.validation.phone'),
    })
}

export function toPetFormValues(
  pet: Pet | null,
  today: CalendarDate,
  formatter: Formatter
): PetFormValues {
  const age = pet?.birthDate && pet.isBirthDateEstimated ? getAge(pet.birthDate, today) : null
  return {
    photo: pet?.photoPath ? getPhotoLocation(pet.photoPath) : null,
    name: pet?.name ?? '',
    species: pet?.species ?? null,
    sex: pet?.sex ?? 'unknown',
    ageMode: age ? 'estimate' : 'birthDate',
    birthDate: pet?.birthDate ?? null,
    ageCount: age ? String(age.count) : '',
    ageUnit: age?.unit ?? 'years',
    breed: pet?.breed ?? '',
    weightKg: pet?.weightKg ? formatter.formatNumber(pet.weightKg) : '',
    microchip: pet?.microchip ?? '',
    contactPhone: pet?.contactPhone ? formatPhoneNumber(pet.contactPhone) : '',
  }
}

function resolveBirthDate(
  values: PetFormValues,
  pet: Pet | null,
  today: CalendarDate
): CalendarDate | null {
  if (values.ageMode === 'birthDate') return values.birthDate
  if (!values.ageCount) return null
  const age = { count: parseDecimal(values.ageCount), unit: values.ageUnit }
  // The form shows a rounded age. Estimating from it again would move the vaccine schedule.
  const storedAge = pet?.birthDate ? getAge(pet.birthDate, today) : null
  if (pet && storedAge?.count === age.count && storedAge.unit === age.unit) return pet.birthDate
  return estimateBirthDate(age, today)
}

export function toPetInput(values: PetFormValues, pet: Pet | null, today: CalendarDate): PetInput {
  if (values.species === null) throw new Error('values.species must be set, received null')
  const birthDate = resolveBirthDate(values, pet, today)
  return {
    photo: values.photo,
    name: values.name,
    species: values.species,
    sex: values.sex,
    birthDate,
    isBirthDateEstimated: birthDate !== null && values.ageMode === 'estimate',
    breed: values.breed || null,
    weightKg: values.weightKg ? parseDecimal(values.weightKg) : null,
    microchip: values.microchip || null,
    contactPhone: normalizePhoneNumber(values.contactPhone),
  }
}
