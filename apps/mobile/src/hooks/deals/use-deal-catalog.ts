import { getDealDate, type CalendarDate, type Deal } from '@patiyol/shared'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import {
  getDealCatalogStore,
  loadDealCatalog,
  refreshDealCatalog,
} from '../../services/deals/deal-catalog'
import { useServerQuery, type ServerQuery } from '../server/use-server-query'
import { useServiceContext } from '../use-service-context'

/** Re-renders at midnight in Europe/Istanbul. */
export function useDealDate(): CalendarDate {
  return useStore(useServiceContext().clockStore, ({ nowMs }) => getDealDate(nowMs))
}

/** The cached deals, ended ones included. They are revalidated while the calling screen has focus. */
export function useDealCatalog(): ServerQuery<Deal[]> {
  const context = useServiceContext()
  const { catalog } = useStore(getDealCatalogStore(context))
  useEffect(() => void loadDealCatalog(context), [context])

  // The query only schedules refreshes and reports their errors; its data would be persisted.
  const query = useServerQuery(
    ['deals', 'catalog'],
    () => refreshDealCatalog(context).then(() => null),
    { isEnabled: useIsFocused() }
  )
  return {
    ...query,
    // Offline, the screen must not report an empty cache before it has been read.
    ...(catalog === undefined && { errorCode: null, errorMessage: null }),
    data: catalog?.deals,
    // A 304 leaves the catalog unchanged, so only the query has its time.
    fetchedAtMs: catalog ? Math.max(catalog.fetchedAtMs, query.fetchedAtMs ?? 0) : undefined,
  }
}
