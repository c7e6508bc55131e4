import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { MapCircle, MapMarker } from '../../platform/map-view'
import type { MapPin } from '../../services/map/map-pin'
import { TONES, type Palette } from '../../theme/colors'

type MarkerPin = Omit<MapPin, 'layer'>

export function renderMarkerDisc(
  { size, color, borderColor }: { size: number; color: string; borderColor: string },
  content?: ReactElement
): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border-2"
      style={{ width: size, height: size, backgroundColor: color, borderColor }}
    >
      {content}
    </View>
  )
}

export function createPinMarker(
  { id, lat, lng, icon: Glyph, tone, label, onPress }: MarkerPin,
  palette: Palette,
  isProminent = false
): MapMarker {
  const color = palette[TONES[tone].foreground]
  const size = isProminent ? 44 : 36
  return {
    id,
    lat,
    lng,
    onPress,
    accessibilityLabel: label,
    zIndex: (isProminent ? 10 : 1) + (tone === 'error' ? 2 : 0),
    contentKey: [Glyph.displayName, color, size].join(),
    content: renderMarkerDisc(
      { size, color, borderColor: palette.surface },
      <Glyph color={palette.surface} size={size / 2} />
    ),
  }
}

export function createPinCircles(pins: readonly MarkerPin[], palette: Palette): MapCircle[] {
  return pins.flatMap(({ id, lat, lng, tone, circle }) =>
    circle ? [{ id, lat, lng, color: palette[TONES[tone].foreground], ...circle }] : []
  )
}
