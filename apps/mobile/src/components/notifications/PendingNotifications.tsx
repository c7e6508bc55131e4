import { toCalendarDate, toWallClockTime } from '@patiyol/shared'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotificationStatusQuery } from '../../hooks/notifications/use-notification-status'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { NotificationStatus } from '../../services/notifications/notification-status'
import { Banner } from '../ui/Banner'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { Section } from '../ui/Section'

const MAX_LISTED_COUNT = 10

function CoverageRow({
  scheduledUntilMs,
  isTruncated,
  upcoming,
}: NotificationStatus): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { timeZone } = useClock()
  if (scheduledUntilMs === null) {
    return (
      <ListRow
        icon={CalendarCheck}
        tone="neutral"
        title={t('notifications.status.nothingPlanned')}
        subtitle={t('notifications.status.nothingPlannedDetail')}
      />
    )
  }
  return (
    <ListRow
      icon={CalendarCheck}
      tone="info"
      title={t('notifications.status.scheduledUntil', {
        date: formatDate(toCalendarDate(scheduledUntilMs, timeZone)),
      })}
      subtitle={
        isTruncated
          ? t('notifications.status.truncatedDetail')
          : t('notifications.status.completeDetail', { count: upcoming.length })
      }
    />
  )
}

/** `children` are shown between the summary and the list. */
export function PendingNotifications({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime } = useFormatter()
  const { timeZone, today } = useClock()
  const query = useNotificationStatusQuery()
  return (
    <QueryContent query={query}>
      {status => (
        <>
          <ListCard>
            <ListRow icon={BellRing} tone="success" title={t('notifications.status.on')} />
            {!status.hasSyncFailed && <CoverageRow {...status} />}
          </ListCard>
          {status.hasSyncFailed && (
            <Banner
              tone="error"
              message={t('notifications.status.failed')}
              detail={t('notifications.status.failedDetail')}
              onPress={() => query.refetch()}
            />
          )}
          {children}
          {status.upcoming.length > 0 && (
            <Section title={t('notifications.status.upcoming')}>
              <ListCard>
                {status.upcoming.slice(0, MAX_LISTED_COUNT).map(({ id, title, timestampMs }) => (
                  <ListRow
                    key={id}
                    title={title}
                    subtitle={formatDayTime(toWallClockTime(timestampMs, timeZone), today)}
                  />
                ))}
              </ListCard>
            </Section>
          )}
        </>
      )}
    </QueryContent>
  )
}
