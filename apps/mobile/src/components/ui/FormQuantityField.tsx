import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import type { ChoiceProps } from './choice'
import { FormChoiceField, FormTextField } from './FormFields'

const UNIT_CLASSES_BY_OPTION_COUNT: Record<number, string> = {
  2: 'grow basis-32',
  3: 'grow basis-52',
}

interface FormQuantityFieldProps<Values extends FieldValues> {
  control: Control<Values>
  count: { name: FieldPath<Values>; label: string; inputMode: 'numeric' | 'decimal' }
  unit: { name: FieldPath<Values> } & Pick<ChoiceProps<string>, 'label' | 'options'>
}

/** A number beside its unit. The unit wraps below it on a narrow screen. */
export function FormQuantityField<Values extends FieldValues>({
  control,
  count,
  unit,
}: FormQuantityFieldProps<Values>): ReactElement {
  // An error message needs the full width.
  const isInvalid = useController({ control, name: count.name }).fieldState.invalid
  return (
    <View className="flex-row flex-wrap gap-3">
      <FormTextField
        {...count}
        control={control}
        className={isInvalid ? 'grow basis-full' : 'grow basis-20'}
      />
      <FormChoiceField
        {...unit}
        control={control}
        className={UNIT_CLASSES_BY_OPTION_COUNT[unit.options.length] ?? 'grow basis-64'}
      />
    </View>
  )
}
