import type { FeatureParams } from '../params'
import { ACCOUNT_ROUTES } from './account'
import { COMMUNITY_ROUTES } from './community'
import { DEALS_ROUTES } from './deals'
import { MAP_ROUTES } from './map'
import { PETS_ROUTES } from './pets'
import { REMINDERS_ROUTES } from './reminders'
import { SETTINGS_ROUTES } from './settings'
import { VACCINES_ROUTES } from './vaccines'
import { WALKS_ROUTES } from './walks'
import type { RouteTable } from './route-table'

export const STACK_ROUTES: RouteTable<FeatureParams> = {
  ...ACCOUNT_ROUTES,
  ...COMMUNITY_ROUTES,
  ...DEALS_ROUTES,
  ...MAP_ROUTES,
  ...PETS_ROUTES,
  ...REMINDERS_ROUTES,
  ...SETTINGS_ROUTES,
  ...VACCINES_ROUTES,
  ...WALKS_ROUTES,
}
