import type { SqliteConnection, SqliteValue } from '@patiyol/mobile/src/platform/sqlite'
import Database from 'libsql'

export function openNodeSqlite(filePath: string): SqliteConnection & { close(): void } {
  const database = new Database(filePath)
  // Durability against power loss has no value in a temporary directory, and fsync is slow.
  database.exec('PRAGMA synchronous = OFF')

  function assertOpen(): void {
    // libsql aborts the process on a closed connection.
    if (!database.open) throw new Error(`SQLite connection to ${filePath} is closed`)
  }

  return {
    async executeScript(sql) {
      assertOpen()
      database.exec(sql)
    },
    async executeQuery(sql, parameters) {
      assertOpen()
      const statement = database.prepare(sql)
      const values = parameters.map(value => (isBlob(value) ? Buffer.from(value) : value))
      if (!statement.reader) {
        statement.run(values)
        return []
      }
      const rows = statement.raw().all(values) as SqliteValue[][]
      return rows.map(row =>
        Array.from(row, value => (isBlob(value) ? new Uint8Array(value) : value))
      )
    },
    close() {
      if (database.open) database.close()
    },
  }
}

function isBlob(value: SqliteValue): value is Uint8Array {
  return typeof value === 'object' && value !== null
}
