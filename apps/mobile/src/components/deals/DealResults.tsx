import type { Deal } from '@patiyol/shared'
import SearchX from 'lucide-react-native/icons/search-x'
import TicketPercent from 'lucide-react-native/icons/ticket-percent'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useActiveDeals, useDealSections } from '../../hooks/deals/use-deal-sections'
import type { ServerQuery } from '../../hooks/server/use-server-query'
import type { DealFilters } from '../../services/deals/deal-filters'
import { EmptyState } from '../ui/EmptyState'
import { CityFilter } from './CityFilter'
import { DealList } from './DealList'

interface DealResultsProps {
  deals: Deal[]
  catalogQuery: ServerQuery<Deal[]>
  filters: DealFilters
  onCityChange: (city: string | null) => void
  onClearFilters: () => void
}

export function DealResults({
  deals,
  catalogQuery,
  filters,
  onCityChange,
  onClearFilters,
}: DealResultsProps): ReactElement {
  const { t } = useTranslation()
  const activeDeals = useActiveDeals(deals)
  const sections = useDealSections(activeDeals, filters)
  const hasDeals = activeDeals.length > 0
  return (
    <DealList
      sections={sections}
      catalogQuery={catalogQuery}
      scrollResetKey={JSON.stringify(filters)}
      headerAction={
        hasDeals && <CityFilter deals={activeDeals} value={filters.city} onChange={onCityChange} />
      }
      emptyState={
        hasDeals ? (
          <EmptyState
            icon={SearchX}
            title={t('deals.noMatches.title')}
            message={t('deals.noMatches.message')}
            action={{ label: t('deals.noMatches.action'), onPress: onClearFilters }}
          />
        ) : (
          <EmptyState
            icon={TicketPercent}
            title={t('deals.empty.title')}
            message={t('deals.empty.message')}
            action={{
              label: t('deals.empty.action'),
              onPress: catalogQuery.refetch,
              isDisabled: catalogQuery.errorCode === 'offline',
            }}
          />
        )
      }
    />
  )
}
