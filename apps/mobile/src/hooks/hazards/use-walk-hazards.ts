import { roundDevicePosition, type Coordinates } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { MapCircle, MapMarker } from '../../platform/map-view'
import { NEARBY_HAZARD_RADIUS_M, sortByDistance } from '../../services/hazards/hazard-proximity'
import { createPinCircles, createPinMarker } from '../map/map-markers'
import { HAZARD_ICONS } from '../map/point-appearance'
import { useClock } from '../use-clock'
import { usePalette } from '../use-theme'
import { useHazardPrefetch } from './use-hazard-prefetch'
import { useHazardSnapshot } from './use-hazard-records'

const MAX_WALK_MARKER_COUNT = 50

/** Stores the hazards around `position` for the location task, and returns them for a map. */
export function useWalkHazards(position: Coordinates | null): {
  markers: MapMarker[]
  circles: MapCircle[]
} {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const palette = usePalette()
  const snapshot = useHazardSnapshot()
  const { nowMs } = useClock()
  // Rounded, so that the markers are not rebuilt for each fix.
  const { lat, lng }: Partial<Coordinates> = position ? roundDevicePosition(position) : {}
  const center = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng }),
    [lat, lng]
  )
  useHazardPrefetch(center, { refreshesOnFocus: true })

  return useMemo(() => {
    const hazards =
      snapshot && center ? sortByDistance(snapshot.hazards, center, NEARBY_HAZARD_RADIUS_M) : []
    const pins = hazards
      .filter(hazard => nowMs < hazard.expiresAtMs)
      .slice(0, MAX_WALK_MARKER_COUNT)
      .map(hazard => ({
        ...hazard,
        icon: HAZARD_ICONS[hazard.hazardType],
        tone: 'error' as const,
        label: t(`hazards.titles.${hazard.hazardType}`),
        circle: { radiusM: hazard.radiusM },
        onPress: () => navigation.navigate('PointDetail', { pointId: hazard.id }),
      }))
    return {
      markers: pins.map(pin => createPinMarker(pin, palette)),
      circles: createPinCircles(pins, palette),
    }
  }, [center, navigation, nowMs, palette, snapshot, t])
}
