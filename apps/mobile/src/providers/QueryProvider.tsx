import { focusManager, onlineManager } from '@tanstack/react-query'
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client'
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react'
import { useStore } from 'zustand'
import type { PlatformAdapters } from '../platform/adapters'
import type { ServiceContext } from '../services/context'
import {
  createQueryClient,
  purgeServerQueries,
  refetchLocalQueries,
  refetchServerQueries,
  SERVER_CACHE_MAX_AGE_MS,
  SERVER_QUERY_ROOT,
} from './query-client'
import { createServerCachePersister } from './server-cache-persister'

function createPersistOptions(
  platform: PlatformAdapters
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createServerCachePersister(platform.cacheStorage),
    maxAge: SERVER_CACHE_MAX_AGE_MS,
    buster: platform.appInfo.version,
    dehydrateOptions: {
      // A failed refetch keeps its earlier data, which is what the offline screens show.
      shouldDehydrateQuery: query =>
        query.queryKey[0] === SERVER_QUERY_ROOT && query.state.data !== undefined,
    },
  }
}

export function QueryProvider({
  context,
  children,
}: PropsWithChildren<{ context: ServiceContext }>): ReactElement {
  const { database, platform } = context
  const [queryClient] = useState(createQueryClient)
  const [persistOptions] = useState(() => createPersistOptions(platform))

  useEffect(() => {
    onlineManager.setOnline(platform.connectivity.isOnline())
    onlineManager.setEventListener(listener => platform.connectivity.subscribe(listener))
    focusManager.setEventListener(listener => platform.lifecycle.subscribe(listener))
    return database.subscribe(() => refetchLocalQueries(queryClient))
  }, [database, platform, queryClient])

  // An effect runs after the queries that need an account have been enabled or disabled.
  const userId = useStore(context.settingsStore, settings => settings.userId)
  const cacheUserIdRef = useRef(userId)
  useEffect(() => {
    if (cacheUserIdRef.current === userId) return
    if (cacheUserIdRef.current !== null) purgeServerQueries(queryClient)
    cacheUserIdRef.current = userId
    refetchServerQueries(queryClient)
  }, [queryClient, userId])

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  )
}
