import { HazardFormScreen } from '../../screens/hazards/HazardFormScreen'
import { NearbyHazardsScreen } from '../../screens/hazards/NearbyHazardsScreen'
import { AidPointFormScreen } from '../../screens/map/AidPointFormScreen'
import { PointDetailScreen } from '../../screens/map/PointDetailScreen'
import type { MapParams } from '../params/map'
import type { RouteTable } from './route-table'

export const MAP_ROUTES: RouteTable<MapParams> = {
  HazardForm: { component: HazardFormScreen, isModal: true },
  AidPointForm: { component: AidPointFormScreen, isModal: true },
  NearbyHazards: { component: NearbyHazardsScreen },
  PointDetail: { component: PointDetailScreen, path: 'points/:pointId' },
}
