import { coordinatesSchema, type Coordinates, type SharedPoint } from '@patiyol/shared'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import List from 'lucide-react-native/icons/list'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CommunityMapActions } from '../../components/community/CommunityMapActions'
import { useCommunityLayers } from '../../components/community/use-community-layers'
import { AddToMapSheet } from '../../components/map/AddToMapSheet'
import { ClusteredMap } from '../../components/map/ClusteredMap'
import { LayerChips } from '../../components/map/LayerChips'
import { MapNotices } from '../../components/map/MapNotices'
import { PointSheet } from '../../components/map/PointSheet'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { Button } from '../../components/ui/Button'
import { Chip } from '../../components/ui/Chip'
import { IconButton } from '../../components/ui/IconButton'
import { LoadingState } from '../../components/ui/LoadingState'
import { useHazardPrefetch } from '../../hooks/hazards/use-hazard-prefetch'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { useLocateUser } from '../../hooks/location/use-locate-user'
import { useLastRegion, useMapCamera } from '../../hooks/map/use-map-camera'
import { useMapLayers } from '../../hooks/map/use-map-layers'
import { useMapPoints } from '../../hooks/map/use-map-points'
import { usePointPins } from '../../hooks/map/use-point-pins'
import { useBackHandler } from '../../hooks/use-back-handler'
import type { TabScreenProps } from '../../navigation/params'
import type { MapRegion } from '../../platform/map-view'
import { getDefaultPinPosition, getRegionBox } from '../../services/map/map-region'
import { getPointCells } from '../../services/map/point-cells'
import { showToast } from '../../store/overlay-store'

const INITIAL_SIZE = { width: 390, height: 760 }
const MAX_SHEET_HEIGHT = 560
const LAYER_CHIPS_HEIGHT = 56

function CommunityMap({
  initialRegion,
  focus,
}: {
  initialRegion: MapRegion
  focus: Coordinates | undefined
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const { position } = useCurrentPosition({ isWatching: isFocused })
  const locateUser = useLocateUser()
  const layers = useMapLayers()
  const { visibleLayers } = layers
  const {
    mapRef,
    region,
    handleRegionChange,
    handlePan,
    showRegion,
    showNeighbourhood,
    revealPosition,
  } = useMapCamera(initialRegion, position, focus)
  const [size, setSize] = useState(INITIAL_SIZE)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const [addition, setAddition] = useState<{ position: Coordinates | null } | null>(null)

  const cells = useMemo(() => getPointCells(getRegionBox(region)), [region])
  const viewport = { region, cells, position, visibleLayers, isFocused }
  const query = useMapPoints(cells, isFocused)
  const extension = useCommunityLayers(viewport)
  useHazardPrefetch(position)

  const selectPoint = useCallback(
    (point: SharedPoint) => {
      setSelectedId(point.id)
      revealPosition(point)
    },
    [revealPosition]
  )
  const pointPins = usePointPins(query.data, selectPoint)
  const pins = useMemo(
    () => [...pointPins, ...extension.pins].filter(pin => visibleLayers.includes(pin.layer)),
    [extension.pins, pointPins, visibleLayers]
  )
  const selectedPoint = query.data?.find(
    point => point.id === selectedId && visibleLayers.includes(point.kind)
  )
  const clearSelection = (): void => setSelectedId(null)
  useBackHandler(isFocused && selectedPoint !== undefined, clearSelection)

  async function showOwnPosition(): Promise<void> {
    const center = position ?? (await locateUser())
    if (center) showNeighbourhood(center)
  }

  function startAddition(pinPosition: Coordinates | null): void {
    clearSelection()
    if (query.isOffline && query.errorMessage)
      showToast({ message: query.errorMessage, isError: true })
    else setAddition({ position: pinPosition })
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      // A hidden screen reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <ClusteredMap
        ref={mapRef}
        pins={pins}
        selectedPinId={selectedId}
        position={position}
        region={region}
        widthPx={size.width}
        onRegionChange={handleRegionChange}
        onZoomRequest={showRegion}
        onPan={handlePan}
        onPress={clearSelection}
        onLongPress={startAddition}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 gap-2"
        style={{ top: insets.top + 8 }}
      >
        <LayerChips {...layers} />
        {selectedPoint ? (
          <OfflineBanner query={query} />
        ) : (
          <View pointerEvents="box-none" className="flex-row items-start gap-2">
            <MapNotices query={query} viewport={viewport} onLocate={showOwnPosition} />
            <View pointerEvents="box-none" className="gap-2">
              <CommunityMapActions />
              <IconButton
                icon={LocateFixed}
                label={t('map.location.show')}
                onPress={showOwnPosition}
              />
            </View>
          </View>
        )}
      </View>
      {selectedPoint ? (
        <PointSheet
          key={selectedPoint.id}
          point={selectedPoint}
          maxHeight={Math.min(MAX_SHEET_HEIGHT, size.height - insets.top - LAYER_CHIPS_HEIGHT)}
          onClose={clearSelection}
        />
      ) : (
        // The offset leaves the base map's logo and legal link uncovered.
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 bottom-8 flex-row flex-wrap items-center justify-between gap-2"
        >
          <Chip
            icon={List}
            label={t('hazards.nearby.title')}
            onPress={() => navigation.navigate('NearbyHazards', { region })}
          />
          <View className="ml-auto rounded-card bg-background">
            <Button
              icon={Plus}
              label={t('common.add')}
              isDisabled={query.isOffline}
              onPress={() => startAddition(getDefaultPinPosition(region, position))}
            />
          </View>
        </View>
      )}
      <AddToMapSheet
        isOpen={addition !== null}
        position={addition?.position ?? null}
        extraEntries={extension.addEntries}
        onClose={() => setAddition(null)}
      />
      {extension.overlay}
    </View>
  )
}

export function CommunityMapScreen({ route }: TabScreenProps<'Map'>): ReactElement {
  const lastRegion = useLastRegion()
  // A deep link can put any text in the parameter.
  const focus = useMemo(() => coordinatesSchema.safeParse(route.params?.focus).data, [route.params])
  return lastRegion ? <CommunityMap initialRegion={lastRegion} focus={focus} /> : <LoadingState />
}
