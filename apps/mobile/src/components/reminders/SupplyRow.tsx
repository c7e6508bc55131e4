import type { SupplyForecast } from '@patiyol/shared'
import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Reminder } from '../../services/reminders/load-reminders'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'

interface SupplyRowProps {
  reminder: Reminder
  forecast: SupplyForecast | null
  title: string
  subtitle: string
  onRefill: (reminder: Reminder) => void
}

export function SupplyRow({ reminder, forecast, onRefill, ...text }: SupplyRowProps): ReactElement {
  const { t } = useTranslation()
  const label = t('reminders.supply.refill')
  return (
    <ListRow
      {...text}
      icon={Package}
      tone={forecast?.kind === 'runsOut' && forecast.isLow ? 'warning' : 'info'}
      action={
        <Button
          variant="neutral"
          size="small"
          label={label}
          accessibilityLabel={`${label}: ${reminder.title}`}
          onPress={() => onRefill(reminder)}
        />
      }
    />
  )
}
