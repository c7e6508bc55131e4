import { DAY_MS } from '@patiyol/shared'
import { QueryClient, type QueryKey } from '@tanstack/react-query'

/** Prefix of queries over SQLite. All are invalidated after each commit; none is persisted. */
export const LOCAL_QUERY_ROOT = 'local'
/** Prefix of queries over the backend. Only these are persisted. */
export const SERVER_QUERY_ROOT = 'server'
export const SERVER_CACHE_MAX_AGE_MS = 21 * DAY_MS

/** The data of a server query. `fetchedAtMs` is read from the injected clock. */
export interface ServerCacheEntry<Value> {
  value: Value
  fetchedAtMs: number
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
  queryClient.setQueryDefaults([LOCAL_QUERY_ROOT], { staleTime: Infinity })
  queryClient.setQueryDefaults([SERVER_QUERY_ROOT], {
    networkMode: 'online',
    gcTime: SERVER_CACHE_MAX_AGE_MS,
  })
  return queryClient
}

/** `invalidateQueries` alone would keep a first fetch that began before the change. */
function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey })
  void queryClient.invalidateQueries({ queryKey })
}

export function refetchLocalQueries(queryClient: QueryClient): void {
  refetchQueries(queryClient, [LOCAL_QUERY_ROOT])
}

export function refetchServerQueries(queryClient: QueryClient, keyPrefix: QueryKey = []): void {
  refetchQueries(queryClient, [SERVER_QUERY_ROOT, ...keyPrefix])
}

/** A reset would not do: it returns a restored query to the data that it was restored with. */
export function purgeServerQueries(queryClient: QueryClient): void {
  const filter = { queryKey: [SERVER_QUERY_ROOT] }
  void queryClient.cancelQueries(filter, { revert: false, silent: true })
  for (const query of queryClient.getQueryCache().findAll(filter))
    query.setState({
      data: undefined,
      dataUpdatedAt: 0,
      error: null,
      status: 'pending',
      fetchStatus: 'idle',
    })
  queryClient.removeQueries({ ...filter, predicate: query => query.getObserversCount() === 0 })
}

export function waitForLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [LOCAL_QUERY_ROOT], fetchStatus: 'fetching' },
    { cancelRefetch: false }
  )
}
