import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { Pressable, TextInput, View } from 'react-native'
import type { MapViewProps } from '../src/platform/map-view'
import type { PlatformViews } from '../src/platform/views'

function FakeMapView({ ref, markers, ...props }: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion)
  const reportRegion = useEffectEvent(() => props.onRegionChange?.(region))
  useEffect(() => {
    reportRegion()
  }, [region.lat, region.lng, region.latDelta, region.lngDelta])
  useImperativeHandle(
    ref,
    () => ({
      showRegion: setRegion,
      setCenter: ({ lat, lng }) => setRegion(current => ({ ...current, lat, lng })),
    }),
    []
  )
  return (
    <View testID="map-view" {...props}>
      {markers?.map(marker => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  )
}

/** Each view exposes its props, as in `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`. */
export const FAKE_VIEWS: PlatformViews = {
  MapView: FakeMapView,
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  QrScanner: props => <View testID="qr-scanner" {...props} />,
  SheetTextInput: props => <TextInput {...props} />,
}
