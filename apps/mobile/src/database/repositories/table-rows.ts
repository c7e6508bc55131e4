import { getTableColumns, gt, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { DatabaseExecutor } from '../database'

export type TableRow = Record<string, unknown>

/** Visits every row in insertion order, holding at most `batchSize` rows in memory. */
export async function scanTable(
  db: DatabaseExecutor,
  table: SQLiteTable,
  batchSize: number,
  handleBatch: (rows: TableRow[]) => Promise<void>
): Promise<void> {
  const rowId = sql<number>`rowid`
  let lastRowId: number | undefined = 0
  while (lastRowId !== undefined) {
    const batch: { rowId: number; row: TableRow }[] = await db
      .select({ rowId, row: getTableColumns(table) })
      .from(table)
      .where(gt(rowId, lastRowId))
      .orderBy(rowId)
      .limit(batchSize)
    if (batch.length > 0) await handleBatch(batch.map(({ row }) => row))
    lastRowId = batch.at(-1)?.rowId
  }
}

export async function countTableRows(db: DatabaseExecutor, table: SQLiteTable): Promise<number> {
  return db.$count(table)
}

export async function insertTableRows(
  db: DatabaseExecutor,
  table: SQLiteTable,
  rows: TableRow[]
): Promise<void> {
  await db.insert(table).values(rows)
}

export async function clearTable(db: DatabaseExecutor, table: SQLiteTable): Promise<void> {
  await db.delete(table)
}
