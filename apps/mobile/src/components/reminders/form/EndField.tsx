import { clsx } from 'clsx'
import { useState, type ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatter } from '../../../hooks/use-formatter'
import {
  scheduleFieldsSchema,
  type ScheduleValues,
} from '../../../services/reminders/schedule-form'
import { AppText } from '../../ui/AppText'
import { DateTimeDialog } from '../../ui/DateTimeDialog'
import { Field, getInputClassName } from '../../ui/Field'
import { Sheet } from '../../ui/Sheet'
import { ToggleRow } from '../../ui/ToggleRow'
import { Touchable } from '../../ui/Touchable'
import type { ControlProps } from './control-props'

export function EndField({
  control,
  className,
}: ControlProps & { className: string }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const [overlay, setOverlay] = useState<'sheet' | 'picker' | null>(null)
  const startDate = useWatch({ control, name: 'startDate' })
  const { value: endKind, onChange: setEndKind } = useController({ control, name: 'endKind' }).field
  const {
    field: { value: endDate, onChange: setEndDate },
    fieldState,
  } = useController({ control, name: 'endDate' })
  const error = fieldState.error?.message
  const label = t('reminders.form.ends')
  const text = {
    never: t('reminders.form.endKinds.never'),
    date: formatDate(endDate ?? startDate),
    count: t('reminders.form.endCountValue'),
  }[endKind]

  function chooseKind(kind: ScheduleValues['endKind']): void {
    setOverlay(kind === 'date' ? 'picker' : null)
    if (kind !== 'date') setEndKind(kind)
  }

  function chooseDate(date: string): void {
    setEndDate(date)
    setEndKind('date')
  }

  return (
    <Field label={label} error={error} className={className}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setOverlay('sheet')}
        className={clsx('justify-center px-3 py-2', getInputClassName(error))}
      >
        <AppText>{text}</AppText>
      </Touchable>
      <Sheet isOpen={overlay === 'sheet'} onClose={() => setOverlay(null)} title={label}>
        <View role="radiogroup" aria-label={label}>
          {scheduleFieldsSchema.shape.endKind.options.map(kind => (
            <ToggleRow
              key={kind}
              role="radio"
              title={t(`reminders.form.endKinds.${kind}`)}
              isChecked={kind === endKind}
              onChange={() => chooseKind(kind)}
            />
          ))}
        </View>
      </Sheet>
      {overlay === 'picker' && (
        <DateTimeDialog
          title={t('reminders.form.endDate')}
          mode="date"
          value={endDate ?? startDate}
          onConfirm={chooseDate}
          onClose={() => setOverlay(null)}
        />
      )}
    </Field>
  )
}
