import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { ListRow } from '../ui/ListRow'

export function NotificationStatusRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { permission } = useNotificationPermission()
  const isOff = permission !== undefined && permission !== 'granted'
  return (
    <ListRow
      icon={isOff ? BellOff : Bell}
      tone={isOff ? 'warning' : 'primary'}
      title={t('notifications.status.title')}
      subtitle={
        permission && t(isOff ? 'notifications.status.rowOff' : 'notifications.status.rowOn')
      }
      onPress={() => navigation.navigate('NotificationStatus')}
    />
  )
}
