import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatter } from '../../hooks/use-formatter'
import { Banner } from '../ui/Banner'
import type { DealProps } from './deal-props'

export function DealUnavailableBanner({
  deal,
  status,
}: Omit<DealProps, 'saved'>): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  if (status === 'active') return null
  const date = formatDate((status === 'upcoming' && deal.startsAt) || deal.expiresAt, 'long')
  return (
    <Banner
      tone="warning"
      message={t(`deals.unavailable.${status}.title`)}
      detail={t(`deals.unavailable.${status}.message`, { date })}
    />
  )
}
