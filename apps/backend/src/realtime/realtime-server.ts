import type { Server as HttpServer } from 'node:http'
import {
  isVisibleToGuests,
  MAX_CELL_PRECISION,
  MIN_CELL_PRECISION,
  roomCellsSchema,
  type ApiErrorCode,
  type ClientToServerEvents,
  type ItemEvent,
  type ItemEventName,
  type ServerToClientEvents,
} from '@patiyol/shared'
import { createAdapter } from '@socket.io/postgres-adapter'
import type { Pool, PoolClient } from 'pg'
import type { Logger } from 'pino'
import { Server, type DefaultEventsMap } from 'socket.io'
import { createPool } from '../database/connection'

export interface EventPublisher {
  /** Call after the commit: clients refetch as soon as they receive the event. */
  publishEvent(eventName: ItemEventName, event: ItemEvent): void
  disconnectSession(sessionId: string): void
  disconnectUser(userId: string): void
}

interface RealtimeServer extends EventPublisher {
  attach(httpServer: HttpServer): void
  /** Clients treat this as a network failure, so they reconnect and refetch. */
  closeTransports(): void
  stop(): Promise<void>
}

interface SocketIdentity {
  userId: string
  sessionId: string
}

// One connection listens and one publishes.
const ADAPTER_POOL_SIZE = 2
const MAX_MESSAGE_BYTE_COUNT = 4096

function getCellRoom(cell: string, isSignedIn: boolean): string {
  return `${isSignedIn ? 'member' : 'guest'}:${cell}`
}

function getEventRooms({ kind, geohash }: ItemEvent): string[] {
  const rooms: string[] = []
  for (let precision = MIN_CELL_PRECISION; precision <= MAX_CELL_PRECISION; precision++) {
    const cell = geohash.slice(0, precision)
    rooms.push(getCellRoom(cell, true))
    if (isVisibleToGuests(kind)) rooms.push(getCellRoom(cell, false))
  }
  return rooms
}

/** The adapter never releases a listening client whose connection ended, which drains the pool. */
function releaseEndedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>()
  pool.on('acquire', client => acquiredClients.add(client))
  pool.on('release', (_error, client) => acquiredClients.delete(client))
  pool.on('connect', client =>
    client.once('end', () =>
      setImmediate(() => {
        if (acquiredClients.has(client)) client.release(true)
      })
    )
  )
}

export function createRealtimeServer(
  databaseUrl: string,
  logger: Logger,
  findIdentity: (token: string) => Promise<SocketIdentity | null>
): RealtimeServer {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE, logger)
  releaseEndedClients(pool)
  const io = new Server<
    ClientToServerEvents,
    ServerToClientEvents,
    DefaultEventsMap,
    { identity: SocketIdentity | null }
  >({
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTE_COUNT,
    adapter: createAdapter(pool, {
      errorHandler: error => logger.warn({ error }, 'event relay failed'),
    }),
  })

  io.use(async (socket, next) => {
    const token: unknown = socket.handshake.auth.token
    try {
      socket.data.identity = token && typeof token === 'string' ? await findIdentity(token) : null
    } catch (error) {
      logger.warn({ error }, 'socket authentication failed')
      // A client retries a dropped transport with backoff, but never a refused handshake.
      socket.conn.close()
      return
    }
    if (token && !socket.data.identity) next(new Error('unauthenticated' satisfies ApiErrorCode))
    else next()
  })

  io.on('connection', socket => {
    const { identity } = socket.data
    if (identity) void socket.join([`user:${identity.userId}`, `session:${identity.sessionId}`])
    let cellRooms: string[] = []
    socket.on('rooms:set', (cells, acknowledge) => {
      const result = roomCellsSchema.safeParse(cells)
      if (result.success) {
        for (const room of cellRooms) void socket.leave(room)
        cellRooms = result.data.map(cell => getCellRoom(cell, identity !== null))
        void socket.join(cellRooms)
      }
      if (typeof acknowledge === 'function') acknowledge({ ok: result.success })
    })
  })

  return {
    publishEvent(eventName, { id, kind, geohash }) {
      // Callers pass whole rows; nothing but these fields may reach a socket.
      const event = { id, kind, geohash }
      io.to(getEventRooms(event)).emit(eventName, event)
    },
    disconnectSession: sessionId => io.in(`session:${sessionId}`).disconnectSockets(true),
    disconnectUser: userId => io.in(`user:${userId}`).disconnectSockets(true),
    attach: httpServer => void io.attach(httpServer),
    closeTransports: () => void io.engine.close(),
    async stop() {
      await io.close()
      await pool.end()
    },
  }
}
