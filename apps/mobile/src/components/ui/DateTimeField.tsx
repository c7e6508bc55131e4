import { clsx } from 'clsx'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from './AppText'
import { DateTimeDialog } from './DateTimeDialog'
import { Field, getInputClassName, type FieldProps } from './Field'
import { IconButton } from './IconButton'
import { Touchable } from './Touchable'

export interface DateTimeFieldProps extends FieldProps {
  mode?: 'date' | 'time'
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string | null
  onChange: (value: string) => void
  /** Shows a clear button while there is a value. */
  onClear?: () => void
  placeholder?: string
  minimumDate?: string
  maximumDate?: string
}

export function DateTimeField({
  mode = 'date',
  value,
  onChange,
  onClear,
  placeholder,
  minimumDate,
  maximumDate,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useToday()
  const [isOpen, setIsOpen] = useState(false)
  const isDate = mode === 'date'
  const emptyText = placeholder ?? t(isDate ? 'common.chooseDate' : 'common.chooseTime')
  const text = value && isDate ? formatDate(value) : (value ?? emptyText)

  function openPicker(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  return (
    <Field {...field}>
      <View className={clsx('flex-row items-center', getInputClassName(field.error))}>
        <Touchable
          aria-label={`${field.label}: ${text}`}
          onPress={openPicker}
          className="flex-1 justify-center self-stretch px-3 py-2"
        >
          <AppText color={value ? 'on-surface' : 'on-surface-variant'}>{text}</AppText>
        </Touchable>
        {onClear && value ? (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearField', { label: field.label })}
            onPress={onClear}
          />
        ) : null}
      </View>
      {isOpen && (
        <DateTimeDialog
          title={field.label}
          mode={mode}
          value={value ?? (isDate ? today : '09:00')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  )
}
