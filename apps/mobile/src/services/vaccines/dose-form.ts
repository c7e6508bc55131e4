import {
  canCompleteSeries,
  type CalendarDate,
  type DoseEvaluation,
  type GivenDose,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import type { DoseInput } from './dose-records'
import { createSchedule, type VaccineSchedule } from './vaccine-schedule'
import { getVaccineName } from './vaccine-text'

const fieldsSchema = z.object({
  givenDate: z.iso.date().nullable(),
  vet: z.string().trim().max(80),
  itemIds: z.array(z.string()),
  /** By item id. */
  details: z.record(
    z.string(),
    z.object({ batch: z.string().trim().max(40), isBooster: z.boolean() })
  ),
})

export type DoseFormValues = z.infer<typeof fieldsSchema>

export interface GivenDateLimits {
  birthDate: CalendarDate | null
  today: CalendarDate
}

/** The inline message for a missing or impossible given date. */
export function getGivenDateError(
  t: TFunction,
  givenDate: CalendarDate | null,
  { birthDate, today }: GivenDateLimits
): string | null {
  if (givenDate === null) return t('common.validation.required')
  if (givenDate > today) return t('vaccines.validation.futureDate')
  return birthDate && givenDate < birthDate ? t('vaccines.validation.beforeBirth') : null
}

export function addFieldIssue(
  context: z.RefinementCtx,
  path: (string | number)[],
  message: string | null
): void {
  if (message) context.addIssue({ code: 'custom', path, message })
}

export function createDoseFormSchema(
  t: TFunction,
  schedules: readonly VaccineSchedule[],
  limits: GivenDateLimits
): typeof fieldsSchema {
  return fieldsSchema.superRefine(({ givenDate, itemIds }, context) => {
    addFieldIssue(context, ['givenDate'], getGivenDateError(t, givenDate, limits))
    for (const { item, history } of schedules) {
      if (itemIds.includes(item.id) && history.some(({ dose }) => dose.givenDate === givenDate)) {
        const name = getVaccineName(t, item)
        addFieldIssue(context, ['givenDate'], t('vaccines.validation.duplicateDose', { name }))
      }
    }
    if (itemIds.length === 0)
      addFieldIssue(context, ['itemIds'], t('vaccines.validation.chooseItem'))
  })
}

/** Whether a dose on `givenDate` could stand for a finished series that was not entered. */
export function canBeBooster(
  { pet, protocolItem, history }: VaccineSchedule,
  givenDate: CalendarDate
): boolean {
  return (
    protocolItem !== null &&
    canCompleteSeries(protocolItem, pet.birthDate, givenDate) &&
    history.every(({ dose, evaluation }) => dose.givenDate > givenDate || evaluation.invalidReason)
  )
}

/** How `draftDose` would be judged if it were added to `schedule`. */
export function evaluateDraftDose(
  { pet, item, history }: VaccineSchedule,
  draftDose: GivenDose
): DoseEvaluation | undefined {
  const earlierDoses = history
    .map(({ dose }) => dose)
    .filter(dose => dose.givenDate <= draftDose.givenDate)
  return createSchedule(pet, item, [...earlierDoses, draftDose], draftDose.givenDate).history.at(-1)
    ?.evaluation
}

export function toDoseInputs(
  { givenDate, vet, itemIds, details }: DoseFormValues,
  schedules: readonly VaccineSchedule[]
): DoseInput[] {
  if (givenDate === null) return []
  return schedules
    .filter(({ item }) => itemIds.includes(item.id))
    .map(schedule => {
      const { batch, isBooster = false } = details[schedule.item.id] ?? {}
      return {
        itemId: schedule.item.id,
        givenDate,
        vet: vet || null,
        batch: batch || null,
        isBooster: isBooster && canBeBooster(schedule, givenDate),
      }
    })
}
