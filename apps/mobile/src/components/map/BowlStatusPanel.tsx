import type { Bowl, BowlStatus } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Check from 'lucide-react-native/icons/check'
import { patchPoint } from '../../api/points'
import { BOWL_ICONS } from '../../hooks/map/point-appearance'
import { usePointMutation } from '../../hooks/map/use-point-mutation'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { getApiClient } from '../../services/account/session'
import { Button } from '../ui/Button'
import { StatusBadge } from '../ui/StatusBadge'

export function BowlStatusPanel({ bowl }: { bowl: Bowl }): ReactElement {
  const { t } = useTranslation()
  const age = useFormatter().formatTimeAgo(useClock().nowMs - Date.parse(bowl.bowlStatusAt))
  const { mutateAsync, isPending } = usePointMutation(
    (context, bowlStatus: BowlStatus) => patchPoint(getApiClient(context), bowl.id, { bowlStatus }),
    { showsErrorToast: true }
  )
  const buttonProps = {
    className: 'grow',
    haptic: 'selection',
    isDisabled: !useIsOnline() || isPending,
  } as const
  return (
    <>
      <View className="flex-row" aria-live="polite">
        <StatusBadge
          tone={bowl.bowlStatus === 'fresh' ? 'success' : 'warning'}
          icon={BOWL_ICONS[bowl.bowlType][bowl.bowlStatus]}
          label={`${t(`map.bowl.statuses.${bowl.bowlStatus}`)}, ${age}`}
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          {...buttonProps}
          icon={Check}
          label={t('map.bowl.actions.fresh')}
          onPress={() => mutateAsync('fresh')}
        />
        <Button
          {...buttonProps}
          variant="outline"
          label={t('map.bowl.actions.empty')}
          onPress={() => mutateAsync('empty')}
        />
      </View>
    </>
  )
}
