import { DealCodeScreen } from '../../screens/deals/DealCodeScreen'
import { DealDetailScreen } from '../../screens/deals/DealDetailScreen'
import { SavedDealsScreen } from '../../screens/deals/SavedDealsScreen'
import type { DealsParams } from '../params/deals'
import type { RouteTable } from './route-table'

export const DEALS_ROUTES: RouteTable<DealsParams> = {
  SavedDeals: { component: SavedDealsScreen, path: 'saved-deals' },
  DealDetail: { component: DealDetailScreen, path: 'deals/:dealId' },
  DealCode: { component: DealCodeScreen, isModal: true },
}
