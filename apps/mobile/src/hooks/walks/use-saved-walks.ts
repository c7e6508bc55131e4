import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import {
  selectWalk,
  selectWalkAtOffset,
  type WalkWithRoute,
} from '../../database/repositories/walks'
import type { Walk } from '../../database/schema/walks'
import {
  HISTORY_PAGE_SIZE,
  loadWalkHistory,
  type WalkHistory,
} from '../../services/walks/walk-history'
import { useClock } from '../use-clock'
import { useLocalQuery } from '../use-local-data'

export function useWalkHistory(petId: string): {
  query: UseQueryResult<WalkHistory>
  loadNextPage: () => void
} {
  const { today, timeZone } = useClock()
  const [minWalkCount, setMinWalkCount] = useState(HISTORY_PAGE_SIZE)
  const input = { petId, today, timeZone, minWalkCount }
  const query = useLocalQuery(
    ['walks', 'history', input],
    context => loadWalkHistory(context, input),
    {
      keepsPreviousData: true,
    }
  )
  return {
    query,
    loadNextPage() {
      if (!query.data?.hasMore) return
      setMinWalkCount(query.data.weeks.flatMap(week => week.walks).length + HISTORY_PAGE_SIZE)
    },
  }
}

export function useLastWalkQuery(petId: string): UseQueryResult<Walk | null> {
  return useLocalQuery(['walks', 'last', petId], ({ database }) =>
    database.read(db => selectWalkAtOffset(db, petId, 0))
  )
}

export function useWalkQuery(walkId: string): UseQueryResult<WalkWithRoute | null> {
  return useLocalQuery(['walks', 'detail', walkId], ({ database }) =>
    database.read(db => selectWalk(db, walkId))
  )
}
