import { hasInterval, REPEAT_KINDS } from '@patiyol/shared'
import Repeat from 'lucide-react-native/icons/repeat'
import { useState, type ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Reminder } from '../../../services/reminders/load-reminders'
import { supportsRolling } from '../../../services/reminders/schedule-form'
import { FormChoiceField, FormDateTimeField, FormTextField } from '../../ui/FormFields'
import { ListCard } from '../../ui/ListCard'
import { ToggleRow } from '../../ui/ToggleRow'
import { EndField } from './EndField'
import type { ControlProps } from './control-props'
import { SchedulePreview } from './SchedulePreview'
import { TimesField } from './TimesField'
import { WeekdaysField } from './WeekdaysField'

const SHORTEST_MONTH_DAY_COUNT = 28
/** Fits five segments, or seven weekdays of 44 pt. */
const MIN_SINGLE_ROW_WIDTH = 332

export function ScheduleFields({
  control,
  reminder,
}: ControlProps & { reminder: Reminder | null }): ReactElement {
  const { t } = useTranslation()
  const [repeat, times, startDate, endKind] = useWatch({
    control,
    name: ['repeat', 'times', 'startDate', 'endKind'],
  })
  const { value: isRolling, onChange: setIsRolling } = useController({
    control,
    name: 'isRolling',
  }).field
  const [isNarrow, setIsNarrow] = useState(false)
  const canRoll = supportsRolling({ repeat, times })
  const isRepeating = repeat !== 'none'
  const intervalName = repeat === 'monthly' ? 'everyNMonths' : 'everyNDays'
  const isClamped = repeat === 'monthly' && Number(startDate.slice(8)) > SHORTEST_MONTH_DAY_COUNT

  return (
    <View
      className="gap-4"
      onLayout={event => setIsNarrow(event.nativeEvent.layout.width < MIN_SINGLE_ROW_WIDTH)}
    >
      <FormChoiceField
        control={control}
        name="repeat"
        variant={isNarrow ? 'chips' : 'segments'}
        label={t('reminders.form.repeat')}
        options={REPEAT_KINDS.map(value => ({
          value,
          label: t(`reminders.form.repeats.${value}`),
        }))}
      />
      {repeat === 'weekly' && !(canRoll && isRolling) && (
        <WeekdaysField control={control} isNarrow={isNarrow} />
      )}
      {hasInterval(repeat) && (
        <FormTextField
          key={intervalName}
          control={control}
          name={intervalName}
          label={t(`reminders.form.${intervalName}`)}
          hint={isClamped ? t('reminders.form.monthEndHint') : undefined}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <TimesField control={control} />
      <View className="flex-row flex-wrap gap-3">
        <FormDateTimeField
          control={control}
          name="startDate"
          label={t(isRepeating ? 'reminders.form.starts' : 'reminders.form.date')}
          className="grow basis-32"
        />
        {isRepeating && <EndField control={control} className="grow basis-32" />}
      </View>
      {isRepeating && endKind === 'count' && (
        <FormTextField
          control={control}
          name="endCount"
          label={t('reminders.form.endCount')}
          inputMode="numeric"
        />
      )}
      <SchedulePreview control={control} reminder={reminder} />
      {canRoll && (
        <ListCard>
          <ToggleRow
            icon={Repeat}
            tone="info"
            title={t('reminders.form.rolling')}
            subtitle={t('reminders.form.rollingHint')}
            isChecked={isRolling}
            onChange={setIsRolling}
          />
        </ListCard>
      )}
    </View>
  )
}
