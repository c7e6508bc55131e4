import type { PlannedDose } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { needsAttention, type VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import {
  describeDueReason,
  describeDueSource,
  describeInvalidDose,
  describeRestart,
} from '../../services/vaccines/vaccine-text'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { DueBadge } from './DueBadge'

/** The next due date, with the rule and the source that produced it. */
export function NextDoseSummary({
  schedule,
  dose,
}: {
  schedule: VaccineSchedule
  dose: PlannedDose
}): ReactElement {
  const { t } = useTranslation()
  const { formatDate, formatShortDate } = useFormatter()
  const navigation = useNavigation()
  const today = useToday()
  const { dueDate, notBeforeDate, reason } = dose
  const invalidText = describeInvalidDose(t, schedule, dose)
  const restartText = describeRestart(t, dose)
  const dependsOnAge = reason.kind === 'firstAge' || reason.kind === 'finalAge'
  return (
    <Card className="gap-3">
      <View>
        <AppText variant="small" color="on-surface-variant">
          {t('vaccines.detail.nextDose', { name: schedule.pet.name })}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="title">{formatDate(dueDate, 'long')}</AppText>
          {needsAttention(schedule, today) && <DueBadge dueDate={dueDate} />}
        </View>
      </View>
      <View>
        <AppText>{describeDueReason(t, schedule, reason)}</AppText>
        <AppText variant="small" color="on-surface-variant">
          {t('vaccines.sources.line', { source: describeDueSource(t, schedule, reason) })}
        </AppText>
      </View>
      {notBeforeDate !== null && notBeforeDate > today && (
        <Banner
          message={t('vaccines.dose.notBefore', { date: formatShortDate(notBeforeDate, today) })}
          detail={t('vaccines.dose.notBeforeDetail')}
        />
      )}
      {invalidText ? (
        <Banner tone="warning" message={t('vaccines.dose.tooEarly')} detail={invalidText} />
      ) : null}
      {restartText ? (
        <Banner tone="warning" message={restartText} detail={t('vaccines.detail.restartDetail')} />
      ) : null}
      {dependsOnAge && schedule.pet.isBirthDateEstimated && (
        <Banner tone="neutral" message={t('vaccines.detail.estimatedAge')} />
      )}
      {schedule.pet.birthDate === null &&
        schedule.protocolItem?.category === 'vaccine' &&
        !schedule.isSeriesComplete && (
          <Banner
            tone="neutral"
            message={t('vaccines.detail.unknownAge')}
            detail={t('vaccines.detail.unknownAgeDetail')}
            onPress={() => navigation.navigate('PetForm', { petId: schedule.pet.id })}
          />
        )}
    </Card>
  )
}
