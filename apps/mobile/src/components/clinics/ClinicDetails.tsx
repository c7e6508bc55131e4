import { formatPhoneNumber } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Clock from 'lucide-react-native/icons/clock'
import Navigation from 'lucide-react-native/icons/navigation'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useExternalApps } from '../../hooks/use-external-apps'
import { useFormatter } from '../../hooks/use-formatter'
import type { NearbyClinic } from '../../services/clinics/clinic-groups'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { StatusBadge } from '../ui/StatusBadge'

export function getClinicName(t: TFunction, clinic: NearbyClinic): string {
  return clinic.name ?? t('clinics.unnamed')
}

export function getAvailabilityLabel(t: TFunction, clinic: NearbyClinic): string {
  if (clinic.availability !== 'open') return t(`clinics.status.${clinic.availability}`)
  if (clinic.isAlwaysOpen) return t('clinics.status.alwaysOpen')
  return clinic.closingTime
    ? t('clinics.status.openUntil', { time: clinic.closingTime })
    : t('clinics.status.open')
}

interface ClinicDetailsProps {
  clinic: NearbyClinic
  /** From the user; null when their position is unknown. */
  distanceM: number | null
}

export function ClinicDetails({ clinic, distanceM }: ClinicDetailsProps): ReactElement {
  const { t } = useTranslation()
  const { formatDistance } = useFormatter()
  const { callPhoneNumber, openDirections } = useExternalApps()
  const { address, phone } = clinic
  const name = getClinicName(t, clinic)
  const isOpen = clinic.availability === 'open'
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusBadge
          tone={isOpen ? 'success' : clinic.availability === 'stale' ? 'warning' : 'neutral'}
          icon={isOpen ? Clock : CircleQuestionMark}
          label={getAvailabilityLabel(t, clinic)}
        />
        {distanceM !== null && (
          <AppText variant="smallStrong">
            {t('map.point.distance', { distance: formatDistance(distanceM) })}
          </AppText>
        )}
      </View>
      <AppText variant="small" color="on-surface-variant" selectable>
        {address ? `${address}\n` : ''}
        {phone ? formatPhoneNumber(phone) : t('clinics.noPhone')}
      </AppText>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {phone !== null && (
          <Button
            className="grow"
            variant={isOpen ? 'primary' : 'tonal'}
            icon={Phone}
            label={t('clinics.call')}
            accessibilityLabel={`${t('clinics.call')}: ${name}`}
            onPress={() => callPhoneNumber(phone)}
          />
        )}
        <Button
          className="grow"
          variant="outline"
          icon={Navigation}
          label={t('map.point.directions')}
          accessibilityLabel={`${t('map.point.directions')}: ${name}`}
          onPress={() => openDirections(clinic)}
        />
      </View>
    </View>
  )
}
