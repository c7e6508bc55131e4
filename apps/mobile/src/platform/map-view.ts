import type { Coordinates } from '@patiyol/shared'
import type { ReactNode, Ref } from 'react'
import type { ThemeName } from '../theme/colors'

/** A centre and the full spans around it, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number
  lngDelta: number
}

export interface MapMarker extends Coordinates {
  id: string
  accessibilityLabel: string
  /** A static, non-interactive view, centred on the position in a 44 × 44 box. */
  content: ReactNode
  /** Must change whenever `content` does: Android draws a marker once, as a bitmap. */
  contentKey: string
  zIndex?: number
  onPress?: () => void
}

export interface MapPolyline {
  id: string
  points: readonly Coordinates[]
  /** `#RRGGBB`. */
  color: string
}

export interface MapCircle extends Coordinates {
  id: string
  radiusM: number
  /** `#RRGGBB`; drawn translucent. */
  color: string
  /** Ignored under Reduce Motion. */
  isPulsing?: boolean
}

export interface MapViewHandle {
  /** Moves the camera so that all of `region` is visible. */
  showRegion(region: MapRegion): void
  /** Moves the camera and keeps the zoom. */
  setCenter(center: Coordinates): void
}

/** The view fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>
  themeName: ThemeName
  accessibilityLabel: string
  initialRegion: MapRegion
  markers?: readonly MapMarker[]
  polylines?: readonly MapPolyline[]
  circles?: readonly MapCircle[]
  /** Defaults to true. */
  isInteractive?: boolean
  /** Called after the first layout and whenever the camera comes to rest. */
  onRegionChange?: (region: MapRegion) => void
  /** Called when the user drags the map. */
  onPan?: () => void
  onPress?: (position: Coordinates) => void
  onLongPress?: (position: Coordinates) => void
}
