import { toTimestampMs, type CalendarDate, type NotificationCandidate } from '@patiyol/shared'
import type { Pet } from '../../database/schema/pets'
import type { NotificationContent } from '../../platform/notifications'
import type { ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'

export interface SourceNotification extends NotificationCandidate {
  /** Called only for candidates that the plan selects. */
  createContent(): NotificationContent
}

export interface NotificationSourceInput extends ClockSnapshot {
  /** Excludes archived pets. */
  pets: Pet[]
}

/** A source also lists the past hour's notifications that still apply; Android may deliver them late. */
export type NotificationSource = (
  context: ServiceContext,
  input: NotificationSourceInput
) => Promise<SourceNotification[]> | SourceNotification[]

/** A notification about a whole day is delivered at 09:00 local time. */
export function getDeliveryTimestampMs(date: CalendarDate, timeZone: string): number {
  return toTimestampMs(`${date}T09:00`, timeZone)
}
