import { toWallClockTime } from '@patiyol/shared'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/ui/Button'
import { IconButton } from '../../components/ui/IconButton'
import { Screen } from '../../components/ui/Screen'
import { SavedWalkGuard } from '../../components/walks/SavedWalkGuard'
import { WalkOverview } from '../../components/walks/WalkOverview'
import { useClock } from '../../hooks/use-clock'
import { useLocalMutation } from '../../hooks/use-local-data'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { formatWalkTitle } from '../../i18n/walk-format'
import type { StackScreenProps } from '../../navigation/params'
import { deleteWalk } from '../../services/walks/walk-history'
import { requestConfirmation, showToast } from '../../store/overlay-store'

export function WalkDetailScreen({
  route,
  navigation,
}: StackScreenProps<'WalkDetail'>): ReactElement {
  const { walkId } = route.params
  const { t } = useTranslation()
  const { timeZone } = useClock()
  const { formatDistance } = useWalkFormatter()
  const deleteMutation = useLocalMutation(deleteWalk)

  async function confirmDelete(distanceM: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('walks.detail.deleteTitle'),
      message: t('walks.removalMessage', { distance: formatDistance(distanceM) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteMutation.mutateAsync(walkId)
    navigation.goBack()
    showToast({ message: t('walks.detail.deleted') })
  }

  return (
    <SavedWalkGuard walkId={walkId}>
      {walk => (
        <Screen
          title={formatWalkTitle(t, toWallClockTime(walk.startedAt, timeZone))}
          actions={
            <IconButton
              icon={Trash}
              label={t('walks.detail.delete')}
              onPress={() => confirmDelete(walk.distanceM)}
            />
          }
          footer={
            <Button
              icon={Sparkles}
              label={t('walks.story.title')}
              onPress={() => navigation.navigate('WalkStory', { walkId })}
            />
          }
        >
          <WalkOverview petId={walk.petId} summary={walk} />
        </Screen>
      )}
    </SavedWalkGuard>
  )
}
