import { useTranslation } from 'react-i18next'
import type { LocationAccess } from '../../platform/location'
import type { Links } from '../../platform/system'
import { requestConfirmation } from '../../store/overlay-store'
import { useLocationAccess } from '../location/use-location-access'
import { usePlatform } from '../use-service-context'

export type AccessProblem = Exclude<LocationAccess, 'granted' | 'undetermined'>

interface WalkAccess {
  access: LocationAccess | undefined
  problem: AccessProblem | null
  /** Requests precise location. Without it, says why it is needed and resolves to false. */
  ensureAccess: () => Promise<boolean>
}

function getAccessProblem(access: LocationAccess | undefined): AccessProblem | null {
  return !access || access === 'granted' || access === 'undetermined' ? null : access
}

export function openAccessSettings(links: Links, problem: AccessProblem): Promise<void> {
  return problem === 'disabled' ? links.openLocationSettings() : links.openAppSettings()
}

export function useWalkAccess(): WalkAccess {
  const { t } = useTranslation()
  const { links } = usePlatform()
  const { access, requestAccess } = useLocationAccess()

  async function ensureAccess(): Promise<boolean> {
    const result = await requestAccess()
    if (result === 'granted') return true
    const problem = getAccessProblem(result) ?? 'denied'
    const shouldOpenSettings = await requestConfirmation({
      title: t(`walks.access.${problem}.title`),
      message: t(`walks.access.${problem}.message`),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    })
    if (shouldOpenSettings) await openAccessSettings(links, problem)
    return false
  }
  return { access, problem: getAccessProblem(access), ensureAccess }
}
