import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'
import { LoadingState } from './LoadingState'

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> }
  children: (data: Data) => ReactNode
}

/** Shows the loading or error state until `query` has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation()
  if (query.data !== undefined) return children(query.data)
  if (!query.isError) return <LoadingState />
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  )
}
