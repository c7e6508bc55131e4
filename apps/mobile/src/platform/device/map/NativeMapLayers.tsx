import type { Coordinates } from '@patiyol/shared'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Circle, Marker, Polyline, type LatLng } from 'react-native-maps'
import type { MapCircle, MapMarker, MapPolyline } from '../../map-view'
import { MARKER_STYLE, POLYLINE_WIDTH, useCircleStyle } from './map-style'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }
/** Long enough for the marker's icon to be drawn into its bitmap. */
const MARKER_PAINT_DURATION_MS = 600

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng }
}

/** Key it by `contentKey` too: Android does not redraw a marker whose content only changes colour. */
export function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { onPress } = marker
  const [isPainted, setIsPainted] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsPainted(true), MARKER_PAINT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={!isPainted}
      stopPropagation
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={MARKER_STYLE}>
        {marker.content}
      </View>
    </Marker>
  )
}

export function NativePolyline({
  polyline: { points, color },
}: {
  polyline: MapPolyline
}): ReactElement {
  const coordinates = useMemo(() => points.map(toLatLng), [points])
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={POLYLINE_WIDTH}
      lineCap="round"
      lineJoin="round"
    />
  )
}

export function NativeCircle({ circle }: { circle: MapCircle }): ReactElement {
  const { radiusM, fillColor } = useCircleStyle(circle)
  return (
    <Circle
      center={toLatLng(circle)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={fillColor}
      strokeWidth={0}
    />
  )
}
