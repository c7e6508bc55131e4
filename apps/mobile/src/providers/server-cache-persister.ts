import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client'
import type { KeyValueStorage } from '../platform/storage'
import { SERVER_CACHE_STORAGE_KEY } from '../services/account/session'
import { SERVER_CACHE_MAX_AGE_MS, type ServerCacheEntry } from './query-client'

/** AsyncStorage on Android cannot read back a value of 2 MiB. */
export const MAX_PERSISTED_BYTE_COUNT = 1_800_000

type PersistedQuery = PersistedClient['clientState']['queries'][number]

/** Includes the comma that follows an array element. */
function getJsonByteCount(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length + 1
}

/** The newest query of every resource comes first, so that browsing the map cannot evict the clinics. */
function sortByPriority(queries: PersistedQuery[]): { query: PersistedQuery; byteCount: number }[] {
  const resourceCounts = new Map<unknown, number>()
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(query => {
      const rank = resourceCounts.get(query.queryKey[1]) ?? 0
      resourceCounts.set(query.queryKey[1], rank + 1)
      return { query, rank, byteCount: getJsonByteCount(query) }
    })
    .sort((first, second) => first.rank - second.rank || first.byteCount - second.byteCount)
}

/** Keeps the start of a list that can be marked `isTruncated`. The server lists hazards first. */
function truncateQuery(query: PersistedQuery, excessByteCount: number): PersistedQuery | null {
  const entry = query.state.data as ServerCacheEntry<{
    items?: unknown[]
    isTruncated?: boolean
  } | null>
  if (!entry.value?.items || entry.value.isTruncated === undefined) return null
  const items = [...entry.value.items]
  let removedByteCount = 0
  while (items.length > 0 && removedByteCount < excessByteCount)
    removedByteCount += getJsonByteCount(items.pop())
  if (items.length === 0) return null
  const data = { ...entry, value: { ...entry.value, items, isTruncated: true } }
  return { ...query, state: { ...query.state, data, isInvalidated: true } }
}

/** An error loses its class in JSON, and describes a request of an earlier run. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }
}

export function serializeServerCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = []
  const boundedClient = { ...client, clientState: { mutations: [], queries } }
  const recentQueries = client.clientState.queries
    .filter(query => client.timestamp - query.state.dataUpdatedAt < SERVER_CACHE_MAX_AGE_MS)
    .map(removeError)
  let freeByteCount = MAX_PERSISTED_BYTE_COUNT - getJsonByteCount(boundedClient)
  for (const { query, byteCount } of sortByPriority(recentQueries)) {
    const storedQuery =
      byteCount <= freeByteCount ? query : truncateQuery(query, byteCount - freeByteCount)
    if (!storedQuery) continue
    queries.push(storedQuery)
    freeByteCount -= byteCount
    if (freeByteCount <= 0) break
  }
  return JSON.stringify(boundedClient)
}

export function createServerCachePersister(storage: KeyValueStorage): Persister {
  const persister = createAsyncStoragePersister({
    storage,
    key: SERVER_CACHE_STORAGE_KEY,
    serialize: serializeServerCache,
  })
  let latestClient: PersistedClient | undefined
  let persistedEntries: unknown[] = []
  return {
    ...persister,
    // Called for each event of any query, such as a GPS fix, so most calls have nothing to write.
    async persistClient(client) {
      latestClient = client
      // A purge removes queries one by one; only its final state may reach the storage.
      await Promise.resolve()
      const entries = client.clientState.queries.map(query => query.state.data)
      const isUnchanged =
        entries.length === persistedEntries.length &&
        entries.every((entry, index) => entry === persistedEntries[index])
      if (client !== latestClient || isUnchanged) return
      persistedEntries = entries
      await persister.persistClient(client)
    },
  }
}
