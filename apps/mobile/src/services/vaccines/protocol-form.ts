import {
  parseDecimal,
  PROTOCOL_KEYS,
  type CalendarDate,
  type ProtocolItem,
  type ProtocolKey,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import { estimateBirthDate } from '../pets/pet-age'

export const AGE_GROUPS = ['young', 'adult'] as const
export const YOUNG_AGE_UNITS = ['weeks', 'months'] as const
const MAX_YOUNG_AGE = { weeks: 26, months: 6 }

const fieldsSchema = z.object({
  protocolKeys: z.array(z.enum(PROTOCOL_KEYS)),
  ageGroup: z.enum(AGE_GROUPS).nullable(),
  ageCount: z.string().trim(),
  ageUnit: z.enum(YOUNG_AGE_UNITS),
})

export type ProtocolFormValues = z.infer<typeof fieldsSchema>

export function isEssentialItem({ label }: ProtocolItem): boolean {
  return label === 'core' || label === 'legal'
}

/**
 * Once items have been applied, the optional ones that the owner left out stay unselected. With
 * `isNewSpecies`, an applied item is one that the former species shares, such as rabies.
 */
export function getDefaultProtocolKeys(
  items: readonly ProtocolItem[],
  appliedKeys: readonly (ProtocolKey | null)[],
  { isNewSpecies = false }: { isNewSpecies?: boolean } = {}
): ProtocolKey[] {
  const remainingItems = items.filter(item => !appliedKeys.includes(item.key))
  const isFirstApplication = isNewSpecies || remainingItems.length === items.length
  return remainingItems
    .filter(item => (isFirstApplication ? item.isPreselected : isEssentialItem(item)))
    .map(item => item.key)
}

/** Without a birth date the forecast uses the adult series, so the age group must be answered. */
export function createProtocolFormSchema(t: TFunction, hasBirthDate: boolean): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ protocolKeys }) => protocolKeys.length > 0, {
      path: ['protocolKeys'],
      error: t('vaccines.validation.chooseItem'),
    })
    .refine(({ ageGroup }) => hasBirthDate || ageGroup !== null, {
      path: ['ageGroup'],
      error: t('common.validation.chooseAnswer'),
    })
    .refine(
      ({ ageGroup, ageCount, ageUnit }) =>
        ageGroup !== 'young' ||
        (parseDecimal(ageCount) > 0 && parseDecimal(ageCount) <= MAX_YOUNG_AGE[ageUnit]),
      { path: ['ageCount'], error: t('vaccines.protocol.invalidAge') }
    )
}

export function getEstimatedBirthDate(
  { ageGroup, ageCount, ageUnit }: ProtocolFormValues,
  today: CalendarDate
): CalendarDate | null {
  return ageGroup === 'young'
    ? estimateBirthDate({ count: parseDecimal(ageCount), unit: ageUnit }, today)
    : null
}
