import { addDays, getWeekStart } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { clsx } from 'clsx'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import type { Walk } from '../../database/schema/walks'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { useWalkHistory } from '../../hooks/walks/use-saved-walks'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { sumWalks, type WalkGroup } from '../../services/walks/walk-history'
import { AppText } from '../ui/AppText'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { WalkChart } from './WalkChart'

/** A week's header has no `walk`. */
interface HistoryItem {
  week: WalkGroup
  walk?: Walk
}

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 }

function WeekHeader({ week }: { week: WalkGroup }): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const { formatShortDate } = useFormatter()
  const { formatDistance } = useWalkFormatter()
  const relativeTitles = {
    [getWeekStart(today)]: t('walks.history.thisWeek'),
    [getWeekStart(addDays(today, -7))]: t('walks.history.lastWeek'),
  }
  const title =
    relativeTitles[week.date] ??
    [week.date, addDays(week.date, 6)].map(date => formatShortDate(date, today)).join(' – ')
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-3 pt-4">
      <AppText variant="bodyStrong" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="small" color="on-surface-variant">
        {formatDistance(sumWalks(week.walks, 'distanceM'))}
      </AppText>
    </View>
  )
}

function WalkRow({ week, walk }: Required<HistoryItem>): ReactElement {
  const navigation = useNavigation()
  const { formatDayTime, formatDistance, formatDuration } = useWalkFormatter()
  const isFirst = walk === week.walks[0]
  return (
    <View
      className={clsx(
        'border-x border-divider bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        walk === week.walks.at(-1) && 'rounded-b-card border-b'
      )}
    >
      {!isFirst && <View className="h-px bg-divider" />}
      <ListRow
        icon={Footprints}
        title={`${formatDistance(walk.distanceM)} · ${formatDuration(walk.durationS)}`}
        subtitle={formatDayTime(walk.startedAt)}
        onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
      />
    </View>
  )
}

function renderItem({ item: { week, walk } }: { item: HistoryItem }): ReactElement {
  return walk ? <WalkRow week={week} walk={walk} /> : <WeekHeader week={week} />
}

interface WalkHistoryListProps {
  petId: string
  /** Scrolls with the list, so that it fits at any text size. */
  notice: ReactNode
}

export function WalkHistoryList({ petId, notice }: WalkHistoryListProps): ReactElement {
  const { t } = useTranslation()
  const { query, loadNextPage } = useWalkHistory(petId)
  return (
    <QueryContent query={query}>
      {({ days, weeks }) =>
        weeks.length === 0 ? (
          <ScrollView tabIndex={0} contentContainerClassName="grow px-4">
            {notice}
            <EmptyState
              icon={Footprints}
              title={t('walks.history.emptyTitle')}
              message={t('walks.history.emptyMessage')}
            />
          </ScrollView>
        ) : (
          <FlashList<HistoryItem>
            data={weeks.flatMap(week => [{ week }, ...week.walks.map(walk => ({ week, walk }))])}
            renderItem={renderItem}
            keyExtractor={({ week, walk }) => walk?.id ?? week.date}
            getItemType={({ walk }) => (walk ? 'walk' : 'week')}
            ListHeaderComponent={
              <View className="gap-3">
                {notice}
                <WalkChart days={days} />
              </View>
            }
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadNextPage}
          />
        )
      }
    </QueryContent>
  )
}
