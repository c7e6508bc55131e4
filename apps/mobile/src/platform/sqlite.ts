export type SqliteValue = string | number | Uint8Array | null

/** A raw connection. The database layer sets the pragmas and serializes access. */
export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>
  /** Runs one statement. Each row is an array in column order; a statement without rows gives []. */
  executeQuery(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>
}
