import type { LogEntry } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'

export function RecentDoseNote({ dose }: { dose: LogEntry }): ReactElement {
  const { t } = useTranslation()
  const time = useFormatter().formatDayTime(dose.actualAt, useToday())
  return (
    <AppText variant="smallStrong" color="warning">
      {t('reminders.occurrence.lastGiven', { time })}
    </AppText>
  )
}
