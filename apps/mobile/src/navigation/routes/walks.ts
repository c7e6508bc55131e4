import type { WalksParams } from '../params/walks'
import type { RouteTable } from './route-table'

export const WALKS_ROUTES: RouteTable<WalksParams> = {}
