import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import type { SqliteConnection, SqliteValue } from '../sqlite'

let databasePromise: Promise<SQLiteDatabase> | undefined

/** The UI and the background tasks share one handle: on Android a second one can close the first. */
export function openAppDatabase(): Promise<SQLiteDatabase> {
  databasePromise ??= openDatabaseAsync('patiyol.db').catch((error: unknown) => {
    databasePromise = undefined
    throw error
  })
  return databasePromise
}

const connection: SqliteConnection = {
  async executeScript(sql) {
    await (await openAppDatabase()).execAsync(sql)
  },
  async executeQuery(sql, parameters) {
    const statement = await (await openAppDatabase()).prepareAsync(sql)
    try {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters)
      return await result.getAllAsync()
    } finally {
      // Finalizing a failed statement rejects too, which would replace the SQL error.
      await statement.finalizeAsync().catch(() => undefined)
    }
  },
}

export async function openSqlite(): Promise<SqliteConnection> {
  await openAppDatabase()
  return connection
}
