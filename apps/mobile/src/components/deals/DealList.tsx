import type { Deal } from '@patiyol/shared'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, View } from 'react-native'
import { useDealDate } from '../../hooks/deals/use-deal-catalog'
import type { DealSection } from '../../hooks/deals/use-deal-sections'
import { useSavedDealsQuery } from '../../hooks/deals/use-saved-deals'
import type { ServerQuery } from '../../hooks/server/use-server-query'
import { usePressHandler } from '../../hooks/use-press-handler'
import { usePalette } from '../../hooks/use-theme'
import { getDealStatus } from '../../services/deals/deal-status'
import { OfflineBanner } from '../server/OfflineBanner'
import { AppText } from '../ui/AppText'
import { DealCard } from './DealCard'

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 12 }
/** FlashList lays out every item of its data on each change, so it gets a long list in pages. */
const PAGE_ITEM_COUNT = 50

/** A string is the title of a section. */
type ListItem = Deal | string

interface DealListProps {
  sections: DealSection[]
  catalogQuery: ServerQuery<Deal[]>
  emptyState: ReactElement
  /** Shown beside the first title, and above `emptyState`. */
  headerAction?: ReactNode
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string
}

function SectionHeader({ title, action }: { title?: string; action?: ReactNode }): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-end gap-2">
      {title ? (
        <AppText
          variant="bodyStrong"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          className="flex-1 py-1"
        >
          {title}
        </AppText>
      ) : null}
      {action}
    </View>
  )
}

export function DealList({
  sections,
  catalogQuery,
  emptyState,
  headerAction,
  scrollResetKey,
}: DealListProps): ReactElement {
  const palette = usePalette()
  const dealDate = useDealDate()
  const { data: savedDeals } = useSavedDealsQuery()
  const { handlePress: handleRefresh, isPending: isRefreshing } = usePressHandler(
    catalogQuery.refetch
  )
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const [page, setPage] = useState({ scrollResetKey, itemCount: PAGE_ITEM_COUNT })
  const maxItemCount = page.scrollResetKey === scrollResetKey ? page.itemCount : PAGE_ITEM_COUNT

  const { firstTitle, items } = useMemo(() => {
    const visibleSections = sections.filter(({ deals }) => deals.length > 0)
    return {
      firstTitle: visibleSections[0]?.title,
      items: visibleSections
        .flatMap(({ title, deals }) => [title, ...deals.slice(0, maxItemCount)])
        .slice(1, maxItemCount + 1),
    }
  }, [sections, maxItemCount])

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  function appendPage(): void {
    if (items.length === maxItemCount)
      setPage({ scrollResetKey, itemCount: maxItemCount + PAGE_ITEM_COUNT })
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') return <SectionHeader title={item} />
    const saved = savedDeals?.find(({ id }) => id === item.id)
    const status = getDealStatus({ ...saved, deal: item }, dealDate)
    return (
      <View className="pb-3">
        <DealCard deal={item} saved={saved} status={status} />
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      onEndReached={appendPage}
      onEndReachedThreshold={3}
      getItemType={item => typeof item}
      // Anchoring to a card would scroll the list when a filter adds cards above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={palette.primary}
          colors={[palette.primary]}
          progressBackgroundColor={palette.surface}
        />
      }
      ListHeaderComponent={
        <View className="gap-1 pt-1">
          {/* Saved deals are listed without a catalogue too. */}
          {catalogQuery.data && <OfflineBanner query={catalogQuery} />}
          <SectionHeader title={firstTitle} action={headerAction} />
        </View>
      }
      ListEmptyComponent={emptyState}
    />
  )
}
