import { limitRoutePoints, MAX_DRAWN_POINT_COUNT, type PottyPin, type Route } from '@patiyol/shared'
import Flag from 'lucide-react-native/icons/flag'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette, useThemeName } from '../../hooks/use-theme'
import { Icon } from '../ui/Icon'
import { createPottyMarkers, createRoutePolylines, getEnclosingRegion } from './walk-map-overlays'

const END_MARKERS = [
  {
    id: 'start',
    pointIndex: 0,
    content: <View className="h-4 w-4 rounded-full border-4 border-primary bg-background" />,
  },
  {
    id: 'finish',
    pointIndex: -1,
    content: (
      <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-background bg-primary">
        <Icon icon={Flag} color="on-primary" size={14} />
      </View>
    ),
  },
] as const

export function RouteMap({ route, pins }: { route: Route; pins: PottyPin[] }): ReactElement | null {
  const { t } = useTranslation()
  const { MapView } = usePlatform().views
  const themeName = useThemeName()
  const { primary } = usePalette()
  const segments = useMemo(() => limitRoutePoints(route, MAX_DRAWN_POINT_COUNT), [route])
  const points = segments.flat()
  if (points.length === 0) return null

  const endMarkers = END_MARKERS.flatMap(({ id, pointIndex, content }, zIndex) => {
    const point = points.at(pointIndex)
    const accessibilityLabel = t(`walks.markers.${id}`)
    return point ? [{ ...point, id, content, contentKey: id, accessibilityLabel, zIndex }] : []
  })
  return (
    <View className="min-h-56 grow overflow-hidden rounded-card border border-divider">
      <MapView
        themeName={themeName}
        accessibilityLabel={t('walks.routeMap')}
        initialRegion={getEnclosingRegion([...points, ...pins])}
        polylines={createRoutePolylines(segments, primary)}
        markers={[...endMarkers, ...createPottyMarkers(pins, t)]}
      />
    </View>
  )
}
