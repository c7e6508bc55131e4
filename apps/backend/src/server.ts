import { once } from 'node:events'
import { createServer } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'
import { createApp, type AppOptions } from './app'
import { openDatabase } from './database/connection'
import { startJobQueue } from './database/job-queue'
import { startWorkers } from './jobs/workers'
import { createRealtimeServer } from './realtime/realtime-server'
import type { Adapters, ServiceContext } from './services/context'
import { findViewer } from './services/sessions'

export interface ServerOptions extends Adapters, AppOptions {
  databaseUrl: string
  databasePoolSize: number
  host: string
  port: number
  /** Defaults to the listening address. */
  publicUrl?: string
  retryDelayS: number
}

export interface RunningServer {
  url: string
  context: ServiceContext
  /** Finishes requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>
}

const DRAIN_TIMEOUT_MS = 10_000
const DRAIN_POLL_INTERVAL_MS = 50
// Longer than the idle timeout of common proxies, which otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 125_000

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, host, clock, logger, mailSender, pushSender, mediaStorage } = options
  const database = await openDatabase(databaseUrl, options.databasePoolSize, logger)
  const jobQueue = await startJobQueue(database, logger, options.retryDelayS)
  async function closeDatabase(): Promise<void> {
    await jobQueue.stop()
    await database.$client.end()
  }

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS })
  try {
    await once(httpServer.listen(options.port, host), 'listening')
  } catch (error) {
    await closeDatabase()
    throw error
  }
  const { port } = httpServer.address() as AddressInfo
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`

  const realtimeServer = createRealtimeServer(databaseUrl, logger, token =>
    findViewer({ database, clock }, token)
  )
  const context: ServiceContext = {
    database,
    jobQueue,
    eventPublisher: realtimeServer,
    publicUrl: options.publicUrl ?? url,
    clock,
    logger,
    mailSender,
    pushSender,
    mediaStorage,
  }
  httpServer.on('request', createApp(context, options))
  realtimeServer.attach(httpServer)
  const stopWorkers = startWorkers(context)

  async function stop(): Promise<void> {
    const closed = new Promise(resolve => httpServer.close(resolve))
    realtimeServer.closeTransports()
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS)
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS)
    await Promise.all([closed, stopWorkers()])
    clearInterval(idleTimer)
    clearTimeout(drainTimer)
    await realtimeServer.stop()
    await closeDatabase()
  }

  return { url, context, stop }
}
