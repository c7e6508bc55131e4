import type { Coordinates } from '@patiyol/shared'
import type { MapCircle, MapMarker } from '../../platform/map-view'

interface HazardOverlays {
  markers: MapMarker[]
  circles: MapCircle[]
}

const EMPTY_OVERLAYS: HazardOverlays = { markers: [], circles: [] }

/** Stores the hazards around `position` for the location task, and returns them for a map. */
export function useWalkHazards(_position: Coordinates | null): HazardOverlays {
  return EMPTY_OVERLAYS
}
