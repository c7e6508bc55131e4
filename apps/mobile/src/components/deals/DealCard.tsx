import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { useDealLabels } from '../../hooks/deals/use-deal-labels'
import { AppText } from '../ui/AppText'
import { Card } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Touchable } from '../ui/Touchable'
import { CATEGORY_ICONS } from './category-icons'
import { CopyCodeButton } from './CopyCodeButton'
import type { DealProps } from './deal-props'
import { DealStatusBadge } from './DealStatusBadge'
import { DealSuccessSummary } from './DealSuccessSummary'
import { SaveDealButton } from './SaveDealButton'

export const DealCard = memo(function DealCard({ deal, saved, status }: DealProps): ReactElement {
  const navigation = useNavigation()
  const { title, description, partnerLine, conditions } = useDealLabels(deal)
  const isActive = status === 'active'
  const summary = conditions || description

  return (
    <Card className="gap-3">
      <Touchable
        className="-m-4 gap-2 p-4"
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
      >
        <View className="flex-row items-center gap-3 pr-8">
          <IconTile icon={CATEGORY_ICONS[deal.category]} tone={isActive ? 'primary' : 'neutral'} />
          <View className="flex-1">
            <AppText variant="small" color="on-surface-variant" numberOfLines={2}>
              {partnerLine}
            </AppText>
            <AppText variant="heading" numberOfLines={3}>
              {title}
            </AppText>
          </View>
        </View>
        {summary ? (
          <AppText variant="small" color="on-surface-variant" numberOfLines={3}>
            {summary}
          </AppText>
        ) : null}
        {isActive && <DealSuccessSummary deal={deal} />}
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {isActive && <CopyCodeButton deal={deal} />}
        <DealStatusBadge deal={deal} saved={saved} status={status} />
      </View>
      <View className="absolute right-1 top-4">
        <SaveDealButton deal={deal} saved={saved} variant="plain" />
      </View>
    </Card>
  )
})
