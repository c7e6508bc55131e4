import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import type { ChoiceProps } from './choice'
import { ChoiceChips } from './ChoiceChips'
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField'
import { Field, type FieldProps } from './Field'
import { SegmentedControl } from './SegmentedControl'
import { TextField, type TextFieldProps } from './TextField'

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: Binding<Values, Output> &
  Omit<DateTimeFieldProps, 'value' | 'onChange' | 'onClear'> & {
    isClearable?: boolean
  }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name })
  return (
    <DateTimeField
      {...props}
      value={value}
      onChange={onChange}
      onClear={isClearable ? () => onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  )
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'segments',
  ...props
}: Binding<Values, Output> &
  FieldProps &
  Pick<ChoiceProps<string | number>, 'options'> & {
    variant?: 'segments' | 'chips'
  }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name })
  const Choice = variant === 'chips' ? ChoiceChips : SegmentedControl
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Choice label={props.label} options={options} value={value} onChange={onChange} />
    </Field>
  )
}
