import { formatPhoneNumber, type LostAlert, type LostAlertStatus } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { resolveLostAlert } from '../../api/lost-alerts'
import { LOST_ALERT_MUTATION_OPTIONS } from '../../hooks/lost/use-lost-alerts'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useExternalApps } from '../../hooks/use-external-apps'
import { requestConfirmation } from '../../store/overlay-store'
import { Button } from '../ui/Button'

interface LostAlertActionProps {
  alert: LostAlert
  status: LostAlertStatus
}

export function LostAlertAction({ alert, status }: LostAlertActionProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const pet = usePetById(alert.petId)
  const { callPhoneNumber } = useExternalApps()
  const resolveMutation = useServerMutation(resolveLostAlert, {
    ...LOST_ALERT_MUTATION_OPTIONS,
    showsErrorToast: true,
  })
  const { contactPhone, lat, lng } = alert

  async function confirmResolution(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lost.resolve.question', { name: alert.petName }),
      message: t('lost.resolve.message'),
      confirmLabel: t('lost.resolve.confirm'),
    })
    if (isConfirmed) await resolveMutation.mutateAsync(alert.id)
  }

  if (status === 'expired' && pet?.archivedAt === null) {
    return (
      <Button
        label={t('lost.renew')}
        onPress={() =>
          navigation.navigate('LostAlertForm', { petId: pet.id, position: { lat, lng } })
        }
      />
    )
  }
  if (status !== 'active') return null
  if (alert.isOwner) {
    return (
      <Button
        icon={Check}
        label={t('lost.resolve.action')}
        isDisabled={!isOnline}
        onPress={confirmResolution}
      />
    )
  }
  if (contactPhone === null) return null
  return (
    <Button
      icon={Phone}
      label={t('lost.call', { phoneNumber: formatPhoneNumber(contactPhone) })}
      onPress={() => callPhoneNumber(contactPhone)}
    />
  )
}
