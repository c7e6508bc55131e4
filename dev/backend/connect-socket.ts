import type { ClientToServerEvents, ServerToClientEvents } from '@patiyol/shared'
import { io, type Socket } from 'socket.io-client'

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>

/** Resolves once the server has joined the socket to `cells`. */
export function connectSocket(url: string, cells: string[], token?: string): Promise<ClientSocket> {
  const socket: ClientSocket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  })
  return new Promise((resolve, reject) => {
    socket.on('connect_error', error => {
      socket.close()
      reject(error)
    })
    socket.on('disconnect', reason => reject(new Error(reason)))
    socket.emit('rooms:set', cells, ({ ok }) =>
      ok ? resolve(socket) : reject(new Error(`cells were refused: ${cells.join()}`))
    )
  })
}
