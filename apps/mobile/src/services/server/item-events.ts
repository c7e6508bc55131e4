import { MAX_ROOM_COUNT, type ItemEvent } from '@patiyol/shared'
import { openRealtimeConnection, type RealtimeConnection } from '../../api/realtime'
import { createSerialQueue } from '../../database/serial-queue'
import type { Unsubscribe } from '../../platform/system'
import { getSession, handleRejectedToken } from '../account/session'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordUnexpectedError } from './request-errors'

const BATCH_INTERVAL_MS = 300

interface ItemSubscription {
  cells: readonly string[]
  /** Receives batches of the events in `cells`, or null after a connection, when any item may have changed. */
  onChange: (events: ItemEvent[] | null) => void
}

const getItemEventHub = memoizeByContext(context => {
  const { appInfo, connectivity, lifecycle } = context.platform
  const subscriptions = new Set<ItemSubscription>()
  const pendingEvents: ItemEvent[] = []
  const enqueueTask = createSerialQueue()
  let current: { connection: RealtimeConnection; token: string | null } | null = null

  function flushEvents(): void {
    const events = pendingEvents.splice(0)
    for (const { cells, onChange } of subscriptions) {
      const matches = events.filter(event => cells.some(cell => event.geohash.startsWith(cell)))
      if (matches.length > 0) onChange(matches)
    }
  }

  function runTask(task: () => Promise<void>): void {
    enqueueTask(task).catch((error: unknown) => recordUnexpectedError(context, error))
  }

  function openConnection(token: string | null): RealtimeConnection {
    return openRealtimeConnection({
      apiUrl: appInfo.apiUrl,
      token,
      onEvent(event) {
        if (pendingEvents.push(event) === 1) setTimeout(flushEvents, BATCH_INTERVAL_MS)
      },
      onConnect: () => subscriptions.forEach(({ onChange }) => onChange(null)),
      onTokenRejected() {
        if (token) runTask(() => handleRejectedToken(context, token))
      },
    })
  }

  // Asynchronous, so that replacing a subscription keeps the socket open.
  function updateConnection(): void {
    runTask(async () => {
      const token = (await getSession(context))?.token ?? null
      const cells = new Set([...subscriptions].flatMap(subscription => subscription.cells))
      const isNeeded = cells.size > 0 && lifecycle.isForeground() && connectivity.isOnline()
      if (!isNeeded || current?.token !== token) {
        current?.connection.close()
        current = null
      }
      if (!isNeeded) return
      current ??= { connection: openConnection(token), token }
      current.connection.setCells([...cells].slice(0, MAX_ROOM_COUNT).sort())
    })
  }

  lifecycle.subscribe(updateConnection)
  connectivity.subscribe(updateConnection)
  context.settingsStore.subscribe(updateConnection)
  return { subscriptions, updateConnection }
})

/** All subscriptions share one socket, which is open only in the foreground. */
export function subscribeToItemEvents(
  context: ServiceContext,
  subscription: ItemSubscription
): Unsubscribe {
  const { subscriptions, updateConnection } = getItemEventHub(context)
  subscriptions.add(subscription)
  updateConnection()
  return () => {
    subscriptions.delete(subscription)
    updateConnection()
  }
}
