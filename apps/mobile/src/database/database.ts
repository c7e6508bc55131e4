import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type { SqliteConnection, SqliteValue } from '../platform/sqlite'
import type { Unsubscribe } from '../platform/system'
import { applyMigrations } from './migrate'
import migrations from './migrations.json'
import { createSerialQueue } from './serial-queue'
import { runTransaction } from './transaction'

export type DatabaseExecutor = SqliteRemoteDatabase
type Operation<Result> = (db: DatabaseExecutor) => PromiseLike<Result>

/**
 * Operations run one at a time, so that no query joins an unrelated transaction. Awaiting `read` or
 * `write` inside an operation therefore deadlocks: pass `db` on instead.
 */
export interface AppDatabase {
  read<Result>(operation: Operation<Result>): Promise<Result>
  /** Runs in a transaction. `isSilent` skips the commit listeners, for high-frequency writes. */
  write<Result>(operation: Operation<Result>, options?: { isSilent?: boolean }): Promise<Result>
  /** Query invalidation and notification sync are commit listeners. */
  subscribe(listener: () => void): Unsubscribe
}

export async function openDatabase(connection: SqliteConnection): Promise<AppDatabase> {
  await connection.executeScript(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON'
  )
  await applyMigrations(connection, migrations)

  const db = drizzle(async (sql, parameters: SqliteValue[], method) => {
    const rows = await connection.executeQuery(sql, parameters)
    return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows }
  })
  const enqueueTask = createSerialQueue()
  const listeners = new Set<() => void>()

  return {
    read: operation => enqueueTask(() => operation(db)),
    async write(operation, options) {
      const result = await enqueueTask(() => runTransaction(connection, () => operation(db)))
      if (!options?.isSilent) listeners.forEach(listener => listener())
      return result
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
