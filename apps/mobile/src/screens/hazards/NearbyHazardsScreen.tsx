import { getCircleBoundingBox, type Hazard } from '@patiyol/shared'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import Binoculars from 'lucide-react-native/icons/binoculars'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HazardDraftList } from '../../components/hazards/HazardDraftList'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { AppText } from '../../components/ui/AppText'
import { EmptyState } from '../../components/ui/EmptyState'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { StatusBadge } from '../../components/ui/StatusBadge'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { HAZARD_ICONS } from '../../hooks/map/point-appearance'
import { useMapPoints } from '../../hooks/map/use-map-points'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { StackScreenProps } from '../../navigation/params'
import {
  NEARBY_HAZARD_RADIUS_M,
  sortByDistance,
  type WithDistance,
} from '../../services/hazards/hazard-proximity'
import { getDefaultPinPosition, isInRegion } from '../../services/map/map-region'
import { getPointCells } from '../../services/map/point-cells'

const LIST_STYLE = { paddingHorizontal: 16, paddingBottom: 16 }

function HazardRow({ hazard }: { hazard: WithDistance<Hazard> }): ReactElement {
  const { t } = useTranslation()
  const { formatDistance, formatTimeAgo } = useFormatter()
  const navigation = useNavigation()
  const facts = [
    formatTimeAgo(useClock().nowMs - Date.parse(hazard.createdAt)),
    hazard.confirmations > 0 && t('hazards.nearby.confirmations', { count: hazard.confirmations }),
    hazard.isReportedGone && t('hazards.status.reportedGone'),
  ]
  return (
    <View className="pb-2">
      <ListCard>
        <ListRow
          icon={HAZARD_ICONS[hazard.hazardType]}
          tone="error"
          title={t(`hazards.titles.${hazard.hazardType}`)}
          subtitle={facts.filter(Boolean).join(' · ')}
          trailing={<StatusBadge tone="neutral" label={formatDistance(hazard.distanceM)} />}
          onPress={() => navigation.navigate('PointDetail', { pointId: hazard.id })}
        />
      </ListCard>
    </View>
  )
}

export function NearbyHazardsScreen({
  navigation,
  route,
}: StackScreenProps<'NearbyHazards'>): ReactElement {
  const { t } = useTranslation()
  const { region } = route.params
  const { position } = useCurrentPosition()
  const origin = position && isInRegion(position, region, 2) ? position : region
  const query = useMapPoints(
    getPointCells(getCircleBoundingBox(origin, NEARBY_HAZARD_RADIUS_M)),
    useIsFocused()
  )
  const hazards = useMemo(
    () =>
      sortByDistance(
        query.data?.filter(point => point.kind === 'hazard') ?? [],
        origin,
        NEARBY_HAZARD_RADIUS_M
      ),
    [origin, query.data]
  )

  return (
    <Screen title={t('hazards.nearby.title')} isScrollable={false}>
      <FlashList
        data={hazards}
        keyExtractor={hazard => hazard.id}
        renderItem={({ item }) => <HazardRow hazard={item} />}
        contentContainerStyle={LIST_STYLE}
        // A nearer hazard must appear in view, not above it.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {(hazards.length > 0 || query.isComplete) && <OfflineBanner query={query} />}
            <HazardDraftList />
            {hazards.length > 0 && (
              <AppText variant="small" color="on-surface-variant">
                {t(origin === position ? 'hazards.nearby.fromYou' : 'hazards.nearby.fromCenter')}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          <ServerQueryContent
            query={query.isComplete ? { ...query, data: [] } : { ...query, data: undefined }}
          >
            {() => (
              <EmptyState
                icon={Binoculars}
                tone="info"
                title={t('hazards.nearby.emptyTitle')}
                message={t('hazards.nearby.emptyMessage')}
                action={{
                  label: t('hazards.form.newTitle'),
                  isDisabled: query.isOffline,
                  onPress: () =>
                    navigation.navigate('HazardForm', {
                      hazardType: 'glass',
                      position: getDefaultPinPosition(region, position),
                    }),
                }}
              />
            )}
          </ServerQueryContent>
        }
      />
    </Screen>
  )
}
