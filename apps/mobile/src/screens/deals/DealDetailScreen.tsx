import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CATEGORY_ICONS } from '../../components/deals/category-icons'
import type { DealProps } from '../../components/deals/deal-props'
import { DealCodeSection } from '../../components/deals/DealCodeSection'
import { DealFeedbackCard } from '../../components/deals/DealFeedbackCard'
import { DealGuard } from '../../components/deals/DealGuard'
import { DealStatusBadge } from '../../components/deals/DealStatusBadge'
import { DealSuccessSummary } from '../../components/deals/DealSuccessSummary'
import { DealTerms } from '../../components/deals/DealTerms'
import { DealUnavailableBanner } from '../../components/deals/DealUnavailableBanner'
import { RedeemDealButton } from '../../components/deals/RedeemDealButton'
import { SavedDealOptions } from '../../components/deals/SavedDealOptions'
import { SaveDealButton } from '../../components/deals/SaveDealButton'
import { AppText } from '../../components/ui/AppText'
import { IconTile } from '../../components/ui/IconTile'
import { Screen } from '../../components/ui/Screen'
import { useDealLabels } from '../../hooks/deals/use-deal-labels'
import type { StackScreenProps } from '../../navigation/params'

function DealDetail({ deal, saved, status }: DealProps): ReactElement {
  const { t } = useTranslation()
  const { title, description } = useDealLabels(deal)
  const isActive = status === 'active'
  return (
    <Screen
      title={t('deals.detail.title')}
      actions={(isActive || saved) && <SaveDealButton deal={deal} saved={saved} />}
      footer={isActive && <RedeemDealButton deal={deal} />}
    >
      <DealUnavailableBanner deal={deal} status={status} />
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={CATEGORY_ICONS[deal.category]}
          tone={isActive ? 'primary' : 'neutral'}
          size={56}
        />
        <View className="flex-1 items-start gap-1">
          <AppText variant="bodyStrong" className="self-stretch">
            {deal.partner}
          </AppText>
          <DealStatusBadge deal={deal} saved={saved} status={status} />
        </View>
      </View>
      <View className="gap-1">
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        {description ? <AppText color="on-surface-variant">{description}</AppText> : null}
      </View>
      {isActive && <DealSuccessSummary deal={deal} />}
      <DealTerms deal={deal} />
      {isActive && (
        <>
          <DealCodeSection deal={deal} />
          <SavedDealOptions deal={deal} saved={saved} />
          <DealFeedbackCard deal={deal} />
        </>
      )}
      <AppText variant="small" color="on-surface-variant" className="pt-1 text-center">
        {t('deals.detail.privacy')}
      </AppText>
    </Screen>
  )
}

export function DealDetailScreen({ route }: StackScreenProps<'DealDetail'>): ReactElement {
  const { dealId } = route.params
  return <DealGuard dealId={dealId}>{props => <DealDetail key={dealId} {...props} />}</DealGuard>
}
