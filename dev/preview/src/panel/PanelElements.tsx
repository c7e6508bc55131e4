import { useId, useState, type InputHTMLAttributes, type ReactNode } from 'react'
import type { FakeDevice } from '../../../fakes/fake-device'

export interface SectionProps {
  device: FakeDevice
  /** Called after an action that opens a screen of the app. */
  onOpen?: () => void
}

export function Section({
  title,
  errorMessage,
  children,
}: {
  title: string
  errorMessage?: string
  children: ReactNode
}): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  )
}

interface ListSectionProps<Item> {
  title: string
  emptyText: string
  summary?: string
  items: readonly Item[]
  renderItem: (item: Item) => ReactNode
}

export function ListSection<Item>({
  title,
  emptyText,
  summary,
  items,
  renderItem,
}: ListSectionProps<Item>): ReactNode {
  const hint = items.length === 0 ? emptyText : summary
  return (
    <Section title={title}>
      {hint && <p className="panel-hint">{hint}</p>}
      {items.length > 0 && (
        <ul>
          {items.map((item, index) => (
            <li key={index}>{renderItem(item)}</li>
          ))}
        </ul>
      )}
    </Section>
  )
}

interface SelectFieldProps<Value extends string> {
  label: string
  value: Value
  /** Labels by value. */
  options: Partial<Record<Value, string>>
  onChange: (value: Value) => void
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const id = useId()
  return (
    <div className="panel-field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string | undefined>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  )
}

interface SwitchFieldProps {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function SwitchField({ label, isChecked, onChange }: SwitchFieldProps): ReactNode {
  return (
    <label className="panel-switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  )
}

interface InputFormProps extends Omit<InputHTMLAttributes<HTMLInputElement>, 'onSubmit'> {
  label: string
  submitLabel: string
  onSubmit: (text: string) => void
}

/** Follows `defaultValue` until the user types, and again after a submit. */
export function InputForm({
  label,
  submitLabel,
  onSubmit,
  defaultValue = '',
  ...inputProps
}: InputFormProps): ReactNode {
  const [draftText, setDraftText] = useState<string | null>(null)
  const text = draftText ?? String(defaultValue)
  return (
    <form
      className="panel-row"
      onSubmit={event => {
        event.preventDefault()
        onSubmit(text)
        setDraftText(null)
      }}
    >
      <label className="panel-field">
        {label}
        <input
          required
          {...inputProps}
          value={text}
          onChange={event => setDraftText(event.target.value)}
        />
      </label>
      <button type="submit">{submitLabel}</button>
    </form>
  )
}
