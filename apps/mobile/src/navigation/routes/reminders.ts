import { ReminderDetailScreen } from '../../screens/reminders/ReminderDetailScreen'
import { ReminderFormScreen } from '../../screens/reminders/ReminderFormScreen'
import type { RemindersParams } from '../params/reminders'
import type { RouteTable } from './route-table'

export const REMINDERS_ROUTES: RouteTable<RemindersParams> = {
  ReminderForm: { component: ReminderFormScreen, isModal: true },
  ReminderDetail: { component: ReminderDetailScreen, path: 'reminders/:reminderId' },
}
