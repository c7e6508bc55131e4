import { syncAccount } from '../../services/account/account-sync'
import { useLocationAccess } from '../location/use-location-access'
import { useNotificationPermission } from '../notifications/use-notification-permission'
import { useSetting, useUpdateSettings } from '../settings/use-settings'
import { useServiceContext } from '../use-service-context'

interface NearbyAlertsState {
  isEnabled: boolean
  /** Enabling also asks for each permission that the user has not decided yet. */
  setEnabled: (isEnabled: boolean) => Promise<void>
}

export function useNearbyAlerts(): NearbyAlertsState {
  const context = useServiceContext()
  const { access, requestAccess } = useLocationAccess()
  const { permission, requestPermission } = useNotificationPermission()
  const { mutateAsync: updateSettings } = useUpdateSettings()
  return {
    isEnabled: useSetting('nearbyAlerts') === 'allowed',
    async setEnabled(isEnabled) {
      await updateSettings({ nearbyAlerts: isEnabled ? 'allowed' : 'declined' })
      if (!isEnabled || ![access, permission].includes('undetermined')) return
      if (permission === 'undetermined') await requestPermission()
      if (access === 'undetermined') await requestAccess()
      void syncAccount(context)
    },
  }
}
