import {
  formatPhoneNumber,
  toCalendarDate,
  type LostAlert,
  type LostAlertStatus,
} from '@patiyol/shared'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Siren from 'lucide-react-native/icons/siren'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AnimalHeading } from '../community/AnimalHeading'
import { createLostAlertPin } from '../community/community-pins'
import { LocationSection } from '../community/LocationSection'
import { SPECIES_ICONS } from '../pets/species-icons'
import { SharedPhotoView } from '../server/SharedPhotoView'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { StatusBadge } from '../ui/StatusBadge'

const PHOTO_STYLE = { width: '100%', aspectRatio: 4 / 3 } as const

interface LostAlertDetailsProps {
  alert: LostAlert
  status: LostAlertStatus
}

export function LostAlertDetails({ alert, status }: LostAlertDetailsProps): ReactElement {
  const { t } = useTranslation()
  const { formatShortDate, formatTimeAgo } = useFormatter()
  const { nowMs, timeZone, today } = useClock()
  const age = formatTimeAgo(nowMs - Date.parse(alert.createdAt))
  const expiryDate = formatShortDate(toCalendarDate(Date.parse(alert.expiresAt), timeZone), today)
  return (
    <>
      {status === 'found' && <Banner tone="success" icon={CircleCheck} message={t('lost.found')} />}
      {status === 'expired' && <Banner tone="neutral" icon={Clock} message={t('lost.expired')} />}
      {alert.photoKey !== null && (
        <SharedPhotoView
          photo={alert.photoKey}
          label={t('map.photos.of', { title: alert.petName })}
          style={PHOTO_STYLE}
        />
      )}
      <AnimalHeading
        icon={SPECIES_ICONS[alert.species]}
        tone={status === 'active' ? 'error' : 'neutral'}
        name={alert.petName}
        summary={`${t(`pets.species.${alert.species}`)} · ${t('lost.reported', { age })}`}
      />
      {status === 'active' && (
        <>
          <View className="flex-row flex-wrap gap-2">
            <StatusBadge tone="error" icon={Siren} label={t('lost.missing')} />
            <StatusBadge tone="info" icon={Clock} label={t('lost.until', { date: expiryDate })} />
          </View>
          {alert.note ? <AppText selectable>{alert.note}</AppText> : null}
          {alert.contactPhone === null && (
            <Banner message={t(alert.isOwner ? 'lost.form.phoneHidden' : 'lost.noPhone')} />
          )}
          {alert.contactPhone !== null && alert.isOwner && (
            <Banner
              message={t('lost.ownPhone', { phoneNumber: formatPhoneNumber(alert.contactPhone) })}
            />
          )}
          <LocationSection title={t('lost.lastSeen')} pin={createLostAlertPin(t, alert)} />
        </>
      )}
    </>
  )
}
