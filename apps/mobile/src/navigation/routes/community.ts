import type { CommunityParams } from '../params/community'
import type { RouteTable } from './route-table'

export const COMMUNITY_ROUTES: RouteTable<CommunityParams> = {}
