import type { UseQueryResult } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { QueryContent } from '../ui/QueryContent'
import { Screen } from '../ui/Screen'

interface FormLoaderProps<Data> {
  title: string
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/**
 * Gives a form the first fresh result of `query` and no later one. A stale result would become its
 * default values, and the form's own save would rearrange it during the closing transition.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const { data, isFetching, isError, refetch } = query
  const [snapshot, setSnapshot] = useState<Data>()
  if (snapshot !== undefined) return children(snapshot)
  if (data !== undefined && !isFetching && !isError) setSnapshot(data)
  return (
    <Screen title={title} kind="modal">
      <QueryContent query={{ data: undefined, isError, refetch }}>{children}</QueryContent>
    </Screen>
  )
}
