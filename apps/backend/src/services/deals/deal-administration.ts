import { foldText, getDealDate, getDealValidity, type DealValidity } from '@patiyol/shared'
import { stringify } from 'csv-stringify/sync'
import { inArray } from 'drizzle-orm'
import { deals } from '../../database/schema'
import { InputError } from '../../errors'
import type { DatabaseContext } from '../context'
import { escapeFormulas } from './csv-cells'
import { DEAL_FIELDS, EXPORT_ONLY_COLUMN_NAMES, getColumnName } from './deal-columns'
import { selectDeals, type DealWithCounts } from './deals'

interface DealReport extends DealWithCounts {
  status: DealValidity | 'paused'
}

export async function listDealReports({ database, clock }: DatabaseContext): Promise<DealReport[]> {
  const dealDate = getDealDate(clock.getTimestampMs())
  return (await selectDeals(database)).map(deal => ({
    ...deal,
    status: deal.isPaused ? 'paused' : getDealValidity(deal, dealDate),
  }))
}

/** The result imports back unchanged. Semicolons come with decimal commas, as Turkish Excel reads. */
export async function exportDeals(context: DatabaseContext, delimiter: string): Promise<string> {
  const rows = (await listDealReports(context)).map(deal => [
    ...DEAL_FIELDS.map(field => (field === 'species' ? deal.species.join(' ') : deal[field])),
    deal.status,
    deal.copyCount,
    deal.answerCount,
    deal.workedCount,
  ])
  return stringify([[...DEAL_FIELDS.map(getColumnName), ...EXPORT_ONLY_COLUMN_NAMES], ...rows], {
    bom: true,
    delimiter,
    cast: {
      string: escapeFormulas,
      number: value => String(value).replace('.', delimiter === ';' ? ',' : '.'),
    },
  })
}

/** Without `code`, applies to every deal of the partner. Returns the number of matching deals. */
export async function setDealsPaused(
  { database }: DatabaseContext,
  { partner, code }: { partner: string; code?: string },
  isPaused: boolean
): Promise<number> {
  const ids = (await database.select().from(deals))
    .filter(deal => foldText(deal.partner) === foldText(partner))
    .filter(deal => code === undefined || foldText(deal.code) === foldText(code))
    .map(deal => deal.id)
  if (ids.length === 0) {
    throw new InputError(`no deal has partner "${partner}"${code ? ` and code "${code}"` : ''}`)
  }
  await database.update(deals).set({ isPaused }).where(inArray(deals.id, ids))
  return ids.length
}
