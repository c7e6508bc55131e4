import type { SqliteConnection } from '../platform/sqlite'

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => PromiseLike<Result>
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE')
  try {
    const result = await operation()
    await connection.executeScript('COMMIT')
    return result
  } catch (error) {
    // SQLITE_FULL and SQLITE_IOERR can end the transaction themselves, which makes ROLLBACK fail.
    await connection.executeScript('ROLLBACK').catch(() => undefined)
    throw error
  }
}
