import type { ReactElement } from 'react'
import { ReminderForm } from '../../components/reminders/form/ReminderForm'
import { ReminderGuard } from '../../components/reminders/ReminderGuard'
import type { StackScreenProps } from '../../navigation/params'

export function ReminderFormScreen({ route }: StackScreenProps<'ReminderForm'>): ReactElement {
  const { petId, reminderId } = route.params
  if (!reminderId) return <ReminderForm petId={petId} reminder={null} />
  return (
    <ReminderGuard reminderId={reminderId}>
      {({ reminder }) => <ReminderForm petId={petId} reminder={reminder} />}
    </ReminderGuard>
  )
}
