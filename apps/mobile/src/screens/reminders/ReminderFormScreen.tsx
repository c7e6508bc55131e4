import type { ReactElement } from 'react'
import { PetGuard } from '../../components/pets/PetGuard'
import { ReminderForm } from '../../components/reminders/form/ReminderForm'
import { ReminderGuard } from '../../components/reminders/ReminderGuard'
import type { StackScreenProps } from '../../navigation/params'

export function ReminderFormScreen({ route }: StackScreenProps<'ReminderForm'>): ReactElement {
  const { petId, reminderId } = route.params
  return (
    <PetGuard petId={petId}>
      {pet =>
        reminderId ? (
          <ReminderGuard reminderId={reminderId}>
            {({ reminder }) => <ReminderForm pet={pet} reminder={reminder} />}
          </ReminderGuard>
        ) : (
          <ReminderForm pet={pet} reminder={null} />
        )
      }
    </PetGuard>
  )
}
