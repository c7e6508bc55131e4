import type { BowlStatus, BowlType, HazardType, SharedPoint } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import type { LucideIcon } from 'lucide-react-native'
import BottleWine from 'lucide-react-native/icons/bottle-wine'
import DropletOff from 'lucide-react-native/icons/droplet-off'
import Droplets from 'lucide-react-native/icons/droplets'
import Fish from 'lucide-react-native/icons/fish'
import FishOff from 'lucide-react-native/icons/fish-off'
import House from 'lucide-react-native/icons/house'
import Skull from 'lucide-react-native/icons/skull'
import SprayCan from 'lucide-react-native/icons/spray-can'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { Tone } from '../../theme/colors'

export const HAZARD_ICONS: Record<HazardType, LucideIcon> = {
  glass: BottleWine,
  poison: Skull,
  pesticide: SprayCan,
  other: TriangleAlert,
}
export const BOWL_ICONS: Record<BowlType, Record<BowlStatus, LucideIcon>> = {
  food: { fresh: Fish, empty: FishOff },
  water: { fresh: Droplets, empty: DropletOff },
}
export const AID_POINT_APPEARANCES = {
  bowl: { icon: Fish, tone: 'info' },
  shelter: { icon: House, tone: 'success' },
} as const

export function getPointAppearance(point: SharedPoint): { icon: LucideIcon; tone: Tone } {
  if (point.kind === 'hazard') return { icon: HAZARD_ICONS[point.hazardType], tone: 'error' }
  if (point.kind === 'shelter') return AID_POINT_APPEARANCES.shelter
  return {
    icon: BOWL_ICONS[point.bowlType][point.bowlStatus],
    tone: point.bowlStatus === 'fresh' ? 'info' : 'warning',
  }
}

export function getPointTypeName(t: TFunction, point: SharedPoint): string {
  if (point.kind === 'hazard') return t(`hazards.titles.${point.hazardType}`)
  return t(point.kind === 'bowl' ? `map.bowl.titles.${point.bowlType}` : 'map.shelter.title')
}
