import type { Deal } from '@patiyol/shared'
import {
  deleteSavedDeal,
  selectSavedDeals,
  updateSavedDeal,
  upsertSavedDeal,
} from '../../database/repositories/deals'
import type { SavedDeal } from '../../database/schema/deals'
import type { ServiceContext } from '../context'

/** Saves the deal or updates the given fields. A whole SavedDeal restores a removed one. */
export function saveDeal(
  { database, platform }: ServiceContext,
  input: Pick<SavedDeal, 'deal'> & Partial<SavedDeal>
): Promise<void> {
  const row = { id: input.deal.id, savedAt: platform.clock.getTimestampMs(), ...input }
  return database.write(db => upsertSavedDeal(db, row))
}

export function removeSavedDeal({ database }: ServiceContext, dealId: string): Promise<void> {
  return database.write(db => deleteSavedDeal(db, dealId))
}

/** Copies changed terms and dates into the saved deals, and flags those that are no longer published. */
export async function reconcileSavedDeals(
  { database }: ServiceContext,
  publishedDeals: readonly Deal[]
): Promise<void> {
  const updates = (await database.read(selectSavedDeals)).flatMap(saved => {
    const publishedDeal = publishedDeals.find(({ id }) => id === saved.id)
    const update = { id: saved.id, deal: publishedDeal ?? saved.deal, isWithdrawn: !publishedDeal }
    const isUnchanged =
      update.isWithdrawn === saved.isWithdrawn &&
      JSON.stringify(update.deal) === JSON.stringify(saved.deal)
    return isUnchanged ? [] : [update]
  })
  if (updates.length === 0) return
  await database.write(async db => {
    for (const update of updates) await updateSavedDeal(db, update)
  })
}
