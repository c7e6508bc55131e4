import type { HazardVote } from '@patiyol/shared'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePointMutation } from '../../hooks/map/use-point-mutation'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { voteOnHazard } from '../../services/hazards/hazard-reports'
import { showToast } from '../../store/overlay-store'
import { Button } from '../ui/Button'

interface HazardVoteButtonsProps {
  hazardId: string
  /** The account's current vote. */
  viewerVote?: HazardVote | null
  /** For a screen that has another primary action. */
  isSecondary?: boolean
}

export function HazardVoteButtons({
  hazardId,
  viewerVote,
  isSecondary,
}: HazardVoteButtonsProps): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { mutateAsync, isPending } = usePointMutation(
    (context, vote: HazardVote | null) => voteOnHazard(context, { hazardId, vote }),
    { showsErrorToast: true }
  )

  async function sendResolveVote(): Promise<void> {
    const restoredVote = viewerVote === 'confirm' ? viewerVote : null
    const { active } = await mutateAsync('resolve')
    showToast({
      message: t(active ? 'hazards.votes.needsSecond' : 'hazards.votes.removed'),
      action: { label: t('common.undo'), onPress: () => mutateAsync(restoredVote) },
    })
  }

  const buttonProps = {
    className: 'grow basis-28',
    size: isSecondary ? 'small' : 'medium',
    haptic: 'selection',
    isDisabled: !isOnline || isPending,
  } as const
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        {...buttonProps}
        variant={isSecondary ? 'tonal' : 'primary'}
        icon={Check}
        label={t('hazards.votes.confirm')}
        onPress={() => mutateAsync('confirm')}
      />
      <Button
        {...buttonProps}
        variant="outline"
        label={t('hazards.votes.resolve')}
        onPress={sendResolveVote}
      />
    </View>
  )
}
