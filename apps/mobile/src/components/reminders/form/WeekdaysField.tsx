import { addDays, getWeekday, getWeekStart } from '@patiyol/shared'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatter } from '../../../hooks/use-formatter'
import { WEEKDAYS } from '../../../services/reminders/reminder-text'
import { AppText } from '../../ui/AppText'
import { Field } from '../../ui/Field'
import { Touchable } from '../../ui/Touchable'
import type { ControlProps } from './control-props'

export function WeekdaysField({
  control,
  isNarrow,
}: ControlProps & { isNarrow: boolean }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const startDate = useWatch({ control, name: 'startDate' })
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'weekdays' })
  const weekdays = value ?? [getWeekday(startDate)]
  const label = t('reminders.form.weekdays')

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-1">
        {WEEKDAYS.map(({ key, weekday }) => {
          const isSelected = weekdays.includes(weekday)
          const otherWeekdays = weekdays.filter(other => other !== weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={t(`reminders.weekdays.${key}`)}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(isSelected ? otherWeekdays : [...weekdays, weekday].sort())}
              className={clsx(
                'min-h-11 items-center justify-center rounded-full border px-1',
                isNarrow ? 'min-w-16' : 'min-w-11 grow',
                isSelected ? 'border-on-surface bg-on-surface' : 'border-divider bg-surface'
              )}
            >
              <AppText variant="smallStrong" color={isSelected ? 'background' : 'on-surface'}>
                {formatDate(addDays(getWeekStart(startDate), weekday - 1), 'weekdayName')}
              </AppText>
            </Touchable>
          )
        })}
      </View>
    </Field>
  )
}
