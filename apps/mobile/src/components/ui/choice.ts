import type { LucideIcon } from 'lucide-react-native'

export interface ChoiceProps<Value> {
  /** The accessible name of the group. Wrap it in `Field` for a visible label. */
  label: string
  options: readonly { value: Value; label: string; icon?: LucideIcon }[]
  value: Value | null
  onChange: (value: Value) => void
}
