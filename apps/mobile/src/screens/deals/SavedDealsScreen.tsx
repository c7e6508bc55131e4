import Bookmark from 'lucide-react-native/icons/bookmark'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DealList } from '../../components/deals/DealList'
import { EmptyState } from '../../components/ui/EmptyState'
import { QueryContent } from '../../components/ui/QueryContent'
import { Screen } from '../../components/ui/Screen'
import { useDealCatalog, useDealDate } from '../../hooks/deals/use-deal-catalog'
import { useSavedDealsQuery } from '../../hooks/deals/use-saved-deals'
import type { StackScreenProps } from '../../navigation/params'
import { groupSavedDeals, SAVED_DEAL_GROUPS } from '../../services/deals/deal-status'

export function SavedDealsScreen({ navigation }: StackScreenProps<'SavedDeals'>): ReactElement {
  const { t } = useTranslation()
  const dealDate = useDealDate()
  const catalogQuery = useDealCatalog()
  const savedQuery = useSavedDealsQuery()
  const sections = useMemo(() => {
    const groups = groupSavedDeals(savedQuery.data ?? [], dealDate)
    return SAVED_DEAL_GROUPS.map(group => ({
      title: t(`deals.saved.groups.${group}`),
      deals: groups[group].map(({ deal }) => deal),
    }))
  }, [savedQuery.data, dealDate, t])

  return (
    <Screen title={t('deals.saved.title')} isScrollable={false}>
      <QueryContent query={savedQuery}>
        {() => (
          <DealList
            sections={sections}
            catalogQuery={catalogQuery}
            emptyState={
              <EmptyState
                icon={Bookmark}
                title={t('deals.saved.emptyTitle')}
                message={t('deals.saved.emptyMessage')}
                action={{
                  label: t('deals.browse'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Deals' }),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  )
}
