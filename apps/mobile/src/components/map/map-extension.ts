import type { Coordinates } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { MapRegion } from '../../platform/map-view'
import type { MapLayer, MapPin } from '../../services/map/map-pin'
import type { Tone } from '../../theme/colors'

export interface MapViewport {
  region: MapRegion
  /** Sorted geohash cells that cover `region`. Empty while the map is zoomed out too far. */
  cells: string[]
  /** The user's position. */
  position: Coordinates | null
  visibleLayers: readonly MapLayer[]
  /** False while another tab or screen is in front. */
  isFocused: boolean
}

export interface MapAddEntry {
  id: string
  title: string
  icon: LucideIcon
  tone: Tone
  /** `position` is the long-pressed spot or the user's own; null when neither is known. */
  onPress: (position: Coordinates | null) => unknown
}

export interface MapExtension {
  /** Must be memoized: a new array rebuilds the cluster index. */
  pins: readonly MapPin[]
  addEntries: readonly MapAddEntry[]
  /** Rendered inside the Map screen, such as a sheet that a pin opens. */
  overlay?: ReactNode
}
