import path from 'node:path'
import { systemClock } from '@patiyol/backend/src/adapters/clock'
import { createDirectoryMediaStorage } from '@patiyol/backend/src/adapters/media-storage'
import { createLogger } from '@patiyol/backend/src/logger'
import { startServer, type RunningServer, type ServerOptions } from '@patiyol/backend/src/server'
import { FakeMailSender } from '../FakeMailSender'
import { FakePushSender } from '../FakePushSender'
import { createDevRouter } from './dev-routes'
import { seedDatabase } from './seed'

export interface DevBackendOptions extends Partial<
  Pick<ServerOptions, 'host' | 'clock' | 'logger' | 'publicUrl'>
> {
  databaseUrl: string
  /** 0 selects a free port. */
  port: number
  shouldSeed: boolean
  mediaDirectory?: string
}

export interface DevBackend extends RunningServer {
  mailSender: FakeMailSender
  pushSender: FakePushSender
}

const DEFAULT_MEDIA_DIRECTORY = path.join(import.meta.dirname, '../../.data/media')

export async function startDevBackend({
  shouldSeed,
  host = '127.0.0.1',
  clock = systemClock,
  logger = createLogger('error'),
  mediaDirectory = DEFAULT_MEDIA_DIRECTORY,
  ...options
}: DevBackendOptions): Promise<DevBackend> {
  const mailSender = new FakeMailSender()
  const pushSender = new FakePushSender()
  let releaseRequests = (): void => undefined
  const seeded = new Promise<void>(resolve => (releaseRequests = resolve))
  const server = await startServer({
    ...options,
    host,
    clock,
    logger,
    mailSender,
    pushSender,
    mediaStorage: await createDirectoryMediaStorage(mediaDirectory),
    databasePoolSize: 4,
    retryDelayS: 0,
    trustedProxies: ['loopback'],
    operator: { name: 'Patiyol', email: 'destek@patiyol.example' },
    middleware: [
      // A client that waits for /healthz must find the sample data complete.
      (_request, _response, next) => void seeded.then(next),
      createDevRouter(mailSender, pushSender),
    ],
  })
  if (shouldSeed) await seedDatabase(server.context)
  releaseRequests()
  return { ...server, mailSender, pushSender }
}
