import type { LocationFix } from '@patiyol/shared'
import { useTranslation } from 'react-i18next'
import { hasPositionAccess } from '../../services/location/location-access'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { usePlatform } from '../use-service-context'
import { useCurrentPosition } from './use-current-position'
import { useLocationAccess } from './use-location-access'

/** For a "my location" button: the function asks for permission and explains a failure itself. */
export function useLocateUser(): () => Promise<LocationFix | null> {
  const { t } = useTranslation()
  const { links } = usePlatform()
  const { access, requestAccess } = useLocationAccess()
  const { refreshPosition } = useCurrentPosition()

  return async () => {
    const newAccess = hasPositionAccess(access) ? access : await requestAccess()
    if (hasPositionAccess(newAccess)) {
      const position = await refreshPosition()
      if (!position) showToast({ message: t('map.location.notFound'), isError: true })
      return position
    }
    const isConfirmed = await requestConfirmation({
      title: t('map.location.offTitle'),
      message: t(newAccess === 'disabled' ? 'map.location.disabled' : 'map.location.denied'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    })
    if (isConfirmed)
      await (newAccess === 'disabled' ? links.openLocationSettings() : links.openAppSettings())
    return null
  }
}
