import type { Deal } from '@patiyol/shared'
import { clsx } from 'clsx'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useServiceContext } from '../../hooks/use-service-context'
import { copyDealCode } from '../../services/deals/copy-deal-code'
import { TEXT_VARIANTS } from '../../theme/typography'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

const CODE_STYLE = { fontFamily: TEXT_VARIANTS.display.fontFamily, letterSpacing: 1 }

export function CopyCodeButton({ deal, isLarge }: { deal: Deal; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  return (
    <Touchable
      aria-label={t('deals.code.copyLabel', { code: deal.code })}
      onPress={() => copyDealCode(context, deal)}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-input border border-dashed border-primary-text bg-surface px-4 py-2',
        isLarge ? 'min-h-16' : 'min-h-11'
      )}
    >
      <AppText
        variant={isLarge ? 'title' : 'bodyStrong'}
        color="primary-text"
        style={CODE_STYLE}
        className="min-w-0 shrink"
      >
        {deal.code}
      </AppText>
      <Icon icon={Copy} color="primary-text" size={isLarge ? 20 : 16} />
    </Touchable>
  )
}
