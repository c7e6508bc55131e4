import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { MAX_TIME_COUNT } from '../../../services/reminders/schedule-form'
import { AppText } from '../../ui/AppText'
import { Chip } from '../../ui/Chip'
import { DateTimeDialog } from '../../ui/DateTimeDialog'
import { Field } from '../../ui/Field'
import { Icon } from '../../ui/Icon'
import { Touchable } from '../../ui/Touchable'
import type { ControlProps } from './control-props'

/** A second dose is usually 12 hours after the first. */
function suggestTime(times: string[]): string {
  const lastTime = times.at(-1) ?? '00:00'
  const hour = (Number(lastTime.slice(0, 2)) + (times.length === 1 ? 12 : 1)) % 24
  return `${String(hour).padStart(2, '0')}${lastTime.slice(2)}`
}

export function TimesField({ control }: ControlProps): ReactElement {
  const { t } = useTranslation()
  const { value: times, onChange } = useController({ control, name: 'times' }).field
  /** `times.length` adds a time. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null)
  const isRemovable = times.length > 1

  function openPicker(index: number): void {
    Keyboard.dismiss()
    setEditedIndex(index)
  }

  function applyTime(time: string): void {
    const otherTimes = times.filter((other, index) => index !== editedIndex && other !== time)
    onChange([...otherTimes, time].sort())
  }

  return (
    <Field label={t('reminders.form.times')}>
      <View className="flex-row flex-wrap gap-2">
        {times.map((time, index) => (
          <View key={time} className="flex-row rounded-full border border-divider bg-surface">
            <Touchable
              aria-label={t('reminders.form.changeTime', { time })}
              onPress={() => openPicker(index)}
              className={`min-h-11 justify-center ${isRemovable ? 'pl-4' : 'px-4'}`}
            >
              <AppText variant="smallStrong">{time}</AppText>
            </Touchable>
            {isRemovable && (
              <Touchable
                aria-label={t('reminders.form.removeTime', { time })}
                onPress={() => onChange(times.filter(other => other !== time))}
                className="min-h-11 w-11 items-center justify-center"
              >
                <Icon icon={X} size={16} />
              </Touchable>
            )}
          </View>
        ))}
        {times.length < MAX_TIME_COUNT && (
          <Chip
            icon={Plus}
            label={t('common.add')}
            accessibilityLabel={t('reminders.form.addTime')}
            onPress={() => openPicker(times.length)}
          />
        )}
      </View>
      {editedIndex !== null && (
        <DateTimeDialog
          title={t('reminders.form.time')}
          mode="time"
          value={times[editedIndex] ?? suggestTime(times)}
          onConfirm={applyTime}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  )
}
