import { DAY_MS } from '@patiyol/shared'
import { getInstant, type Clock } from '../adapters/clock'

/** The retention job enforces these periods, and the privacy page prints them. */
export const RETENTION_DAYS = {
  idleSession: 365,
  devicePosition: 90,
  endedHazard: 30,
  endedLostAlert: 30,
  tagScan: 90,
  report: 180,
  unusedMedia: 1,
}

export function getRetentionCutoff(clock: Clock, name: keyof typeof RETENTION_DAYS): Date {
  return getInstant(clock, -RETENTION_DAYS[name] * DAY_MS)
}
