import type { ReactElement } from 'react'
import { useController, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  canBeBooster,
  evaluateDraftDose,
  type DoseFormValues,
} from '../../services/vaccines/dose-form'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { describeInvalidDose, describeRestart } from '../../services/vaccines/vaccine-text'
import { Banner } from '../ui/Banner'
import { FormDateTimeField, FormTextField } from '../ui/FormFields'
import { ToggleRow } from '../ui/ToggleRow'

/** The fields that all doses of one visit share. */
export function VisitFields({ control }: { control: Control<DoseFormValues> }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <FormDateTimeField
        control={control}
        name="givenDate"
        label={t('vaccines.record.givenDate')}
      />
      <FormTextField
        control={control}
        name="vet"
        label={t('vaccines.record.vet')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  )
}

interface DoseFieldsProps {
  control: Control<DoseFormValues>
  /** Its history must not contain the dose that the fields describe. */
  schedule: VaccineSchedule
  endsSeries?: boolean
}

export function DoseFields({ control, schedule, endsSeries }: DoseFieldsProps): ReactElement {
  const { t } = useTranslation()
  const itemId = schedule.item.id
  const givenDate = useWatch({ control, name: 'givenDate' })
  const { value: isBooster, onChange } = useController({
    control,
    name: `details.${itemId}.isBooster`,
  }).field
  const evaluation = givenDate ? evaluateDraftDose(schedule, { givenDate, endsSeries }) : undefined
  const invalidText = evaluation && describeInvalidDose(t, schedule, evaluation)
  const restartText = evaluation && describeRestart(t, evaluation)
  return (
    <>
      <FormTextField
        control={control}
        name={`details.${itemId}.batch`}
        label={t('vaccines.record.batch')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {givenDate !== null && canBeBooster(schedule, givenDate) && (
        <ToggleRow
          title={t('vaccines.record.isBooster')}
          subtitle={t('vaccines.record.isBoosterDetail')}
          isChecked={isBooster}
          onChange={onChange}
        />
      )}
      {invalidText ? (
        <Banner tone="warning" message={t('vaccines.dose.tooEarly')} detail={invalidText} />
      ) : null}
      {restartText ? <Banner message={restartText} /> : null}
    </>
  )
}
