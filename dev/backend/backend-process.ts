import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { promisify } from 'node:util'

export interface BackendProcess {
  url: string
  pid: number
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../../apps/backend')
export const BACKEND_BUNDLE_PATH = path.join(BACKEND_DIRECTORY, 'dist/main.js')

export async function buildBackend(): Promise<void> {
  await promisify(execFile)(process.execPath, [path.join(BACKEND_DIRECTORY, 'build.mjs')])
}

/** Runs the production bundle outside the repository, with `environment` as its only variables. */
export async function startBackendProcess(
  environment: Record<string, string>,
  handleLogLine?: (line: string) => void
): Promise<BackendProcess> {
  const child = spawn(process.execPath, [BACKEND_BUNDLE_PATH], {
    cwd: tmpdir(),
    env: {
      NODE_ENV: 'production',
      PORT: '0',
      PUBLIC_URL: 'https://patiyol.example',
      MAIL_FROM: 'Patiyol <no-reply@patiyol.example>',
      CONTACT_EMAIL: 'destek@patiyol.example',
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
    },
  })
  const closed = once(child, 'close')
  let url = ''
  await new Promise<void>((resolve, reject) => {
    let startupOutput = ''
    child.stderr.on('data', chunk => (startupOutput += String(chunk)))
    createInterface(child.stdout).on('line', line => {
      handleLogLine?.(line)
      if (url) return
      startupOutput += line
      url = (JSON.parse(line) as { url?: string }).url ?? ''
      if (url) resolve()
    })
    child.once('close', code => reject(new Error(`backend exited with ${code}: ${startupOutput}`)))
  })
  return {
    url,
    pid: child.pid ?? NaN,
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      await closed
      return child.exitCode
    },
  }
}
