import { findStationaryTail, MIN_WALK_DISTANCE_M, SECOND_MS, summarizeWalk } from '@patiyol/shared'
import { StackActions, useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Footprints from 'lucide-react-native/icons/footprints'
import Scissors from 'lucide-react-native/icons/scissors'
import Trash from 'lucide-react-native/icons/trash'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '../../hooks/settings/use-settings'
import { useLocalMutation } from '../../hooks/use-local-data'
import { useWalkAccess } from '../../hooks/walks/use-walk-access'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { discardWalk, recordWalkAction, saveWalk } from '../../services/walks/walk-actions'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { PassedHazards } from '../hazards/PassedHazards'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { Screen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { ToggleRow } from '../ui/ToggleRow'
import { WalkOverview } from './WalkOverview'

export function WalkSummaryView({ walk }: { walk: ActiveWalk }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDistance, formatDuration, formatTime } = useWalkFormatter()
  const { ensureAccess } = useWalkAccess()
  const saveMutation = useLocalMutation(saveWalk)
  const discardMutation = useLocalMutation(discardWalk)
  const actionMutation = useLocalMutation(recordWalkAction)
  const walkerWeightKg = useSetting('walkerWeightKg')
  const [isTailCut, setIsTailCut] = useState(false)

  const { session } = walk
  const tail = useMemo(() => findStationaryTail(session), [session])
  const endedAt = isTailCut ? tail?.startMs : undefined
  const summary = useMemo(
    () => summarizeWalk(session, walkerWeightKg, endedAt),
    [session, walkerWeightKg, endedAt]
  )

  async function handleSave(): Promise<void> {
    await saveMutation.mutateAsync({ endedAt })
    navigation.dispatch(StackActions.replace('WalkStory', { walkId: walk.id }))
    showToast({ message: t('walks.summary.saved') })
  }

  async function handleDiscard(): Promise<void> {
    await discardMutation.mutateAsync()
    navigation.goBack()
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('walks.summary.discardTitle'),
      message: t('walks.removalMessage', { distance: formatDistance(summary.distanceM) }),
      confirmLabel: t('walks.summary.discard'),
      isDestructive: true,
    })
    if (isConfirmed) await handleDiscard()
  }

  async function handleResume(): Promise<void> {
    if (await ensureAccess()) await actionMutation.mutateAsync('resume')
  }

  if (summary.distanceM < MIN_WALK_DISTANCE_M) {
    return (
      <Screen title={t('walks.summary.title')}>
        <EmptyState
          icon={Footprints}
          title={t('walks.tooShort.title')}
          message={t('walks.tooShort.message', {
            min: MIN_WALK_DISTANCE_M,
            distance: Math.floor(summary.distanceM),
          })}
          action={{ label: t('common.close'), onPress: handleDiscard }}
        >
          <Button variant="outline" label={t('walks.keepWalking')} onPress={handleResume} />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Screen
      title={t('walks.summary.title')}
      actions={
        <IconButton icon={Trash} label={t('walks.summary.discard')} onPress={confirmDiscard} />
      }
      footer={
        <Button
          size="large"
          icon={Check}
          label={t('walks.summary.save')}
          haptic="success"
          onPress={handleSave}
        />
      }
    >
      {tail && (
        <Section title={t('walks.summary.trimTitle')}>
          <ListCard>
            <ToggleRow
              icon={Scissors}
              tone="warning"
              title={t('walks.summary.trim', {
                duration: formatDuration(tail.durationMs / SECOND_MS),
              })}
              subtitle={t('walks.summary.trimMessage', { time: formatTime(tail.startMs) })}
              isChecked={isTailCut}
              onChange={setIsTailCut}
            />
          </ListCard>
        </Section>
      )}
      <WalkOverview petId={walk.petId} summary={summary} />
      <PassedHazards walkId={walk.id} />
    </Screen>
  )
}
