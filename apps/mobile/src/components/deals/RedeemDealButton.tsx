import type { Deal } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import ExternalLink from 'lucide-react-native/icons/external-link'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useServiceContext } from '../../hooks/use-service-context'
import { copyDealCode } from '../../services/deals/copy-deal-code'
import { Button } from '../ui/Button'

export function RedeemDealButton({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const context = useServiceContext()

  async function redeemOnline(): Promise<void> {
    await copyDealCode(context, deal)
    if (deal.url) await context.platform.links.openUrl(deal.url)
  }

  return deal.channel === 'inStore' ? (
    <Button
      icon={QrCode}
      label={t('deals.code.showAtTill')}
      onPress={() => navigation.navigate('DealCode', { dealId: deal.id })}
    />
  ) : (
    <Button
      icon={deal.url ? ExternalLink : Copy}
      label={t(deal.url ? 'deals.code.copyAndOpen' : 'deals.code.copy')}
      onPress={redeemOnline}
    />
  )
}
