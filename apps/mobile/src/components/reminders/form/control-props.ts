import type { Control } from 'react-hook-form'
import type { ReminderFormValues } from '../../../services/reminders/reminder-form'

export interface ControlProps {
  control: Control<ReminderFormValues, unknown, ReminderFormValues>
}
