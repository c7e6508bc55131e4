import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLocateUser } from '../../hooks/location/use-locate-user'
import { useLocationAccess } from '../../hooks/location/use-location-access'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { useServiceContext } from '../../hooks/use-service-context'
import { syncAccount } from '../../services/account/account-sync'
import { hasPositionAccess } from '../../services/location/location-access'
import { Banner } from '../ui/Banner'

/** Names the missing permission when nearby alerts are on but cannot arrive. */
export function NearbyAlertsWarning(): ReactElement | null {
  const { t } = useTranslation()
  const context = useServiceContext()
  const { access } = useLocationAccess()
  const locateUser = useLocateUser()
  const { permission, requestPermission } = useNotificationPermission()
  const lacksNotifications = permission !== undefined && permission !== 'granted'
  const lacksLocation = access !== undefined && !hasPositionAccess(access)
  if (!lacksNotifications && !lacksLocation) return null

  async function requestMissingPermission(): Promise<void> {
    await (lacksNotifications ? requestPermission() : locateUser())
    await syncAccount(context)
  }

  return (
    <Banner
      tone="warning"
      message={t('account.alerts.blocked')}
      detail={t(
        lacksNotifications ? 'account.alerts.needsNotifications' : 'account.alerts.needsLocation'
      )}
      onPress={requestMissingPermission}
    />
  )
}
