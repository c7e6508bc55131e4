import { listPottyPins, type Coordinates } from '@patiyol/shared'
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWalkHazards } from '../../hooks/hazards/use-walk-hazards'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette, useThemeName } from '../../hooks/use-theme'
import type { MapViewHandle } from '../../platform/map-view'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { createPottyMarkers, createRoutePolylines, getEnclosingRegion } from './walk-map-overlays'

const POSITION_MARKER_CONTENT = (
  <View className="h-10 w-10 items-center justify-center">
    <View className="absolute inset-0 rounded-full bg-primary opacity-25" />
    <View className="h-5 w-5 rounded-full border-[3px] border-on-surface bg-primary" />
  </View>
)

interface LiveWalkMapProps {
  walk: ActiveWalk
  position: Coordinates
  isFollowing: boolean
  onPan: () => void
}

export const LiveWalkMap = memo(function LiveWalkMap({
  walk,
  position,
  isFollowing,
  onPan,
}: LiveWalkMapProps): ReactElement {
  const { t } = useTranslation()
  const { MapView } = usePlatform().views
  const themeName = useThemeName()
  const { primary } = usePalette()
  const mapRef = useRef<MapViewHandle>(null)
  const hazards = useWalkHazards(position)
  const { lat, lng } = position
  const { segments } = walk.drawnRoute
  const lastFix = walk.session.track.filter?.lastAcceptedFix
  const polylines = useMemo(() => {
    // The smoothed path trails the walker, so the line is drawn on to the newest fix.
    const route = segments.map((points, index) =>
      lastFix && index === segments.length - 1 ? [...points, lastFix] : points
    )
    return createRoutePolylines(route, primary)
  }, [segments, lastFix, primary])

  useEffect(() => {
    if (isFollowing) mapRef.current?.setCenter({ lat, lng })
  }, [isFollowing, lat, lng])

  return (
    <MapView
      ref={mapRef}
      themeName={themeName}
      accessibilityLabel={t('walks.routeMap')}
      initialRegion={getEnclosingRegion([position])}
      polylines={polylines}
      circles={hazards.circles}
      markers={[
        ...hazards.markers,
        ...createPottyMarkers(listPottyPins(walk.session), t),
        {
          id: 'position',
          lat,
          lng,
          accessibilityLabel: t('walks.markers.position'),
          content: POSITION_MARKER_CONTENT,
          contentKey: 'position',
          zIndex: 1,
        },
      ]}
      onPan={onPan}
    />
  )
})
