import { DAY_MS, toWallClockTime } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useHazardWarnings } from '../../hooks/hazards/use-hazard-records'
import { HAZARD_ICONS } from '../../hooks/map/point-appearance'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useClock } from '../../hooks/use-clock'
import { AppText } from '../ui/AppText'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { StatusBadge } from '../ui/StatusBadge'
import { HazardDraftList } from './HazardDraftList'
import { HazardVoteButtons } from './HazardVoteButtons'

/** A vote describes the present, so an older walk is no evidence. */
const MAX_WARNING_AGE_MS = DAY_MS

export function PassedHazards({ walkId }: { walkId: string }): ReactElement {
  const { t } = useTranslation()
  const { nowMs, timeZone } = useClock()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const warnings = useHazardWarnings(walkId).filter(
    warning => nowMs - warning.warnedAt < MAX_WARNING_AGE_MS
  )
  return (
    <>
      {warnings.length > 0 && (
        <Section title={t('hazards.passed.title')}>
          <AppText variant="small" color="on-surface-variant" className="-mt-2">
            {t(isOnline ? 'hazards.passed.question' : 'hazards.passed.offline')}
          </AppText>
          <ListCard>
            {warnings.map(({ hazardId, hazardType, warnedAt, vote }) => (
              <View key={hazardId} className="pb-3">
                <ListRow
                  icon={HAZARD_ICONS[hazardType]}
                  tone="error"
                  title={t(`hazards.titles.${hazardType}`)}
                  subtitle={t('hazards.passed.time', {
                    time: toWallClockTime(warnedAt, timeZone).slice(11),
                  })}
                  onPress={() => navigation.navigate('PointDetail', { pointId: hazardId })}
                />
                {vote ? (
                  <View className="flex-row">
                    <StatusBadge
                      tone="success"
                      icon={CircleCheck}
                      label={t(`hazards.votes.own.${vote}`)}
                    />
                  </View>
                ) : (
                  <HazardVoteButtons hazardId={hazardId} isSecondary />
                )}
              </View>
            ))}
          </ListCard>
        </Section>
      )}
      <HazardDraftList />
    </>
  )
}
