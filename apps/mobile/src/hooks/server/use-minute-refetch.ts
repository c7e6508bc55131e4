import { useEffect, useEffectEvent } from 'react'
import { useServiceContext } from '../use-service-context'
import type { ServerQuery } from './use-server-query'

/** Refetches at each minute of the injected clock, for data that changes without an event. */
export function useMinuteRefetch(query: ServerQuery<unknown>, isEnabled: boolean): void {
  const { clockStore } = useServiceContext()
  const refetch = useEffectEvent(() => {
    if (!query.isFetching) void query.refetch()
  })
  useEffect(
    () => (isEnabled ? clockStore.subscribe(() => refetch()) : undefined),
    [clockStore, isEnabled]
  )
}
