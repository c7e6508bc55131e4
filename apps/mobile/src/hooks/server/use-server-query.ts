import { SECOND_MS } from '@patiyol/shared'
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { ApiError, isConnectionError, type RequestErrorCode } from '../../api/api-error'
import type { ApiClient } from '../../api/client'
import { SERVER_QUERY_ROOT, type ServerCacheEntry } from '../../providers/query-client'
import { getApiClient } from '../../services/account/session'
import type { ServiceContext } from '../../services/context'
import { recordUnexpectedError } from '../../services/server/request-errors'
import { useIsSignedIn } from '../account/use-session'
import { useServiceContext } from '../use-service-context'
import { useIsOnline } from './use-is-online'

const DEFAULT_STALE_TIME_MS = 15 * SECOND_MS
const SIGN_IN_REQUIRED_ERROR = new ApiError('sign_in_required', 'The query requires a session')

type FetchData<Data> = (api: ApiClient, signal: AbortSignal) => Promise<Data>

interface ServerQueryOptions {
  isEnabled?: boolean
  /** A guest then gets no request, no data and the code `sign_in_required`. */
  requiresSignIn?: boolean
  keepsPreviousData?: boolean
  staleTimeMs?: number
}

export interface ServerQuery<Data> {
  /** The last response, which outlives a failed refetch and a restart, but not a 404. */
  data: Data | undefined
  fetchedAtMs: number | undefined
  isFetching: boolean
  /** The device is offline or the server did not answer. */
  isOffline: boolean
  errorCode: RequestErrorCode | null
  errorMessage: string | null
  refetch: () => Promise<void>
}

export function getServerQueryOptions<Data>(
  context: ServiceContext,
  key: QueryKey,
  fetchData: FetchData<Data>
): UseQueryOptions<ServerCacheEntry<Data>> {
  return {
    queryKey: [SERVER_QUERY_ROOT, ...key],
    async queryFn({ signal }) {
      try {
        const value = await fetchData(getApiClient(context), signal)
        return { value, fetchedAtMs: context.platform.clock.getTimestampMs() }
      } catch (error) {
        recordUnexpectedError(context, error)
        throw error
      }
    },
  }
}

export function getQueryFailure(
  t: TFunction,
  error: Error | null,
  isOnline: boolean
): Pick<ServerQuery<unknown>, 'isOffline' | 'errorCode' | 'errorMessage'> {
  const code = error && (error instanceof ApiError ? error.code : 'internal_error')
  const errorCode =
    isOnline || code === 'not_found' || code === 'sign_in_required' ? code : 'offline'
  return {
    isOffline: !isOnline || isConnectionError(error),
    errorCode,
    errorMessage: errorCode && t(`account.errors.${errorCode}`),
  }
}

/** A query over the backend. `key` starts with the name of the resource. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: FetchData<Data>,
  {
    isEnabled = true,
    requiresSignIn = false,
    keepsPreviousData,
    staleTimeMs = DEFAULT_STALE_TIME_MS,
  }: ServerQueryOptions = {}
): ServerQuery<Data> {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isAllowed = useIsSignedIn() || !requiresSignIn
  const query = useQuery({
    ...getServerQueryOptions(useServiceContext(), key, fetchData),
    enabled: isEnabled && isAllowed,
    staleTime: staleTimeMs,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  })
  const failure = getQueryFailure(t, isAllowed ? query.error : SIGN_IN_REQUIRED_ERROR, isOnline)
  const entry = isAllowed && failure.errorCode !== 'not_found' ? query.data : undefined
  return {
    data: entry?.value,
    fetchedAtMs: entry?.fetchedAtMs,
    isFetching: query.isFetching,
    ...failure,
    async refetch() {
      // Offline, the promise would stay pending until the connection returns.
      if (isOnline && isAllowed) await query.refetch()
    },
  }
}
