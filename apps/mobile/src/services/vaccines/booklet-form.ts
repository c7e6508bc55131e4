import type { CalendarDate } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import { addFieldIssue, canBeBooster, getGivenDateError } from './dose-form'
import type { DoseInput } from './dose-records'
import type { VaccineSchedule } from './vaccine-schedule'

export const NO_DATE_ANSWERS = ['never', 'unknown'] as const
export const EARLIER_DOSE_ANSWERS = ['yes', 'no', 'unknown'] as const

const entrySchema = z.object({
  lastDate: z.iso.date().nullable(),
  /** Both answers mean no history. */
  noDateAnswer: z.enum(NO_DATE_ANSWERS).nullable(),
  earlierDosesAnswer: z.enum(EARLIER_DOSE_ANSWERS).nullable(),
  earlierDoses: z.array(z.object({ date: z.iso.date().nullable() })),
})
/** `entries` is parallel to the form's schedules. */
const fieldsSchema = z.object({ entries: z.array(entrySchema) })

export type BookletFormValues = z.infer<typeof fieldsSchema>

export const EMPTY_BOOKLET_ENTRY: z.infer<typeof entrySchema> = {
  lastDate: null,
  noDateAnswer: null,
  earlierDosesAnswer: null,
  earlierDoses: [],
}

/** The protocol items that have no recorded dose yet. */
export function getBookletSchedules(schedules: readonly VaccineSchedule[]): VaccineSchedule[] {
  return schedules.filter(
    ({ protocolItem, history, inactiveReason }) =>
      protocolItem && !inactiveReason && history.length === 0
  )
}

/** A pet too young to have finished the series needs each earlier date, not a yes or no. */
export function getFollowUpQuestion(
  schedule: VaccineSchedule,
  lastDate: CalendarDate | null
): 'earlierDosesAnswer' | 'earlierDoses' | null {
  if (lastDate === null || schedule.protocolItem?.seriesType === 'singleDose') return null
  return canBeBooster(schedule, lastDate) ? 'earlierDosesAnswer' : 'earlierDoses'
}

export function createBookletFormSchema(
  t: TFunction,
  schedules: readonly VaccineSchedule[],
  today: CalendarDate
): typeof fieldsSchema {
  return fieldsSchema.superRefine(({ entries }, context) => {
    entries.forEach(({ lastDate, earlierDosesAnswer, earlierDoses }, index) => {
      const schedule = schedules[index]
      if (!schedule || lastDate === null) return
      const limits = { birthDate: schedule.pet.birthDate, today }
      addFieldIssue(context, ['entries', index, 'lastDate'], getGivenDateError(t, lastDate, limits))

      const question = getFollowUpQuestion(schedule, lastDate)
      if (question === 'earlierDosesAnswer' && earlierDosesAnswer === null) {
        addFieldIssue(context, ['entries', index, question], t('common.validation.chooseAnswer'))
      }
      if (question !== 'earlierDoses') return
      earlierDoses.forEach(({ date }, doseIndex) => {
        if (date === null) return
        const message =
          date < lastDate ? getGivenDateError(t, date, limits) : t('vaccines.validation.notEarlier')
        addFieldIssue(context, ['entries', index, question, doseIndex, 'date'], message)
      })
    })
  })
}

export function toBookletDoses(
  { entries }: BookletFormValues,
  schedules: readonly VaccineSchedule[]
): DoseInput[] {
  return schedules.flatMap((schedule, index) => {
    const { lastDate, earlierDosesAnswer, earlierDoses } = entries[index] ?? EMPTY_BOOKLET_ENTRY
    const question = getFollowUpQuestion(schedule, lastDate)
    const isBooster = question === 'earlierDosesAnswer' && earlierDosesAnswer === 'yes'
    const earlierDates = question === 'earlierDoses' ? earlierDoses.map(({ date }) => date) : []
    return [...new Set([...earlierDates, lastDate])]
      .filter(givenDate => givenDate !== null)
      .map(givenDate => ({ itemId: schedule.item.id, givenDate, isBooster }))
  })
}
