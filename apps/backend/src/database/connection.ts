import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import { getErrorCode, getRootCause } from '../errors'
import { MIGRATIONS_DIRECTORY } from '../paths'

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = NodePgDatabase & { $client: pg.PoolClient }
export type QueryExecutor = Database | Transaction

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const
const CONNECTION_TIMEOUT_MS = 5000
const QUERY_TIMEOUT_MS = 30_000
const SCHEMA_LOCK_ID = 7_284_965
const INSERT_BATCH_SIZE = 500

// Network errors, and the SQLSTATEs for lost connections, exhausted resources, shutdown, deadlock
// and a database that does not accept connections.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57|40P01|55000)/
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* not queryable)/

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error)
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause)) ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  )
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks, and so the jobs, of a host that vanished without closing its sockets.
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
  })
  // An `error` event without a listener ends the process, and the pool covers idle clients only.
  pool.on('connect', client =>
    client.on('error', error => logger.warn({ error }, 'database connection lost'))
  )
  return pool.on('error', () => undefined)
}

/** Serializes the DDL of instances that start together. The lock ends with its connection. */
export async function runWithSchemaLock(
  { $client: pool }: Database,
  operation: (client: pg.Client) => Promise<void>
): Promise<void> {
  const { connectionString, connectionTimeoutMillis } = pool.options
  const client = new pg.Client({ connectionString, connectionTimeoutMillis })
  await client.connect()
  try {
    await client.query('select pg_advisory_lock($1)', [SCHEMA_LOCK_ID])
    await operation(client)
  } finally {
    await client.end()
  }
}

/** Applies pending migrations first. */
export async function openDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger
): Promise<Database> {
  const database = drizzle(createPool(databaseUrl, poolSize, logger), DRIZZLE_OPTIONS)
  await runWithSchemaLock(database, client =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
  )
  return database
}

/** Unlike Drizzle's own, this transaction exposes its client to the job queue and rate limiter. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect()
  let isBroken = false
  try {
    await client.query('begin')
    const result = await operation(drizzle(client, DRIZZLE_OPTIONS))
    await client.query('commit')
    return result
  } catch (error) {
    await client.query('rollback').catch(() => (isBroken = true))
    throw error
  } finally {
    client.release(isBroken)
  }
}

/** Keeps each statement under PostgreSQL's limit of 65,535 parameters. */
export async function insertInBatches<Row>(
  rows: Row[],
  insertBatch: (batch: Row[]) => Promise<unknown>
): Promise<void> {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await insertBatch(rows.slice(index, index + INSERT_BATCH_SIZE))
  }
}
