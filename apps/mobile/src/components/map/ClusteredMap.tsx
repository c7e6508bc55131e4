import type { Coordinates } from '@patiyol/shared'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { createPinCircles, createPinMarker, renderMarkerDisc } from '../../hooks/map/map-markers'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette, useThemeName } from '../../hooks/use-theme'
import type { MapMarker, MapRegion, MapViewProps } from '../../platform/map-view'
import type { MapPin } from '../../services/map/map-pin'
import {
  createPinIndex,
  expandCluster,
  getCirclePins,
  getPinLayout,
  type PinCluster,
} from '../../services/map/pin-clusters'
import { PALETTES, type Palette } from '../../theme/colors'
import { AppText } from '../ui/AppText'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'

const MAX_SHOWN_COUNT = 99
const HALO_ALPHA_HEX = '38'

interface ClusteredMapProps extends Pick<
  MapViewProps,
  'ref' | 'onRegionChange' | 'onPan' | 'onPress' | 'onLongPress'
> {
  pins: readonly MapPin[]
  selectedPinId: string | null
  position: Coordinates | null
  region: MapRegion
  widthPx: number
  /** Must be stable. */
  onZoomRequest: (region: MapRegion) => void
}

function getClusterContent(
  { pinCount, hasHazard }: PinCluster,
  palette: Palette
): Pick<MapMarker, 'content' | 'contentKey'> {
  const text = pinCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(pinCount)
  const color = palette[hasHazard ? 'error' : 'on-surface']
  return {
    contentKey: text + color,
    content: renderMarkerDisc(
      { size: 40, color, borderColor: palette.surface },
      <AppText variant="smallStrong" color="surface" allowFontScaling={false}>
        {text}
      </AppText>
    ),
  }
}

export function ClusteredMap({
  pins,
  selectedPinId,
  position,
  region,
  widthPx,
  onZoomRequest,
  ...mapProps
}: ClusteredMapProps): ReactElement {
  const { t } = useTranslation()
  const { MapView } = usePlatform().views
  const palette = usePalette()
  const [overlap, setOverlap] = useState<{ pins: MapPin[]; isOpen: boolean }>({
    pins: [],
    isOpen: false,
  })
  const index = useMemo(() => createPinIndex(pins), [pins])
  const circles = useMemo(
    () => createPinCircles(getCirclePins(index, region, widthPx), palette),
    [index, palette, region, widthPx]
  )

  const pinMarkers = useMemo(() => {
    const layout = getPinLayout(index, region, widthPx)
    const clusterMarkers = layout.clusters.map(cluster => ({
      ...getClusterContent(cluster, palette),
      // A cluster's own id changes whenever the index is rebuilt, which would remount its marker.
      id: `cluster:${cluster.lat},${cluster.lng}`,
      lat: cluster.lat,
      lng: cluster.lng,
      zIndex: cluster.hasHazard ? 2 : 1,
      accessibilityLabel: t(cluster.hasHazard ? 'map.clusterWithHazards' : 'map.cluster', {
        count: cluster.pinCount,
      }),
      onPress() {
        const expansion = expandCluster(index, cluster, region, widthPx)
        if ('region' in expansion) onZoomRequest(expansion.region)
        else setOverlap({ pins: expansion.pins, isOpen: true })
      },
    }))
    const shownPins = [
      ...layout.pins.filter(pin => pin.id !== selectedPinId),
      ...pins.filter(pin => pin.id === selectedPinId),
    ]
    return [
      ...clusterMarkers,
      ...shownPins.map(pin =>
        createPinMarker(pin, palette, pin.id === selectedPinId || pin.layer === 'lost')
      ),
    ]
  }, [index, onZoomRequest, palette, pins, region, selectedPinId, t, widthPx])

  const positionMarker: MapMarker | null = position && {
    id: 'position',
    lat: position.lat,
    lng: position.lng,
    zIndex: 0,
    accessibilityLabel: t('map.location.mine'),
    contentKey: palette.primary,
    content: renderMarkerDisc(
      { size: 40, color: `${palette.primary}${HALO_ALPHA_HEX}`, borderColor: 'transparent' },
      renderMarkerDisc({ size: 20, color: palette.primary, borderColor: PALETTES.light.surface })
    ),
  }
  const closeOverlap = (): void => setOverlap({ ...overlap, isOpen: false })

  return (
    <>
      <MapView
        {...mapProps}
        themeName={useThemeName()}
        accessibilityLabel={t('map.title')}
        initialRegion={region}
        markers={positionMarker ? [positionMarker, ...pinMarkers] : pinMarkers}
        circles={circles}
      />
      <Sheet title={t('map.clusterTitle')} isOpen={overlap.isOpen} onClose={closeOverlap}>
        <ListCard>
          {overlap.pins.map(({ id, icon, tone, label, onPress }) => (
            <ListRow
              key={id}
              icon={icon}
              tone={tone}
              title={label}
              onPress={() => {
                closeOverlap()
                onPress?.()
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  )
}
