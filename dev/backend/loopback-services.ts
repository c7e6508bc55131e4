import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json, text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

type GatewayNotification = { tokens: [string] } & Record<string, unknown>

export interface LoopbackPushGateway {
  url: string
  /** Every request, failed ones included. */
  notifications: GatewayNotification[]
  /** Decides a request's outcome: an HTTP status, or a provider error as gorush reports it. */
  handleToken(token: string): Promise<{ status?: number; error?: string }>
  stop(): void
}

export interface LoopbackSmtpServer {
  url: string
  rawMessages: string[]
  /** Rejects to refuse the connection. */
  handleConnection(): Promise<void>
  stop(): void
}

/** Follows gorush's documented API, so it cannot show that APNs or FCM accept a payload. */
export async function startLoopbackPushGateway(): Promise<LoopbackPushGateway> {
  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => null)
    if (!body || request.url !== '/api/push') return response.writeHead(404).end()
    const [notification] = (body as { notifications: [GatewayNotification] }).notifications
    gateway.notifications.push(notification)
    const { status = 200, error } = await gateway.handleToken(notification.tokens[0])
    const logs = error ? [{ type: 'failed-push', error }] : []
    return response.writeHead(status).end(JSON.stringify({ counts: 1, logs, success: 'ok' }))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const gateway: LoopbackPushGateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    notifications: [],
    handleToken: async () => ({}),
    stop: () => server.close().closeAllConnections(),
  }
  return gateway
}

export async function startLoopbackSmtpServer(): Promise<LoopbackSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      void smtp.handleConnection().then(() => callback(), callback),
    async onData(stream, _session, callback) {
      smtp.rawMessages.push(await text(stream))
      callback()
    },
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const smtp: LoopbackSmtpServer = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    rawMessages: [],
    handleConnection: async () => undefined,
    stop: () => server.close(),
  }
  return smtp
}
