import type { Coordinates } from '../geo'

export interface LocationFix extends Coordinates {
  /** Epoch milliseconds. */
  t: number
  /** 0 or less when unknown. */
  accuracyM: number
  speedMps: number | null
}

export const MAX_FIX_ACCURACY_M = 30

/** False for NaN too, because every comparison with it fails. */
export function isUsableFix({ lat, lng, t, accuracyM }: LocationFix): boolean {
  return (
    accuracyM > 0 &&
    accuracyM <= MAX_FIX_ACCURACY_M &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    Number.isFinite(t)
  )
}
