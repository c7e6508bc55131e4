import type { SqliteConnection } from '@patiyol/mobile/src/platform/sqlite'

export const SIMULATED_WRITE_ERROR = 'database or disk is full (simulated)'

export interface SqliteFaultControls {
  /** Rejects the next INSERT, UPDATE or DELETE, or the next one whose SQL names `tableName`. */
  failNextSqliteWrite(tableName?: string): void
}

export function createSqliteFaults(): {
  controls: SqliteFaultControls
  wrapConnection(connection: SqliteConnection): SqliteConnection
} {
  let failingTableName: string | null = null
  return {
    controls: {
      failNextSqliteWrite(tableName = '') {
        failingTableName = tableName
      },
    },
    wrapConnection: connection => ({
      executeScript: sql => connection.executeScript(sql),
      executeQuery(sql, parameters) {
        const isTargeted = failingTableName !== null && sql.includes(failingTableName)
        if (isTargeted && /^\s*(insert|update|delete|replace)\b/i.test(sql)) {
          failingTableName = null
          return Promise.reject(new Error(SIMULATED_WRITE_ERROR))
        }
        return connection.executeQuery(sql, parameters)
      },
    }),
  }
}
