import { DOSE_INTERVAL_UNITS, type CalendarDate } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import type { VaccineItem } from '../../database/schema/vaccines'
import { addFieldIssue, getGivenDateError, type GivenDateLimits } from './dose-form'
import type { CustomVaccineInput, VaccineItemChanges } from './vaccine-items'
import type { VaccineSchedule } from './vaccine-schedule'
import { getVaccineName } from './vaccine-text'

const MAX_INTERVAL_COUNTS = { days: 365, weeks: 156, months: 120, years: 10 }
export const PROGRESS_OPTIONS = ['planned', 'given'] as const
/** `default` is the protocol's interval or, for a custom vaccine, no repeat. */
export const REPEAT_MODES = ['default', 'interval'] as const

const fieldsSchema = z.object({
  name: z.string().trim().min(1).max(100),
  progress: z.enum(PROGRESS_OPTIONS),
  date: z.iso.date(),
  repeatMode: z.enum(REPEAT_MODES),
  intervalCount: z.string().trim(),
  intervalUnit: z.enum(DOSE_INTERVAL_UNITS),
  boosterWeeks: z.number().nullable(),
})

export type VaccineFormValues = z.infer<typeof fieldsSchema>

export function createVaccineFormSchema(
  t: TFunction,
  limits: GivenDateLimits
): typeof fieldsSchema {
  return fieldsSchema.superRefine(
    ({ progress, date, repeatMode, intervalCount, intervalUnit }, context) => {
      if (progress === 'given' || date < limits.today) {
        addFieldIssue(context, ['date'], getGivenDateError(t, date, limits))
      }
      const max = MAX_INTERVAL_COUNTS[intervalUnit]
      const count = /^\d+$/.test(intervalCount) ? Number(intervalCount) : 0
      if (repeatMode === 'interval' && (count < 1 || count > max)) {
        addFieldIssue(context, ['intervalCount'], t('vaccines.validation.intervalCount', { max }))
      }
    }
  )
}

export function toVaccineFormValues(
  t: TFunction,
  schedule: VaccineSchedule | undefined,
  today: CalendarDate
): VaccineFormValues {
  const { item, protocolItem } = schedule ?? {}
  return {
    name: item ? getVaccineName(t, item) : '',
    progress: 'planned',
    date: today,
    repeatMode: item?.intervalCount ? 'interval' : 'default',
    intervalCount: String(item?.intervalCount ?? protocolItem?.intervalMonths ?? 12),
    intervalUnit: item?.intervalUnit ?? 'months',
    boosterWeeks: item?.boosterWeeksOverride ?? protocolItem?.boosterWeeks ?? null,
  }
}

function toIntervalColumns(
  values: VaccineFormValues
): Pick<VaccineItem, 'intervalCount' | 'intervalUnit'> {
  return values.repeatMode === 'interval'
    ? { intervalCount: Number(values.intervalCount), intervalUnit: values.intervalUnit }
    : { intervalCount: null, intervalUnit: 'months' }
}

export function toCustomVaccineInput(values: VaccineFormValues, petId: string): CustomVaccineInput {
  return {
    ...toIntervalColumns(values),
    petId,
    customName: values.name,
    startDate: values.date,
    isGiven: values.progress === 'given',
  }
}

export function toItemChanges(
  values: VaccineFormValues,
  { item, protocolItem }: VaccineSchedule
): VaccineItemChanges {
  return {
    ...toIntervalColumns(values),
    id: item.id,
    customName: item.protocolKey ? null : values.name,
    boosterWeeksOverride:
      values.boosterWeeks === protocolItem?.boosterWeeks ? null : values.boosterWeeks,
  }
}
