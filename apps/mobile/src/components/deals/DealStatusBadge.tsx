import { getDaysBetween } from '@patiyol/shared'
import Ban from 'lucide-react-native/icons/ban'
import Calendar from 'lucide-react-native/icons/calendar'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDealDate } from '../../hooks/deals/use-deal-catalog'
import { useFormatter } from '../../hooks/use-formatter'
import { StatusBadge } from '../ui/StatusBadge'
import type { DealProps } from './deal-props'

const MAX_COUNTDOWN_DAY_COUNT = 7

export function DealStatusBadge({ deal, saved, status }: DealProps): ReactElement {
  const { t } = useTranslation()
  const { formatShortDate } = useFormatter()
  const dealDate = useDealDate()
  const date = formatShortDate((status === 'upcoming' && deal.startsAt) || deal.expiresAt, dealDate)

  if (status !== 'active') {
    const icon = { upcoming: Calendar, ended: CalendarX, withdrawn: Ban }[status]
    return <StatusBadge tone="neutral" icon={icon} label={t(`deals.status.${status}`, { date })} />
  }
  if (saved && saved.usedAt !== null)
    return <StatusBadge tone="success" icon={Check} label={t('deals.status.used')} />

  const count = getDaysBetween(dealDate, deal.expiresAt)
  if (count > MAX_COUNTDOWN_DAY_COUNT)
    return <StatusBadge tone="info" icon={Calendar} label={t('deals.status.until', { date })} />
  const key = (['endsToday', 'endsTomorrow'] as const)[count] ?? 'endsInDays'
  return <StatusBadge tone="warning" icon={Clock} label={t(`deals.status.${key}`, { count })} />
}
