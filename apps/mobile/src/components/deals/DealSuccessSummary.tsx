import type { Deal } from '@patiyol/shared'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { joinLabels } from '../../hooks/deals/use-deal-labels'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'

const MIN_RELIABLE_SUCCESS_RATE = 0.5

/** Renders nothing until the deal has worked for someone or has a success rate. */
export function DealSuccessSummary({ deal }: { deal: Deal }): ReactElement | null {
  const { t } = useTranslation()
  const { formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  const { lastWorkedAt, successRate, answerCount } = deal
  const summary = joinLabels([
    lastWorkedAt !== null &&
      t('deals.feedback.lastWorked', { age: formatTimeAgo(nowMs - Date.parse(lastWorkedAt)) }),
    successRate !== null &&
      t('deals.feedback.successRate', { percent: Math.round(successRate * 100), answerCount }),
  ])
  if (!summary) return null

  const isReliable = successRate === null || successRate >= MIN_RELIABLE_SUCCESS_RATE
  const color = isReliable ? 'success' : 'warning'
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isReliable ? BadgeCheck : CircleAlert} color={color} size={16} />
      <AppText variant="captionStrong" color={color} className="flex-1">
        {summary}
      </AppText>
    </View>
  )
}
