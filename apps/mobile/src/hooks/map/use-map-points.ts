import { isPointActive, MINUTE_MS, type SharedPoint } from '@patiyol/shared'
import {
  useQueries,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { fetchPoints } from '../../api/points'
import { SERVER_QUERY_ROOT, type ServerCacheEntry } from '../../providers/query-client'
import { mergeCellPoints, type CellPoints } from '../../services/map/point-cells'
import { useIsOnline } from '../server/use-is-online'
import { useLiveCells } from '../server/use-live-cells'
import {
  getQueryFailure,
  getServerQueryOptions,
  type ServerQuery,
} from '../server/use-server-query'
import { useClock } from '../use-clock'
import { useServiceContext } from '../use-service-context'

export const CELL_QUERY_FILTER = { queryKey: [SERVER_QUERY_ROOT, 'points'] }
/** Keeps the map current on a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS

export type CellEntry = ServerCacheEntry<CellPoints>

export interface MapPointsQuery extends ServerQuery<SharedPoint[]> {
  /** Every cell has been loaded, so an absence of points is a fact. */
  isComplete: boolean
  isTruncated: boolean
}

function selectEntries(results: UseQueryResult<CellEntry>[]): CellEntry[] {
  return results.flatMap(({ data }) => (data ? [data] : []))
}

/** The unexpired points in `cells`, kept live while `isActive`. Each cell is a query of its own. */
export function useMapPoints(cells: readonly string[], isActive: boolean): MapPointsQuery {
  const { t } = useTranslation()
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const { nowMs } = useClock()
  useLiveCells(isActive ? cells : [])

  function getCellOptions(cell: string, enabled: boolean): UseQueryOptions<CellEntry> {
    return {
      ...getServerQueryOptions(context, ['points', cell], async (api, signal) => ({
        cell,
        ...(await fetchPoints(api, [cell], signal)),
      })),
      enabled,
      refetchInterval: POLL_INTERVAL_MS,
    }
  }

  // Cells cached at another zoom fill in offline, and while the requested ones load.
  const nestedCells = queryClient
    .getQueriesData<CellEntry>(CELL_QUERY_FILTER)
    .flatMap(([, entry]) => (entry ? [entry.value.cell] : []))
    .filter(cached =>
      cells.some(cell => cell !== cached && (cell.startsWith(cached) || cached.startsWith(cell)))
    )
  const results = useQueries({ queries: cells.map(cell => getCellOptions(cell, isActive)) })
  const entries = useQueries({
    queries: [...cells, ...nestedCells].map(cell => getCellOptions(cell, false)),
    combine: selectEntries,
  })

  const allPoints = useMemo(
    () =>
      mergeCellPoints(
        [...entries]
          .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)
          .map(entry => entry.value)
      ),
    [entries]
  )
  const points = useMemo(() => {
    const activePoints = allPoints.filter(point => isPointActive(point, nowMs))
    // The same array keeps the cluster index from being rebuilt each minute.
    return activePoints.length === allPoints.length ? allPoints : activePoints
  }, [allPoints, nowMs])

  const isComplete = results.every(result => result.data !== undefined)
  const fetchTimes = (isComplete ? selectEntries(results) : entries).map(entry => entry.fetchedAtMs)
  return {
    ...getQueryFailure(t, results.find(result => result.error)?.error ?? null, isOnline),
    data: entries.length > 0 ? points : undefined,
    fetchedAtMs: fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined,
    isComplete,
    isTruncated: results.some(result => result.data?.value.isTruncated),
    isFetching: results.some(result => result.isFetching),
    async refetch() {
      if (isOnline) await Promise.all(results.map(result => result.refetch()))
    },
  }
}
