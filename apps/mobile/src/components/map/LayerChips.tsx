import type { LucideIcon } from 'lucide-react-native'
import Cat from 'lucide-react-native/icons/cat'
import Droplets from 'lucide-react-native/icons/droplets'
import House from 'lucide-react-native/icons/house'
import Lock from 'lucide-react-native/icons/lock'
import Siren from 'lucide-react-native/icons/siren'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { MapLayersState } from '../../hooks/map/use-map-layers'
import { MAP_LAYERS, type MapLayer } from '../../services/map/map-pin'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'

const LAYER_ICONS: Record<MapLayer, LucideIcon> = {
  hazard: TriangleAlert,
  bowl: Droplets,
  stray: Cat,
  vet: Stethoscope,
  lost: Siren,
  shelter: House,
}

export function LayerChips({
  visibleLayers,
  lockedLayers,
  toggleLayer,
}: MapLayersState): ReactElement {
  const { t } = useTranslation()
  return (
    <ChipRow>
      {MAP_LAYERS.map(layer => {
        const label = t(`map.layers.${layer}`)
        const isLocked = lockedLayers.includes(layer)
        return (
          <Chip
            key={layer}
            role="checkbox"
            label={label}
            accessibilityLabel={isLocked ? t('map.lockedLayer', { label }) : label}
            icon={isLocked ? Lock : LAYER_ICONS[layer]}
            isSelected={visibleLayers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        )
      })}
    </ChipRow>
  )
}
