import { formatPhoneNumber, getLostAlertStatus, type LostAlert } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { resolveLostAlert } from '../../api/lost-alerts'
import { LOST_ALERT_MUTATION_OPTIONS } from '../../hooks/lost/use-lost-alerts'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useClock } from '../../hooks/use-clock'
import { useExternalApps } from '../../hooks/use-external-apps'
import { requestConfirmation } from '../../store/overlay-store'
import type { ButtonProps } from '../ui/Button'

/** The screen's primary button, or null when the viewer has nothing to do. */
export function useLostAlertAction(alert: LostAlert | undefined): ButtonProps | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { nowMs } = useClock()
  const isOnline = useIsOnline()
  const pet = usePetById(alert?.petId)
  const { callPhoneNumber } = useExternalApps()
  const resolveMutation = useServerMutation(resolveLostAlert, {
    ...LOST_ALERT_MUTATION_OPTIONS,
    showsErrorToast: true,
  })
  if (!alert) return null
  const { id, petName, contactPhone, lat, lng } = alert
  const status = getLostAlertStatus(alert, nowMs)

  async function confirmResolution(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lost.resolve.question', { name: petName }),
      message: t('lost.resolve.message'),
      confirmLabel: t('lost.resolve.confirm'),
    })
    if (isConfirmed) await resolveMutation.mutateAsync(id)
  }

  if (status === 'expired' && pet?.archivedAt === null) {
    return {
      label: t('lost.renew'),
      onPress: () =>
        navigation.navigate('LostAlertForm', { petId: pet.id, position: { lat, lng } }),
    }
  }
  if (status !== 'active') return null
  if (alert.isOwner) {
    return {
      icon: Check,
      label: t('lost.resolve.action'),
      isDisabled: !isOnline,
      onPress: confirmResolution,
    }
  }
  if (contactPhone === null) return null
  return {
    icon: Phone,
    label: t('lost.call', { phoneNumber: formatPhoneNumber(contactPhone) }),
    onPress: () => callPhoneNumber(contactPhone),
  }
}
