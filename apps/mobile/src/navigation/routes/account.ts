import type { AccountParams } from '../params/account'
import type { RouteTable } from './route-table'

export const ACCOUNT_ROUTES: RouteTable<AccountParams> = {}
