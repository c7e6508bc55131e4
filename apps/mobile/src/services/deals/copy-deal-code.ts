import type { Deal } from '@patiyol/shared'
import { sendDealCopy } from '../../api/deals'
import { showToast } from '../../store/overlay-store'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'
import { recordUnexpectedError } from '../server/request-errors'

export async function copyDealCode(context: ServiceContext, { id, code }: Deal): Promise<void> {
  const { platform, i18n } = context
  await platform.clipboard.copyText(code)
  platform.haptics.playHaptic('success')
  showToast({ message: i18n.t('deals.code.copied', { code }) })
  // The count is a statistic for the operator: it is neither awaited nor retried.
  sendDealCopy(getApiClient(context), id).catch((error: unknown) =>
    recordUnexpectedError(context, error)
  )
}
