import { MAX_CELL_PRECISION, MIN_CELL_PRECISION, type ItemEvent } from '@patiyol/shared'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { refetchServerQueries } from '../../providers/query-client'
import { subscribeToItemEvents } from '../../services/server/item-events'
import { useServiceContext } from '../use-service-context'

const LIVE_QUERY_KEYS = [['points'], ['point'], ['strays'], ['lost']]

function getAffectedKeys({ id, kind, geohash }: ItemEvent): string[][] {
  if (kind === 'stray') return [['strays']]
  if (kind === 'lost') return [['lost']]
  const keys = [['point', id]]
  for (let precision = MIN_CELL_PRECISION; precision <= MAX_CELL_PRECISION; precision++)
    keys.push(['points', geohash.slice(0, precision)])
  return keys
}

/** `onChange` receives null after a connection, when any item may have changed. */
export function useItemEvents(
  cells: readonly string[],
  onChange: (events: ItemEvent[] | null) => void
): void {
  const context = useServiceContext()
  const handleChange = useEffectEvent(onChange)
  const cellList = cells.join()
  useEffect(
    () =>
      cellList
        ? subscribeToItemEvents(context, {
            cells: cellList.split(','),
            onChange: events => handleChange(events),
          })
        : undefined,
    [cellList, context]
  )
}

/** Refetches the queries of points, strays and lost alerts when an item in `cells` changes. */
export function useLiveCells(cells: readonly string[]): void {
  const queryClient = useQueryClient()
  useItemEvents(cells, events => {
    const keys = events?.flatMap(getAffectedKeys) ?? LIVE_QUERY_KEYS
    for (const key of new Map(keys.map(key => [key.join(), key])).values())
      refetchServerQueries(queryClient, key)
  })
}
