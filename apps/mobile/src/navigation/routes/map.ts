import type { MapParams } from '../params/map'
import type { RouteTable } from './route-table'

export const MAP_ROUTES: RouteTable<MapParams> = {}
