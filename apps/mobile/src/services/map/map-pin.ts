import type { Coordinates } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import type { Tone } from '../../theme/colors'

export const MAP_LAYERS = ['hazard', 'bowl', 'stray', 'vet', 'lost', 'shelter'] as const
export type MapLayer = (typeof MAP_LAYERS)[number]

/** Pins of the `lost` layer are never clustered. */
export interface MapPin extends Coordinates {
  id: string
  layer: MapLayer
  icon: LucideIcon
  tone: Tone
  /** The accessible name of the marker, and its title in a list. */
  label: string
  circle?: { radiusM: number; isPulsing?: boolean }
  onPress?: () => void
}
