import {
  ITEM_EVENT_NAMES,
  SECOND_MS,
  type ClientToServerEvents,
  type ItemEvent,
  type ServerToClientEvents,
} from '@patiyol/shared'
import { io, type Socket } from 'socket.io-client'

const MIN_RECONNECT_DELAY_MS = SECOND_MS
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS

interface RealtimeOptions {
  apiUrl: string
  token: string | null
  onEvent: (event: ItemEvent) => void
  /** Called once the rooms are joined after each connection: earlier events were missed. */
  onConnect: () => void
  onTokenRejected: () => void
}

export interface RealtimeConnection {
  setCells(cells: string[]): void
  close(): void
}

export function openRealtimeConnection(options: RealtimeOptions): RealtimeConnection {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(`${options.apiUrl}/socket.io`)
  const socket: Socket<ServerToClientEvents, ClientToServerEvents> = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: options.token ? { token: options.token } : {},
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  })
  let currentCells: string[] = []
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  for (const eventName of ITEM_EVENT_NAMES) socket.on(eventName, options.onEvent)
  socket.on('connect', () => socket.emit('rooms:set', currentCells, options.onConnect))
  socket.on('connect_error', error => {
    if (error.message === 'unauthenticated') options.onTokenRejected()
    // Socket.IO does not retry a handshake that the server refused, as it does without its database.
    else if (!socket.active) retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS)
  })
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect')
      retryTimer = setTimeout(() => socket.connect(), MIN_RECONNECT_DELAY_MS)
  })

  return {
    setCells(cells) {
      if (cells.join() === currentCells.join()) return
      currentCells = cells
      if (socket.connected) socket.emit('rooms:set', cells)
    },
    close() {
      clearTimeout(retryTimer)
      socket.off().disconnect()
    },
  }
}
