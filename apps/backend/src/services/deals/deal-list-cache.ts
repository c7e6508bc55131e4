import { getDealDate } from '@patiyol/shared'
import { sql } from 'drizzle-orm'
import { dealAnswers, deals } from '../../database/schema'
import type { DatabaseContext } from '../context'
import { hashText } from '../hashing'
import { listDeals } from './deals'

interface SerializedDealList {
  body: Buffer
  bodyHash: string
}

/**
 * `xmin` is the transaction that last wrote a row, so this reflects writes by any process. It is
 * hashed because transactions commit out of order, and two changes could cancel in a plain sum.
 */
async function getDealListVersion({ database, clock }: DatabaseContext): Promise<string> {
  const { rows } = await database.execute(sql`
    select count(*), sum(hashtextextended(xmin::text, 0)) from ${deals}
    union all
    select count(*), sum(hashtextextended(xmin::text, 0)) from ${dealAnswers}`)
  return JSON.stringify([getDealDate(clock.getTimestampMs()), rows])
}

/** Returns a function that builds the `GET /deals` body again only after a write or at midnight. */
export function createDealListLoader(context: DatabaseContext): () => Promise<SerializedDealList> {
  let cachedList: (SerializedDealList & { version: string }) | undefined
  return async () => {
    // Read before the list, so that a write between the two queries invalidates the entry.
    const version = await getDealListVersion(context)
    if (cachedList?.version !== version) {
      const json = JSON.stringify({ items: await listDeals(context) })
      cachedList = { version, body: Buffer.from(json), bodyHash: hashText(json) }
    }
    return cachedList
  }
}
