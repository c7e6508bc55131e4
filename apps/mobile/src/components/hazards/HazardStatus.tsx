import { DAY_MS, HOUR_MS, isPointActive, MINUTE_MS, type Hazard } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Phone from 'lucide-react-native/icons/phone'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { StatusBadge } from '../ui/StatusBadge'
import { HazardVoteButtons } from './HazardVoteButtons'

function HazardBadges({ hazard }: { hazard: Hazard }): ReactElement {
  const { t } = useTranslation()
  const { formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  const { confirmations, lastConfirmedAt, viewerVote } = hazard
  const ageMs = lastConfirmedAt ? nowMs - Date.parse(lastConfirmedAt) : Infinity
  const age = lastConfirmedAt && formatTimeAgo(ageMs)
  const remainingMs = Date.parse(hazard.expiresAt) - nowMs
  return (
    <View className="flex-row flex-wrap gap-2">
      {confirmations > 0 && age ? (
        <StatusBadge
          tone="success"
          icon={Users}
          label={t(ageMs < MINUTE_MS ? 'hazards.status.confirmedNow' : 'hazards.status.confirmed', {
            count: confirmations,
            age,
          })}
        />
      ) : (
        <StatusBadge
          tone="neutral"
          icon={Users}
          label={age ? t('hazards.status.lastSeen', { age }) : t('hazards.status.unconfirmed')}
        />
      )}
      <StatusBadge
        tone="info"
        label={
          remainingMs < DAY_MS
            ? t('hazards.status.hoursLeft', { count: Math.ceil(remainingMs / HOUR_MS) })
            : t('hazards.status.daysLeft', { count: Math.round(remainingMs / DAY_MS) })
        }
      />
      {hazard.isReportedGone && (
        <StatusBadge
          tone="warning"
          icon={CircleQuestionMark}
          label={t('hazards.status.reportedGone')}
        />
      )}
      {viewerVote && (
        <StatusBadge
          tone="primary"
          icon={CircleCheck}
          label={t(`hazards.votes.own.${viewerVote}`)}
        />
      )}
    </View>
  )
}

export function HazardStatus({ hazard }: { hazard: Hazard }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { nowMs } = useClock()
  const isExpired = nowMs >= Date.parse(hazard.expiresAt)
  return (
    <>
      {isPointActive(hazard, nowMs) ? (
        <>
          <HazardBadges hazard={hazard} />
          <HazardVoteButtons hazardId={hazard.id} viewerVote={hazard.viewerVote} />
        </>
      ) : (
        <Banner
          tone="neutral"
          message={t(isExpired ? 'hazards.status.expired' : 'hazards.status.resolved')}
          detail={t('hazards.status.stayCareful')}
        />
      )}
      {(hazard.hazardType === 'poison' || hazard.hazardType === 'pesticide') && (
        <View className="gap-2">
          <Banner
            tone="error"
            icon={Phone}
            message={t('hazards.findVet')}
            onPress={() => navigation.navigate('EmergencyVets')}
          />
          <AppText variant="small" color="on-surface-variant">
            {t('hazards.vetAdvice')}
          </AppText>
        </View>
      )}
    </>
  )
}
