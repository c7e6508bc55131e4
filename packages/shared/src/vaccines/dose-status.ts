import { getDaysBetween, type CalendarDate } from '../dates'

const DUE_WINDOW_DAYS = 7

export type PlannedDoseStatus = 'overdue' | 'due' | 'scheduled'
export type DoseStatus = PlannedDoseStatus | 'done'

export function getDoseStatus(dueDate: CalendarDate, today: CalendarDate): PlannedDoseStatus {
  if (dueDate < today) return 'overdue'
  return getDaysBetween(today, dueDate) <= DUE_WINDOW_DAYS ? 'due' : 'scheduled'
}
