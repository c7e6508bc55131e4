import { useNavigation } from '@react-navigation/native'
import TicketX from 'lucide-react-native/icons/ticket-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDealCatalog, useDealDate } from '../../hooks/deals/use-deal-catalog'
import { useSavedDealsQuery } from '../../hooks/deals/use-saved-deals'
import { getDealStatus } from '../../services/deals/deal-status'
import { ServerQueryContent } from '../server/ServerQueryContent'
import { EmptyState } from '../ui/EmptyState'
import { LoadingState } from '../ui/LoadingState'
import { QueryContent } from '../ui/QueryContent'
import { Screen } from '../ui/Screen'
import type { DealProps } from './deal-props'

interface DealGuardProps {
  dealId: string
  children: (props: DealProps) => ReactElement
}

/** Finds the deal in the catalog or among the saved deals, or shows a screen that says why not. */
export function DealGuard({ dealId, children }: DealGuardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dealDate = useDealDate()
  const catalogQuery = useDealCatalog()
  const savedQuery = useSavedDealsQuery()
  const saved = savedQuery.data?.find(({ id }) => id === dealId)
  const deal = catalogQuery.data?.find(({ id }) => id === dealId) ?? saved?.deal
  if (deal) return children({ deal, saved, status: getDealStatus({ ...saved, deal }, dealDate) })

  return (
    <Screen title={t('deals.detail.title')}>
      <QueryContent query={savedQuery}>
        {() => (
          <ServerQueryContent query={catalogQuery}>
            {() =>
              catalogQuery.isFetching ? (
                <LoadingState />
              ) : (
                <EmptyState
                  icon={TicketX}
                  tone="neutral"
                  title={t('deals.notFound.title')}
                  message={t('deals.notFound.message')}
                  action={{
                    label: t('deals.browse'),
                    onPress: () => navigation.navigate('Tabs', { screen: 'Deals' }, { pop: true }),
                  }}
                />
              )
            }
          </ServerQueryContent>
        )}
      </QueryContent>
    </Screen>
  )
}
