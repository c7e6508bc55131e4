import type { Coordinates } from '../geo'

export interface LocationFix extends Coordinates {
  /** Epoch milliseconds. */
  t: number
  /** 0 or less when unknown. */
  accuracyM: number
  speedMps: number | null
}
