import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useReminderSummaryQuery } from '../../hooks/reminders/use-reminder-queries'
import type { ReminderSummary } from '../../services/reminders/reminder-queries'
import { NotFoundState } from '../ui/NotFoundState'
import { QueryContent } from '../ui/QueryContent'
import { Screen } from '../ui/Screen'

interface ReminderGuardProps {
  reminderId: string
  children: (summary: ReminderSummary) => ReactNode
}

/** Wraps a screen whose route names a reminder: a delivered notification can outlive it. */
export function ReminderGuard({ reminderId, children }: ReminderGuardProps): ReactNode {
  const { t } = useTranslation()
  const query = useReminderSummaryQuery(reminderId)
  if (query.data) return children(query.data)
  return (
    <Screen title={t('reminders.title')}>
      <QueryContent query={query}>
        {() => (
          <NotFoundState
            icon={BellOff}
            title={t('reminders.detail.missingTitle')}
            message={t('reminders.detail.missingMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  )
}
