import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { authSessionSchema } from '@patiyol/shared'
import { seedDatabase } from './seed'
import { sendRequest, type ApiResponse, type RequestOptions } from './send-request'
import { startDevBackend, type DevBackend, type DevBackendOptions } from './start-dev-backend'
import { createTemporaryDatabase } from './temporary-database'

interface CommandResult {
  exitCode: number
  stdout: string
  stderr: string
}

export interface TestBackend extends DevBackend {
  databaseUrl: string
  databaseName: string
  mediaDirectory: string
  /** `route` is a method and a path, as in `POST /points`. */
  sendRequest(route: string, options?: RequestOptions): Promise<ApiResponse>
  /** Signs in over HTTP and returns the session token. */
  signIn(email: string): Promise<string>
  getSignInCode(email: string): string
  /** Runs the operator CLI, as in `runAdmin('deals', 'import', filePath)`. */
  runAdmin(...args: string[]): Promise<CommandResult>
  /** Adds the sample neighbourhood, deals and clinics of `npm run dev`. */
  seedSamples(): Promise<void>
  /** Deletes all rows, jobs, rate limits, mail and pushes. */
  clearData(): Promise<void>
}

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..')
// Other tables follow by cascade. DELETE is faster than TRUNCATE on tables this small.
const CLEARED_TABLES = [
  'pgboss.job',
  'users',
  'strays',
  'media',
  'deals',
  'clinics',
  'clinic_datasets',
  'sign_in_codes',
  'bans',
  'rate_limits',
  // Again, for the pushes of a fan-out that was in progress during the first deletion.
  'pgboss.job',
]

function runAdminCommand(databaseUrl: string, args: string[]): Promise<CommandResult> {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', 'apps/backend/src/cli/main.ts', ...args],
      { cwd: ROOT_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode ?? 1, stdout, stderr })
    )
  })
}

/** Starts an unseeded backend on a free port, with a database and media directory of its own. */
export async function startTestBackend(
  options: Partial<Pick<DevBackendOptions, 'clock' | 'logger' | 'shouldSeed' | 'port'>> = {}
): Promise<TestBackend> {
  const database = await createTemporaryDatabase()
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'patiyol-media-'))
  const backend = await startDevBackend({
    databaseUrl: database.url,
    port: 0,
    shouldSeed: false,
    mediaDirectory,
    ...options,
  })
  const { url, mailSender, pushSender } = backend

  return {
    ...backend,
    databaseUrl: database.url,
    databaseName: database.name,
    mediaDirectory,
    sendRequest: (route, requestOptions) => sendRequest(url, route, requestOptions),
    getSignInCode: email => mailSender.getLatestCode(email),
    runAdmin: (...args) => runAdminCommand(database.url, args),
    seedSamples: () => seedDatabase(backend.context),
    async signIn(email) {
      await sendRequest(url, 'POST /auth/request', { body: { email } })
      const body = { email, code: mailSender.getLatestCode(email) }
      const response = await sendRequest(url, 'POST /auth/verify', { body })
      return authSessionSchema.parse(response.body).token
    },
    async clearData() {
      for (const table of CLEARED_TABLES) {
        await backend.context.database.$client.query(`delete from ${table}`)
      }
      mailSender.messages = []
      pushSender.messages = []
    },
    async stop() {
      await backend.stop()
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true, force: true })])
    },
  }
}
