import type { Bowl, Coordinates, Hazard, HazardType, Shelter } from '@patiyol/shared'
import type { HazardDraft } from '../../database/schema/hazards'
import type { MapRegion } from '../../platform/map-view'

// An editor receives its record, so that it survives the cache purge of a 401.
export interface MapParams {
  HazardForm:
    | { hazardType: HazardType; position: Coordinates | null }
    | { draft: HazardDraft }
    | { hazard: Hazard }
  AidPointForm:
    { kind: 'bowl' | 'shelter'; position: Coordinates | null } | { point: Bowl | Shelter }
  NearbyHazards: { region: MapRegion }
  PointDetail: { pointId: string }
}

export type MapTabParams = { focus: Coordinates } | undefined
