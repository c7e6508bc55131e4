import { DAY_MS } from '@patiyol/shared'
import { QueryClient } from '@tanstack/react-query'

/** Prefix of queries over SQLite. All are invalidated after each commit; none is persisted. */
export const LOCAL_QUERY_ROOT = 'local'
/** Prefix of queries over the backend. Only these are persisted. */
export const SERVER_QUERY_ROOT = 'server'
export const SERVER_CACHE_MAX_AGE_MS = 21 * DAY_MS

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

/** `invalidateQueries` alone would keep a first fetch that began before the commit. */
export function refetchLocalQueries(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_ROOT] })
  void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_ROOT] })
}

export function waitForLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [LOCAL_QUERY_ROOT], fetchStatus: 'fetching' },
    { cancelRefetch: false }
  )
}
