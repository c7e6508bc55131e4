import type { Coordinates } from '@patiyol/shared'
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import MapView, { type LatLng, type Region } from 'react-native-maps'
import { useReducedMotion } from 'react-native-reanimated'
import type { MapRegion, MapViewProps } from '../../map-view'
import { NativeCircle, NativeMarker, NativePolyline, toLatLng } from './NativeMapLayers'

const CAMERA_DURATION_MS = 280

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude }
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta }
}

function ThemedMap({
  ref,
  themeName,
  accessibilityLabel,
  initialRegion,
  markers,
  polylines,
  circles,
  isInteractive = true,
  onRegionChange,
  onPan,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null)
  const [mountRegion] = useState(initialRegion)
  /** The native view ignores camera commands until it is ready; afterwards this is null. */
  const pendingRegionRef = useRef<MapRegion | null>(mountRegion)
  // Google Maps rejects a duration of 0.
  const durationMs = useReducedMotion() ? 1 : CAMERA_DURATION_MS

  useImperativeHandle(
    ref,
    () => ({
      showRegion(region) {
        if (pendingRegionRef.current) pendingRegionRef.current = region
        else mapRef.current?.animateToRegion(toNativeRegion(region), durationMs)
      },
      setCenter(center) {
        if (pendingRegionRef.current)
          pendingRegionRef.current = { ...pendingRegionRef.current, ...center }
        else mapRef.current?.animateCamera({ center: toLatLng(center) }, { duration: durationMs })
      },
    }),
    [durationMs]
  )

  function handleReady(): void {
    const region = pendingRegionRef.current
    if (!region) return
    pendingRegionRef.current = null
    if (region !== mountRegion) mapRef.current?.animateToRegion(toNativeRegion(region), 1)
    onRegionChange?.(region)
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={toNativeRegion(mountRegion)}
        userInterfaceStyle={themeName === 'oled' ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={handleReady}
        onRegionChangeComplete={region =>
          onRegionChange?.({
            ...toCoordinates(region),
            latDelta: region.latitudeDelta,
            lngDelta: region.longitudeDelta,
          })
        }
        onPanDrag={onPan && (() => onPan())}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press')
            onPress?.(toCoordinates(nativeEvent.coordinate))
        }}
        onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinates(nativeEvent.coordinate))}
      >
        {circles?.map(circle => (
          <NativeCircle key={circle.id} circle={circle} />
        ))}
        {polylines?.map(
          line => line.points.length > 1 && <NativePolyline key={line.id} polyline={line} />
        )}
        {markers?.map(marker => (
          <NativeMarker key={`${marker.id}:${marker.contentKey}`} marker={marker} />
        ))}
      </MapView>
    </View>
  )
}

/** Android reads the theme only when a map is created, so a new theme mounts one at the same region. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const [lastRegion, setLastRegion] = useState(props.initialRegion)
  return (
    <ThemedMap
      key={props.themeName}
      {...props}
      initialRegion={lastRegion}
      onRegionChange={region => {
        setLastRegion(region)
        props.onRegionChange?.(region)
      }}
    />
  )
}
