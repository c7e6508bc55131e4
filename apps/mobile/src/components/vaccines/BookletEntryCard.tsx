import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useController, useFieldArray, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  EARLIER_DOSE_ANSWERS,
  getFollowUpQuestion,
  NO_DATE_ANSWERS,
  type BookletFormValues,
} from '../../services/vaccines/booklet-form'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getFullVaccineName } from '../../services/vaccines/vaccine-text'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { ChoiceChips } from '../ui/ChoiceChips'
import { FormChoiceField, FormDateTimeField } from '../ui/FormFields'
import { IconTile } from '../ui/IconTile'
import { getVaccineIcon } from './vaccine-appearance'

interface EntryProps {
  control: Control<BookletFormValues>
  index: number
}

function EarlierDateFields({ control, index }: EntryProps): ReactElement {
  const { t } = useTranslation()
  const { fields, append } = useFieldArray({ control, name: `entries.${index}.earlierDoses` })
  return (
    <>
      <AppText variant="small" color="on-surface-variant">
        {t('vaccines.booklet.earlierDatesHint')}
      </AppText>
      {fields.map(({ id }, doseIndex) => (
        <FormDateTimeField
          key={id}
          control={control}
          name={`entries.${index}.earlierDoses.${doseIndex}.date`}
          label={t('vaccines.booklet.earlierDate', { number: doseIndex + 1 })}
          isClearable
        />
      ))}
      <Button
        variant="tonal"
        size="small"
        icon={Plus}
        label={t('vaccines.booklet.addEarlierDate')}
        onPress={() => append({ date: null }, { shouldFocus: false })}
      />
    </>
  )
}

export function BookletEntryCard({
  control,
  index,
  schedule,
}: EntryProps & { schedule: VaccineSchedule }): ReactElement {
  const { t } = useTranslation()
  const name = getFullVaccineName(t, schedule.item)
  const lastDate = useWatch({
    control,
    name: `entries.${index}.lastDate`,
  })
  const { value: noDateAnswer, onChange: setNoDateAnswer } = useController({
    control,
    name: `entries.${index}.noDateAnswer`,
  }).field
  const question = getFollowUpQuestion(schedule, lastDate)
  return (
    <Card role="group" aria-label={name} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={getVaccineIcon(schedule.item.protocolKey)}
          tone={lastDate ? 'success' : 'primary'}
        />
        <AppText variant="bodyStrong" role="heading" aria-level={2} className="flex-1">
          {name}
        </AppText>
      </View>
      <FormDateTimeField
        control={control}
        name={`entries.${index}.lastDate`}
        label={t('vaccines.booklet.lastDate')}
        isClearable
      />
      {lastDate === null && (
        <ChoiceChips
          label={name}
          options={NO_DATE_ANSWERS.map(value => ({
            value,
            label: t(`vaccines.booklet.noDate.${value}`),
          }))}
          value={noDateAnswer}
          onChange={setNoDateAnswer}
        />
      )}
      {question === 'earlierDosesAnswer' && (
        <FormChoiceField
          control={control}
          name={`entries.${index}.earlierDosesAnswer`}
          variant="chips"
          label={t('vaccines.booklet.earlierDoses')}
          hint={t('vaccines.booklet.earlierDosesHint')}
          options={EARLIER_DOSE_ANSWERS.map(value => ({
            value,
            label: t(`vaccines.booklet.answers.${value}`),
          }))}
        />
      )}
      {question === 'earlierDoses' && <EarlierDateFields control={control} index={index} />}
    </Card>
  )
}
