import type { SqliteConnection } from '../platform/sqlite'
import { runTransaction } from './transaction'

/** Applies all pending `migrations` in one transaction. `PRAGMA user_version` counts them. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[]
): Promise<void> {
  const version = Number((await connection.executeQuery('PRAGMA user_version', []))[0]?.[0])
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${version}`)
  }
  if (version === migrations.length) return

  // A table rebuild drops the old table, which would cascade. The pragma is a no-op in a transaction.
  await connection.executeScript('PRAGMA foreign_keys = OFF')
  try {
    await runTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) await connection.executeScript(migration)
      const violations = await connection.executeQuery('PRAGMA foreign_key_check', [])
      if (violations.length > 0) {
        throw new Error(`migration left ${violations.length} foreign key violations`)
      }
      await connection.executeScript(`PRAGMA user_version = ${migrations.length}`)
    })
  } finally {
    await connection.executeScript('PRAGMA foreign_keys = ON')
  }
}
