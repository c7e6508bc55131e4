import { foldText } from '@patiyol/shared'
import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { sql } from 'drizzle-orm'
import { insertInBatches, runInTransaction, type Database } from '../../database/connection'
import { deals } from '../../database/schema'
import { InputError } from '../../errors'
import { DEAL_FIELDS, getColumnName } from './deal-columns'
import { parseDealCsv, type DealRecord, type RowError } from './deal-csv'
import type { DealRow } from './deals'

interface ImportSummary {
  createdCount: number
  updatedCount: number
  unchangedCount: number
  ignoredColumnNames: string[]
}

const DEFAULT_VALUES = {
  title: null,
  titleEn: null,
  descriptionEn: null,
  terms: null,
  termsEn: null,
  minSpend: null,
  startsAt: null,
  url: null,
  city: null,
  species: [],
  isPaused: false,
  copyCount: 0,
}

// Each CSV column has the name of its SQL column.
const UPSERT_ASSIGNMENTS = Object.fromEntries(
  DEAL_FIELDS.map(field => [field, sql`excluded.${sql.identifier(getColumnName(field))}`])
)

function getDealKey({ partner, code }: Pick<DealRow, 'partner' | 'code'>): string {
  return foldText(`${partner}\n${code}`)
}

/** A column that the file lacks keeps its stored value; an empty cell clears it. */
function mergeDeal(storedRow: DealRow | undefined, { values }: DealRecord): DealRow {
  const row = { id: randomUUID(), ...DEFAULT_VALUES, ...storedRow, ...values }
  return { ...row, channel: row.channel ?? (row.url ? 'online' : 'inStore') }
}

function toInputError(errors: RowError[]): InputError {
  const lines = errors
    .toSorted((first, second) => first.lineNumber - second.lineNumber)
    .map(
      ({ lineNumber, columnName, cause }) => `line ${lineNumber}, column ${columnName}: ${cause}`
    )
  return new InputError([...lines, 'Nothing was imported.'])
}

export function importDeals(
  database: Database,
  bytes: Uint8Array,
  { isDryRun = false } = {}
): Promise<ImportSummary> {
  const { records, errors, ignoredColumnNames } = parseDealCsv(bytes)
  return runInTransaction(database, async transaction => {
    // This mode excludes another import, but not reads or the copy counter.
    await transaction.execute(sql`lock table ${deals} in share update exclusive mode`)
    const storedRows = new Map(
      (await transaction.select().from(deals)).map(row => [getDealKey(row), row])
    )
    const lineNumbersByKey = new Map<string, number>()
    const changedRows: DealRow[] = []
    let createdCount = 0

    for (const record of records) {
      const { lineNumber } = record
      const key = getDealKey(record.values)
      const storedRow = storedRows.get(key)
      const row = mergeDeal(storedRow, record)
      if (lineNumbersByKey.has(key)) {
        const cause = `duplicate of the partner and code on line ${lineNumbersByKey.get(key)}`
        errors.push({ lineNumber, columnName: getColumnName('code'), cause })
      }
      if (row.startsAt && row.startsAt > row.expiresAt) {
        const cause = `${row.expiresAt} is before the start date ${row.startsAt}`
        errors.push({ lineNumber, columnName: getColumnName('expiresAt'), cause })
      }
      lineNumbersByKey.set(key, lineNumber)
      if (!storedRow) createdCount++
      if (!isDeepStrictEqual(row, storedRow)) changedRows.push(row)
    }
    if (errors.length > 0) throw toInputError(errors)

    if (!isDryRun) {
      await insertInBatches(changedRows, batch =>
        transaction
          .insert(deals)
          .values(batch)
          .onConflictDoUpdate({ target: deals.id, set: UPSERT_ASSIGNMENTS })
      )
    }
    return {
      createdCount,
      updatedCount: changedRows.length - createdCount,
      unchangedCount: records.length - changedRows.length,
      ignoredColumnNames,
    }
  })
}
