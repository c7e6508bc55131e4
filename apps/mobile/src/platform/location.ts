import type { LocationFix } from '@patiyol/shared'
import type { Unsubscribe } from './system'

/** `approximate` is granted with reduced accuracy; `disabled` means location services are off. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled'

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>
  /** Requests when-in-use permission. */
  requestAccess(): Promise<LocationAccess>
  /** Never prompts. Null without permission or after `timeoutMs`. */
  getCurrentFix(timeoutMs: number): Promise<LocationFix | null>
  /** Foreground updates for a visible screen. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe
  /** Delivers fixes to the background task. `notice` is Android's foreground-service text. */
  startTracking(notice: { title: string; body: string }): Promise<void>
  /** Does nothing when tracking is not running. */
  stopTracking(): Promise<void>
  isTracking(): Promise<boolean>
}
