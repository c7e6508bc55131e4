import { useNavigation } from '@react-navigation/native'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { Banner } from '../ui/Banner'

export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { permission } = useNotificationPermission()
  if (permission === undefined || permission === 'granted') return null
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t('notifications.status.off')}
      detail={t('notifications.status.offDetail')}
      onPress={() => navigation.navigate('NotificationStatus')}
    />
  )
}
