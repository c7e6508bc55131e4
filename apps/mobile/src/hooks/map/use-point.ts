import type { SharedPoint } from '@patiyol/shared'
import { useQueryClient } from '@tanstack/react-query'
import { fetchPoint } from '../../api/points'
import { useServerQuery, type ServerQuery } from '../server/use-server-query'
import { CELL_QUERY_FILTER, type CellEntry } from './use-map-points'

/** Falls back to the newest copy that a map has cached, so that a listed point opens offline. */
export function usePoint(pointId: string): ServerQuery<SharedPoint> {
  const queryClient = useQueryClient()
  let query = useServerQuery(['point', pointId], api => fetchPoint(api, pointId), {
    staleTimeMs: 0,
  })
  if (query.errorCode === 'not_found') return query
  for (const [, entry] of queryClient.getQueriesData<CellEntry>(CELL_QUERY_FILTER)) {
    if (!entry || entry.fetchedAtMs <= (query.fetchedAtMs ?? 0)) continue
    const data = entry.value.items.find(point => point.id === pointId)
    if (data) query = { ...query, data, fetchedAtMs: entry.fetchedAtMs }
  }
  return query
}
