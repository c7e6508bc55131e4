import { getDistanceM, type Coordinates } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useHazardSnapshot, useHazardWarnings } from '../../hooks/hazards/use-hazard-records'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useClock } from '../../hooks/use-clock'
import {
  findHazardsInRange,
  NEARBY_HAZARD_RADIUS_M,
  WARNING_MARGIN_M,
} from '../../services/hazards/hazard-proximity'
import { getWarningText } from '../../services/hazards/walk-hazards'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'

/** Wider than the warning's margin, so that GPS jitter at the boundary does not toggle the banner. */
const BANNER_MARGIN_M = WARNING_MARGIN_M + 15

export function WalkHazardBanner({
  walkId,
  position,
}: {
  walkId: string
  position: Coordinates | null
}): ReactElement | null {
  const { t } = useTranslation()
  const { nowMs } = useClock()
  const isOnline = useIsOnline()
  const snapshot = useHazardSnapshot()
  const warnings = useHazardWarnings(walkId)
  if (!position || snapshot === undefined) return null

  const hazard = findHazardsInRange(snapshot?.hazards ?? [], position, nowMs, BANNER_MARGIN_M).find(
    ({ id }) => warnings.some(warning => warning.hazardId === id)
  )
  if (hazard) return <Banner tone="error" message={getWarningText(t, hazard, 'written')} />
  if (isOnline || (snapshot && getDistanceM(snapshot, position) <= NEARBY_HAZARD_RADIUS_M))
    return null
  return (
    <AppText variant="caption" color="on-surface-variant" className="text-center">
      {t('hazards.warning.unavailable')}
    </AppText>
  )
}
