import type { QueryKey } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import type { ApiClient } from '../../api/client'
import { useIsOnline } from './use-is-online'
import { useServerQuery, type ServerQuery } from './use-server-query'

/**
 * A server query whose `input` follows the user or the map. It keeps only the latest response, with
 * its input: keyed by position, the cache would miss offline and store a trail of positions.
 * A null `input` disables it.
 */
export function useSingleEntryQuery<Input, Response>(
  key: QueryKey,
  input: Input | null,
  fetchData: (api: ApiClient, input: Input, signal: AbortSignal) => Promise<Response>,
  options?: { requiresSignIn?: boolean }
): ServerQuery<{ input: Input; response: Response } | null> {
  const isOnline = useIsOnline()
  const query = useServerQuery(
    key,
    async (api, signal) =>
      input === null ? null : { input, response: await fetchData(api, input, signal) },
    { ...options, isEnabled: input !== null }
  )
  const inputJson = JSON.stringify(input)
  const cachedInputJson = JSON.stringify(query.data?.input)
  const isOutdated = input !== null && query.data !== undefined && inputJson !== cachedInputJson
  const refetch = useEffectEvent(query.refetch)
  useEffect(() => {
    if (isOutdated && isOnline) void refetch()
  }, [cachedInputJson, inputJson, isOnline, isOutdated])
  return query
}
