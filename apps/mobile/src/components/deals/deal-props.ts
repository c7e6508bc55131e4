import type { Deal } from '@patiyol/shared'
import type { SavedDeal } from '../../database/schema/deals'
import type { DealStatus } from '../../services/deals/deal-status'

export interface DealProps {
  deal: Deal
  saved: SavedDeal | undefined
  status: DealStatus
}
