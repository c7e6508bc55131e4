import type { DealsParams } from '../params/deals'
import type { RouteTable } from './route-table'

export const DEALS_ROUTES: RouteTable<DealsParams> = {}
