import type { RemindersParams } from '../params/reminders'
import type { RouteTable } from './route-table'

export const REMINDERS_ROUTES: RouteTable<RemindersParams> = {}
