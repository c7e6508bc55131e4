export interface DealsParams {
  SavedDeals: undefined
  DealDetail: { dealId: string }
  DealCode: { dealId: string }
}
