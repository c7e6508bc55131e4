import { isDatabaseUnavailable } from '@patiyol/backend/src/database/connection'
import { getErrorCode, getRootCause } from '@patiyol/backend/src/errors'
import { startDevBackend } from './backend/start-dev-backend'
import { createDatabaseIfMissing, getDevDatabaseUrl } from './backend/temporary-database'

const databaseUrl = getDevDatabaseUrl()
const port = Number(process.env.PORT || 4000)

function describeStartupError(error: unknown): string {
  if (getErrorCode(error) === 'EADDRINUSE') return `Port ${port} is in use. Set PORT to another.`
  const advice = 'set DATABASE_URL, as in postgres://user:password@127.0.0.1:5432/patiyol_dev.'
  if (isDatabaseUnavailable(error)) {
    return [
      `PostgreSQL does not answer at ${new URL(databaseUrl).host}.`,
      'Start it (Debian: sudo service postgresql start; macOS: brew services start postgresql),',
      `or ${advice}`,
    ].join('\n')
  }
  return `${String(getRootCause(error))}\nFor a PostgreSQL role that may create databases, ${advice}`
}

try {
  await createDatabaseIfMissing(databaseUrl)
  const backend = await startDevBackend({
    databaseUrl,
    port,
    host: process.env.HOST || undefined,
    publicUrl: process.env.PUBLIC_URL || undefined,
    shouldSeed: true,
  })
  console.log(`Backend: ${backend.url} (sign-in codes: ${backend.url}/dev/mail)`)
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  await backend.stop()
  process.exit(0)
} catch (error) {
  console.error(`The backend could not start. ${describeStartupError(error)}`)
  process.exit(1)
}
