export interface RemindersParams {
  ReminderForm: { petId: string; reminderId?: string }
  ReminderDetail: { reminderId: string }
}
