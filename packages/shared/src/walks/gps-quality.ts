import { SECOND_MS } from '../dates'
import { isUsableFix, type LocationFix } from './location-fix'

/** While the quality is `searching` or `weak`, the walk gains no distance. */
export type GpsQuality = 'searching' | 'weak' | 'fair' | 'good'

const MAX_GOOD_ACCURACY_M = 15
const MAX_FIX_AGE_MS = 30 * SECOND_MS

export function getGpsQuality(fix: LocationFix | null, nowMs = fix?.t ?? 0): GpsQuality {
  if (!fix) return 'searching'
  if (!isUsableFix(fix) || nowMs - fix.t > MAX_FIX_AGE_MS) return 'weak'
  return fix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'fair'
}
