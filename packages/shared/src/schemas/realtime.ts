import { z } from 'zod'
import { MAX_QUERY_CELL_COUNT } from '../geo'
import type { SharedItemKind } from './enums'
import { geohashCellSchema } from './fields'

/** Enough for a viewport and the circle in which lost alerts are visible. */
export const MAX_ROOM_COUNT = 2 * MAX_QUERY_CELL_COUNT

export const roomCellsSchema = z.array(geohashCellSchema).max(MAX_ROOM_COUNT)

/** Visibility differs by viewer, so an event names the item and the client refetches its cell. */
export interface ItemEvent {
  id: string
  kind: SharedItemKind
  geohash: string
}

export const ITEM_EVENT_NAMES = ['point:updated', 'lost:new', 'lost:resolved'] as const
export type ItemEventName = (typeof ITEM_EVENT_NAMES)[number]

export type ServerToClientEvents = Record<ItemEventName, (event: ItemEvent) => void>

export interface ClientToServerEvents {
  /** Replaces the socket's rooms. Rooms do not survive a reconnection. */
  'rooms:set': (cells: string[], acknowledge?: (result: { ok: boolean }) => void) => void
}
