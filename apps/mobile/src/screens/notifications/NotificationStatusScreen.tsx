import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import BellOff from 'lucide-react-native/icons/bell-off'
import Send from 'lucide-react-native/icons/send'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PendingNotifications } from '../../components/notifications/PendingNotifications'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { LoadingState } from '../../components/ui/LoadingState'
import { Screen } from '../../components/ui/Screen'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { useSetting } from '../../hooks/settings/use-settings'
import { usePlatform } from '../../hooks/use-service-context'
import { showToast } from '../../store/overlay-store'

export function NotificationStatusScreen(): ReactElement {
  const { t } = useTranslation()
  const { notifications, links } = usePlatform()
  const { permission, requestPermission } = useNotificationPermission()
  const soundPack = useSetting('soundPack')
  const title = t('notifications.status.title')

  async function sendTestNotification(): Promise<void> {
    await notifications.presentNotification(
      {
        title: t('notifications.status.testTitle'),
        body: t('notifications.status.testBody'),
        data: { url: 'patiyol://notifications' },
      },
      soundPack
    )
    showToast({ message: t('notifications.status.testSent') })
  }

  if (permission !== 'granted') {
    return (
      <Screen title={title}>
        {permission ? (
          <EmptyState
            icon={BellOff}
            tone="warning"
            title={t('notifications.status.off')}
            message={t('notifications.status.offDetail')}
            action={{
              label: t(
                permission === 'denied' ? 'common.openSettings' : 'notifications.status.turnOn'
              ),
              onPress: requestPermission,
            }}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    )
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          icon={Send}
          label={t('notifications.status.sendTest')}
          onPress={sendTestNotification}
        />
      }
    >
      <PendingNotifications>
        <ListCard>
          {links.openExactAlarmSettings && (
            <ListRow
              icon={AlarmClock}
              tone="warning"
              title={t('notifications.status.exactAlarms')}
              subtitle={t('notifications.status.exactAlarmsDetail')}
              onPress={links.openExactAlarmSettings}
            />
          )}
          <ListRow
            icon={Settings}
            tone="neutral"
            title={t('notifications.status.systemSettings')}
            subtitle={t('notifications.status.systemSettingsDetail')}
            onPress={() => links.openAppSettings()}
          />
        </ListCard>
      </PendingNotifications>
    </Screen>
  )
}
