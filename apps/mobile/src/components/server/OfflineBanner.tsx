import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../hooks/server/use-is-online'
import type { ServerQuery } from '../../hooks/server/use-server-query'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { Banner } from '../ui/Banner'

interface OfflineBannerProps {
  /** Adds the age of its data, and shows the banner after a failed refetch too. Omit in a form. */
  query?: Pick<ServerQuery<unknown>, 'errorCode' | 'fetchedAtMs' | 'refetch'>
}

/** Renders nothing while the connection works. */
export function OfflineBanner({ query }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  const isOnline = useIsOnline()
  const hasFailed = query?.errorCode && !['not_found', 'sign_in_required'].includes(query.errorCode)
  if (isOnline && !hasFailed) return null

  const ageText =
    query?.fetchedAtMs === undefined
      ? t('account.offline.noData')
      : t('account.offline.age', { age: formatTimeAgo(nowMs - query.fetchedAtMs) })
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={t(isOnline ? 'account.offline.refreshFailed' : 'account.offline.title')}
      detail={query ? ageText : t('account.offline.writesBlocked')}
      onPress={isOnline ? query?.refetch : undefined}
    />
  )
}
