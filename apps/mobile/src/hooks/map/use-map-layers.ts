import { isVisibleToGuests } from '@patiyol/shared'
import { useMemo, useState } from 'react'
import { MAP_LAYERS, type MapLayer } from '../../services/map/map-pin'
import { useIsSignedIn, useRequireSignIn } from '../account/use-session'

const ACCOUNT_LAYERS = MAP_LAYERS.filter(layer => layer !== 'vet' && !isVisibleToGuests(layer))
const NO_LAYERS: MapLayer[] = []

export interface MapLayersState {
  visibleLayers: MapLayer[]
  /** Layers that a guest must sign in to see. */
  lockedLayers: MapLayer[]
  toggleLayer: (layer: MapLayer) => void
}

export function useMapLayers(): MapLayersState {
  const requireSignIn = useRequireSignIn()
  const lockedLayers = useIsSignedIn() ? NO_LAYERS : ACCOUNT_LAYERS
  const [hiddenLayers, setHiddenLayers] = useState(NO_LAYERS)
  return {
    lockedLayers,
    visibleLayers: useMemo(
      () =>
        MAP_LAYERS.filter(layer => !hiddenLayers.includes(layer) && !lockedLayers.includes(layer)),
      [hiddenLayers, lockedLayers]
    ),
    toggleLayer(layer) {
      if (lockedLayers.includes(layer)) void requireSignIn()
      else
        setHiddenLayers(layers =>
          layers.includes(layer) ? layers.filter(other => other !== layer) : [...layers, layer]
        )
    },
  }
}
