import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import TicketCheck from 'lucide-react-native/icons/ticket-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { useLocalMutation } from '../../hooks/use-local-data'
import {
  canScheduleDealReminder,
  getDealReminderTime,
} from '../../services/deals/deal-notifications'
import { saveDeal } from '../../services/deals/saved-deals'
import { Banner } from '../ui/Banner'
import { ListCard } from '../ui/ListCard'
import { ToggleRow } from '../ui/ToggleRow'
import type { DealProps } from './deal-props'

/** Either option also saves a deal that is not saved yet. */
export function SavedDealOptions({ deal, saved }: Omit<DealProps, 'status'>): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime } = useFormatter()
  const clock = useClock()
  const { permission, requestPermission } = useNotificationPermission()
  const saveMutation = useLocalMutation(saveDeal)
  const isUsed = saved !== undefined && saved.usedAt !== null
  const canRemind = !isUsed && canScheduleDealReminder(deal, clock)
  const hasReminder = canRemind && saved?.isReminderEnabled === true

  async function setReminderEnabled(isReminderEnabled: boolean): Promise<void> {
    await saveMutation.mutateAsync({ deal, isReminderEnabled })
    if (isReminderEnabled && permission === 'undetermined') await requestPermission()
  }

  return (
    <>
      <ListCard>
        <ToggleRow
          role="checkbox"
          icon={TicketCheck}
          tone="success"
          title={t('deals.options.used')}
          isChecked={isUsed}
          onChange={isChecked =>
            saveMutation.mutateAsync({ deal, usedAt: isChecked ? clock.nowMs : null })
          }
        />
        {canRemind && (
          <ToggleRow
            icon={Bell}
            tone="info"
            title={t('deals.options.remind')}
            subtitle={formatDayTime(getDealReminderTime(deal), clock.today)}
            isChecked={hasReminder}
            onChange={setReminderEnabled}
          />
        )}
      </ListCard>
      {hasReminder && permission !== undefined && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('deals.options.notificationsOff')}
          detail={t('deals.options.allowNotifications')}
          onPress={requestPermission}
        />
      )}
    </>
  )
}
