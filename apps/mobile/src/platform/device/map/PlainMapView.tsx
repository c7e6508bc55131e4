import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Svg, { Circle, Polyline } from 'react-native-svg'
import { PALETTES } from '../../../theme/colors'
import type { MapCircle, MapMarker, MapRegion, MapViewProps } from '../../map-view'
import {
  createProjection,
  transformRegion,
  type MapProjection,
  type ViewSize,
} from './map-projection'
import { MARKER_SIZE, MARKER_STYLE, POLYLINE_WIDTH, useCircleStyle } from './map-style'

/** The camera is at rest once it has not moved for this long. */
const CAMERA_IDLE_DELAY_MS = 150

interface MapCanvasProps extends Omit<MapViewProps, 'ref' | 'initialRegion' | 'themeName'> {
  size: ViewSize
  region: MapRegion
  setRegion: Dispatch<SetStateAction<MapRegion>>
}

function PlainCircle({
  circle,
  projection,
}: {
  circle: MapCircle
  projection: MapProjection
}): ReactElement {
  const { radiusM, fillColor } = useCircleStyle(circle)
  const { x, y } = projection.toPoint(circle)
  return <Circle cx={x} cy={y} r={radiusM * projection.pointsPerMetre} fill={fillColor} />
}

function PlainMarker({
  marker,
  projection,
}: {
  marker: MapMarker
  projection: MapProjection
}): ReactElement {
  const { accessibilityLabel, content, zIndex, onPress } = marker
  const { x, y } = projection.toPoint(marker)
  const [left, top] = [x - MARKER_SIZE / 2, y - MARKER_SIZE / 2]
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      pointerEvents={onPress ? 'box-only' : 'none'}
      onPress={() => onPress?.()}
      style={[MARKER_STYLE, { position: 'absolute', left, top, zIndex }]}
    >
      {content}
    </Pressable>
  )
}

function MapCanvas({
  size,
  region,
  setRegion,
  accessibilityLabel,
  markers,
  polylines,
  circles,
  ...handlers
}: MapCanvasProps): ReactElement {
  const projection = useMemo(() => createProjection(region, size), [region, size])
  const reportRegion = useEffectEvent(() => handlers.onRegionChange?.(projection.visibleRegion))
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), CAMERA_IDLE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [projection])

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(() => handlers.onPan?.())
    .onChange(({ changeX, changeY }) =>
      setRegion(current => transformRegion(current, size, { x: changeX, y: changeY }, 1))
    )
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setRegion(current => transformRegion(current, size, { x: 0, y: 0 }, scaleChange))
    )
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(point => handlers.onLongPress?.(projection.toPosition(point)))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(point => handlers.onPress?.(projection.toPosition(point)))

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap)}>
        <View accessible collapsable={false} role="img" aria-label={accessibilityLabel}>
          <Svg {...size}>
            {circles?.map(circle => (
              <PlainCircle key={circle.id} circle={circle} projection={projection} />
            ))}
            {polylines?.map(
              ({ id, points, color }) =>
                points.length > 1 && (
                  <Polyline
                    key={id}
                    points={points.map(projection.toPoint).flatMap(({ x, y }) => [x, y])}
                    fill="none"
                    stroke={color}
                    strokeWidth={POLYLINE_WIDTH}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                )
            )}
          </Svg>
        </View>
      </GestureDetector>
      <View collapsable={false} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        {markers?.map(marker => (
          <PlainMarker key={marker.id} marker={marker} projection={projection} />
        ))}
      </View>
    </>
  )
}

/** Routes and pins without a base map, for an Android build that has no Google Maps key. */
export function PlainMapView({
  ref,
  initialRegion,
  themeName,
  isInteractive = true,
  ...props
}: MapViewProps): ReactElement {
  const [region, setRegion] = useState(initialRegion)
  const [size, setSize] = useState<ViewSize | null>(null)
  useImperativeHandle(
    ref,
    () => ({
      showRegion: setRegion,
      setCenter: ({ lat, lng }) => setRegion(current => ({ ...current, lat, lng })),
    }),
    []
  )
  const backgroundColor =
    PALETTES[themeName][themeName === 'oled' ? 'background' : 'surface-variant']
  return (
    <View
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', backgroundColor }]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout
        if (width > 0 && height > 0) setSize({ width, height })
      }}
    >
      {size && <MapCanvas {...props} size={size} region={region} setRegion={setRegion} />}
    </View>
  )
}
