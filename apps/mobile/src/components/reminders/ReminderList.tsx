import type { Pet } from '../../database/schema/pets'

export function ReminderList(_props: { pet: Pet }): null {
  return null
}
