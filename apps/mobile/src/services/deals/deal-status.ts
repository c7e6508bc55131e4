import { getDealValidity, type CalendarDate, type Deal, type DealValidity } from '@patiyol/shared'
import type { SavedDeal } from '../../database/schema/deals'

export type DealStatus = DealValidity | 'withdrawn'

/** The server omits ended deals too, so a missing deal counts as withdrawn only until its last day. */
export function getDealStatus(
  { deal, isWithdrawn }: { deal: Deal; isWithdrawn?: boolean },
  dealDate: CalendarDate
): DealStatus {
  const validity = getDealValidity(deal, dealDate)
  return isWithdrawn && validity !== 'ended' ? 'withdrawn' : validity
}

export const SAVED_DEAL_GROUPS = ['available', 'used', 'unavailable'] as const
type SavedDealGroups = Record<(typeof SAVED_DEAL_GROUPS)[number], SavedDeal[]>

/** The available deals that end soonest come first; the other groups keep their order. */
export function groupSavedDeals(
  savedDeals: Iterable<SavedDeal>,
  dealDate: CalendarDate
): SavedDealGroups {
  const groups: SavedDealGroups = { available: [], used: [], unavailable: [] }
  for (const saved of savedDeals) {
    if (getDealStatus(saved, dealDate) !== 'active') groups.unavailable.push(saved)
    else groups[saved.usedAt === null ? 'available' : 'used'].push(saved)
  }
  groups.available.sort((first, second) =>
    first.deal.expiresAt.localeCompare(second.deal.expiresAt)
  )
  return groups
}
