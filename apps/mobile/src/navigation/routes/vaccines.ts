import type { VaccinesParams } from '../params/vaccines'
import type { RouteTable } from './route-table'

export const VACCINES_ROUTES: RouteTable<VaccinesParams> = {}
