import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { ApiError, hasErrorCode } from '../../api/api-error'
import type { ApiClient } from '../../api/client'
import {
  refetchServerQueries,
  SERVER_QUERY_ROOT,
  type ServerCacheEntry,
} from '../../providers/query-client'
import { getApiClient } from '../../services/account/session'
import type { ServiceContext } from '../../services/context'
import { getErrorMessage, recordUnexpectedError } from '../../services/server/request-errors'
import { showToast } from '../../store/overlay-store'
import { useRequireSignIn } from '../account/use-session'
import { markErrorHandled } from '../use-error-handler'
import { useServiceContext } from '../use-service-context'

interface ServerMutationOptions<Result> {
  /** Defaults to true: a guest is asked to sign in, and the write then continues. */
  requiresSignIn?: boolean
  /** For an action outside a form, which has nowhere to show `errorMessage`. */
  showsErrorToast?: boolean
  /** Key prefixes of the server queries to refetch. Defaults to all of them. */
  invalidatedKeys?: QueryKey[]
  /** The server query whose data the result replaces at once. */
  getResultKey?: (result: Result) => QueryKey
}

export interface ServerMutation<Result, Input> {
  /** Rejects on failure, with an error that press handlers do not show again. */
  mutateAsync: (input: Input) => Promise<Result>
  isPending: boolean
  error: Error | null
  errorMessage: string | null
  reset: () => void
}

/** A write to the backend. It fails at once offline, and is never queued or retried. */
export function useServerMutation<Result, Input = void>(
  sendWrite: (api: ApiClient, input: Input, context: ServiceContext) => Promise<Result>,
  {
    requiresSignIn = true,
    showsErrorToast,
    invalidatedKeys = [[]],
    getResultKey,
  }: ServerMutationOptions<Result> = {}
): ServerMutation<Result, Input> {
  const { t } = useTranslation()
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const requireSignIn = useRequireSignIn()
  const { clock, connectivity } = context.platform

  function refetchQueries(): void {
    for (const key of invalidatedKeys) refetchServerQueries(queryClient, key)
  }

  const { mutateAsync, isPending, error, reset } = useMutation({
    async mutationFn(input: Input) {
      if (!connectivity.isOnline()) throw new ApiError('offline', 'The device has no connection')
      if (requiresSignIn && !(await requireSignIn()))
        throw new ApiError('sign_in_required', 'Sign-in was cancelled')
      return sendWrite(getApiClient(context), input, context)
    },
    onSuccess(value) {
      if (getResultKey) {
        const entry: ServerCacheEntry<Result> = { value, fetchedAtMs: clock.getTimestampMs() }
        queryClient.setQueryData([SERVER_QUERY_ROOT, ...getResultKey(value)], entry)
      }
      refetchQueries()
    },
    onError(failure) {
      markErrorHandled(failure)
      recordUnexpectedError(context, failure)
      // These refusals mean that the cached item is out of date.
      if (
        hasErrorCode(
          failure,
          'not_found',
          'forbidden',
          'item_inactive',
          'hazard_confirmed',
          'version_conflict',
          'alert_already_active',
          'already_answered'
        )
      )
        refetchQueries()
      if (showsErrorToast && !hasErrorCode(failure, 'sign_in_required'))
        showToast({ message: getErrorMessage(t, failure), isError: true })
    },
  })
  return { mutateAsync, isPending, error, errorMessage: error && getErrorMessage(t, error), reset }
}
