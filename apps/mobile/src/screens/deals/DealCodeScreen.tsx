import type { Deal } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import type { DealProps } from '../../components/deals/deal-props'
import { DealGuard } from '../../components/deals/DealGuard'
import { DealStatusBadge } from '../../components/deals/DealStatusBadge'
import { DealUnavailableBanner } from '../../components/deals/DealUnavailableBanner'
import { AppText } from '../../components/ui/AppText'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { useDealLabels } from '../../hooks/deals/use-deal-labels'
import type { StackScreenProps } from '../../navigation/params'

const QR_SIZE = 248
/** Four modules of the smallest symbol, as scanners require. */
const QR_QUIET_ZONE = (QR_SIZE / 21) * 4

function ScannableCode({ code }: Pick<Deal, 'code'>): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="items-center gap-2 rounded-sheet border border-dashed border-primary-text bg-surface p-4">
      <AppText
        variant="display"
        selectable
        style={{ letterSpacing: 2 }}
        className="self-stretch text-center"
      >
        {code}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('deals.code.qrLabel', { code })}
        className="overflow-hidden rounded-card"
      >
        {/* Black on white in both themes: many scanners cannot read an inverted symbol. */}
        <QRCode value={code} size={QR_SIZE} quietZone={QR_QUIET_ZONE} />
      </View>
    </View>
  )
}

function DealCode({ deal, saved, status }: DealProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { title, conditions } = useDealLabels(deal)
  return (
    <Screen
      kind="modal"
      title={deal.partner}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <View className="grow justify-center gap-4">
        <AppText variant="title" role="heading" aria-level={2} className="text-center">
          {title}
        </AppText>
        <DealUnavailableBanner deal={deal} status={status} />
        {status === 'active' && (
          <>
            <ScannableCode code={deal.code} />
            <View className="items-center">
              <DealStatusBadge deal={deal} saved={saved} status={status} />
            </View>
            {conditions ? (
              <AppText variant="small" color="on-surface-variant" className="text-center">
                {conditions}
              </AppText>
            ) : null}
          </>
        )}
      </View>
    </Screen>
  )
}

export function DealCodeScreen({ route }: StackScreenProps<'DealCode'>): ReactElement {
  return <DealGuard dealId={route.params.dealId}>{props => <DealCode {...props} />}</DealGuard>
}
