import type { Coordinates } from '@patiyol/shared'
import { useEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { createPinCircles, createPinMarker } from '../../hooks/map/map-markers'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette, useThemeName } from '../../hooks/use-theme'
import type { MapViewHandle } from '../../platform/map-view'
import type { MapPin } from '../../services/map/map-pin'
import { getRegionAround } from '../../services/map/map-region'

interface PinMapProps {
  label: string
  pins: readonly Omit<MapPin, 'layer'>[]
  /** The camera follows `center` and `viewRadiusM`. */
  center: Coordinates
  viewRadiusM: number
  selectedPinId?: string
  /** Leave it off inside a scroll view, whose drags the map would take. */
  isInteractive?: boolean
}

export function PinMap({
  label,
  pins,
  center: { lat, lng },
  viewRadiusM,
  selectedPinId,
  isInteractive = false,
}: PinMapProps): ReactElement {
  const { MapView } = usePlatform().views
  const palette = usePalette()
  const mapRef = useRef<MapViewHandle>(null)
  useEffect(() => {
    mapRef.current?.showRegion(getRegionAround({ lat, lng }, viewRadiusM))
  }, [lat, lng, viewRadiusM])

  return (
    <View className="h-48 overflow-hidden rounded-card border border-divider">
      <MapView
        ref={mapRef}
        themeName={useThemeName()}
        accessibilityLabel={label}
        initialRegion={getRegionAround({ lat, lng }, viewRadiusM)}
        markers={pins.map(pin => createPinMarker(pin, palette, pin.id === selectedPinId))}
        circles={createPinCircles(pins, palette)}
        isInteractive={isInteractive}
      />
    </View>
  )
}
