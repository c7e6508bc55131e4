import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'
import pg from 'pg'
import { getErrorCode } from '@patiyol/backend/src/errors'

interface TemporaryDatabase {
  url: string
  name: string
  drop(): Promise<void>
}

const UNKNOWN_DATABASE = '3D000'

export function getDevDatabaseUrl(): string {
  // pg takes its default user from $USER, which can be unset.
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username)
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/patiyol_dev`
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href
}

export async function executeSql(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect()
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

/** Connects to the server's maintenance database. */
function executeServerSql(statement: string): Promise<void> {
  return executeSql(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'), statement)
}

/**
 * Skips autovacuum workers, which only a superuser may signal. For the same reason,
 * `DROP DATABASE ... WITH (FORCE)` fails for other roles while one is connected.
 */
export function terminateConnections(databaseName: string): Promise<void> {
  return executeServerSql(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(databaseName)} and usename = current_user`
  )
}

export function setConnectionsAllowed(databaseName: string, isAllowed: boolean): Promise<void> {
  return executeServerSql(
    `alter database ${pg.escapeIdentifier(databaseName)} allow_connections ${isAllowed}`
  )
}

function createDatabase(name: string): Promise<void> {
  return executeServerSql(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
  )
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'select 1')
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE) throw error
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `patiyol_test_${randomBytes(8).toString('hex')}`
  await createDatabase(name)
  return {
    name,
    url: replaceDatabaseName(getDevDatabaseUrl(), name),
    async drop() {
      await setConnectionsAllowed(name, false)
      await terminateConnections(name)
      await executeServerSql(`drop database ${name}`)
    },
  }
}
