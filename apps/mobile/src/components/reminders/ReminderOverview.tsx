import { findLastGivenEntry } from '@patiyol/shared'
import Pause from 'lucide-react-native/icons/pause'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSheetSelection } from '../../hooks/reminders/use-sheet-selection'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { Reminder } from '../../services/reminders/load-reminders'
import type { ReminderOccurrence, ReminderSummary } from '../../services/reminders/reminder-queries'
import { describeForecast, describeRule } from '../../services/reminders/reminder-text'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { ListCard } from '../ui/ListCard'
import { OccurrenceRow } from './OccurrenceRow'
import { RefillSheet } from './RefillSheet'
import { SupplyRow } from './SupplyRow'

interface ReminderOverviewProps {
  summary: ReminderSummary
  onSelect: (item: ReminderOccurrence) => void
}

export function ReminderOverview({ summary, onSelect }: ReminderOverviewProps): ReactElement {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const today = useToday()
  const refillSelection = useSheetSelection<Reminder>()
  const { reminder, nextOccurrence, forecast } = summary
  const { supply, isSuspended } = reminder
  const isMedicine = reminder.type === 'med'
  const lastDose = isMedicine ? findLastGivenEntry(reminder.entries) : null
  const suspensionKey = reminder.petArchivedAt === null ? 'pausedBanner' : 'archivedBanner'

  return (
    <>
      <Card className="gap-1">
        <AppText variant="small" color="on-surface-variant">
          {[reminder.petName, reminder.amount].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="bodyStrong">{describeRule(reminder.rule, t, formatter)}</AppText>
        {reminder.instructions ? <AppText selectable>{reminder.instructions}</AppText> : null}
        {lastDose && (
          <AppText variant="small" color="on-surface-variant">
            {t('reminders.occurrence.lastGiven', {
              time: formatter.formatDayTime(lastDose.actualAt, today),
            })}
          </AppText>
        )}
      </Card>
      {!nextOccurrence && (
        <Banner
          tone="neutral"
          icon={isSuspended ? Pause : undefined}
          message={t(`reminders.detail.${isSuspended ? suspensionKey : 'endedBanner'}`)}
        />
      )}
      {(nextOccurrence ?? supply) && (
        <ListCard>
          {nextOccurrence && (
            <OccurrenceRow
              item={{ reminder, occurrence: nextOccurrence }}
              title={formatter.formatDayTime(nextOccurrence.scheduledAt, today)}
              details={[t('reminders.detail.next')]}
              // A second tap lands on the following occurrence, and only a medicine asks first.
              hasQuickAction={isMedicine || nextOccurrence.status === 'due'}
              onPress={onSelect}
            />
          )}
          {supply && (
            <SupplyRow
              reminder={reminder}
              forecast={forecast}
              title={
                forecast ? describeForecast(forecast, reminder, t) : t('reminders.supply.title')
              }
              subtitle={t('reminders.supply.quantity', {
                quantity: formatter.formatNumber(supply.quantity),
              })}
              onRefill={refillSelection.openSheet}
            />
          )}
        </ListCard>
      )}
      <RefillSheet selection={refillSelection} />
    </>
  )
}
