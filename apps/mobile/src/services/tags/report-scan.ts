import { SECOND_MS } from '@patiyol/shared'
import { createTagScan } from '../../api/tags'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'
import { hasPositionAccess } from '../location/location-access'

const FIX_TIMEOUT_MS = 15 * SECOND_MS

export type ScanOutcome = 'sent' | 'denied' | 'noFix'

/** Sends the finder's position to the tag's owner. `scanId` makes a retry idempotent. */
export async function reportTagScan(
  context: ServiceContext,
  { tagId, scanId }: { tagId: string; scanId: string }
): Promise<ScanOutcome> {
  const { location } = context.platform
  const access = await location.getAccess()
  if (!hasPositionAccess(access === 'undetermined' ? await location.requestAccess() : access))
    return 'denied'
  const fix = await location.getCurrentFix(FIX_TIMEOUT_MS)
  if (!fix) return 'noFix'
  await createTagScan(getApiClient(context), tagId, {
    id: scanId,
    lat: fix.lat,
    lng: fix.lng,
    // iOS reports an unknown accuracy as -1.
    accuracyM: Math.max(fix.accuracyM, 0),
  })
  return 'sent'
}
