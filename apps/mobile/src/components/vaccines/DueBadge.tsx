import {
  getDaysBetween,
  getDoseStatus,
  getMonthsBetween,
  type CalendarDate,
  type DoseInterval,
} from '@patiyol/shared'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { formatInterval } from '../../services/vaccines/vaccine-text'
import { StatusBadge } from '../ui/StatusBadge'
import { STATUS_TONES } from './vaccine-appearance'

const STATUS_ICONS = { overdue: TriangleAlert, due: Clock, scheduled: Calendar }

function getDelay(dueDate: CalendarDate, today: CalendarDate): DoseInterval {
  const monthCount = getMonthsBetween(dueDate, today)
  if (monthCount >= 24) return { count: Math.floor(monthCount / 12), unit: 'years' }
  if (monthCount >= 2) return { count: monthCount, unit: 'months' }
  return { count: getDaysBetween(dueDate, today), unit: 'days' }
}

export function DueBadge({ dueDate }: { dueDate: CalendarDate }): ReactElement {
  const { t } = useTranslation()
  const { formatDay, formatShortDate } = useFormatter()
  const today = useToday()
  const status = getDoseStatus(dueDate, today)

  function getLabel(): string {
    if (status === 'scheduled') return formatShortDate(dueDate, today)
    if (status === 'overdue') {
      return t('vaccines.status.late', { duration: formatInterval(t, getDelay(dueDate, today)) })
    }
    const days = getDaysBetween(today, dueDate)
    return days > 1 ? t('vaccines.status.inDays', { days }) : formatDay(dueDate, today)
  }

  return <StatusBadge label={getLabel()} tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} />
}
