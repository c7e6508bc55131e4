import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { LOCAL_QUERY_ROOT, waitForLocalQueries } from '../providers/query-client'
import type { ServiceContext } from '../services/context'
import { recordError } from '../services/crash-reports'
import { useErrorHandler } from './use-error-handler'
import { useServiceContext } from './use-service-context'

/** A query over SQLite. It is refetched after every commit that is not silent. */
export function useLocalQuery<Data>(
  key: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>,
  options?: { keepsPreviousData?: boolean; isEnabled?: boolean }
): UseQueryResult<Data> {
  const context = useServiceContext()
  return useQuery({
    queryKey: [LOCAL_QUERY_ROOT, ...key],
    queryFn: () =>
      loadData(context).catch((error: unknown) => {
        recordError(context.platform, error)
        throw error
      }),
    enabled: options?.isEnabled ?? true,
    placeholderData: options?.keepsPreviousData ? keepPreviousData : undefined,
  })
}

/** Runs a service. It settles after the local queries show the change; a failure shows a toast. */
export function useLocalMutation<Result, Input = void>(
  service: (context: ServiceContext, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const handleError = useErrorHandler()
  return useMutation({
    mutationFn: input => service(context, input),
    onSuccess: () => waitForLocalQueries(queryClient),
    onError: error => handleError(error, context.i18n.t('common.errors.save')),
  })
}
