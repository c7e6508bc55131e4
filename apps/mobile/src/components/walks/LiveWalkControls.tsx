import { POTTY_KINDS, type PottyKind } from '@patiyol/shared'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLocalMutation } from '../../hooks/use-local-data'
import { useWalkAccess } from '../../hooks/walks/use-walk-access'
import { useWalkStatus } from '../../hooks/walks/use-walk-status'
import { recordWalkAction } from '../../services/walks/walk-actions'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { requestConfirmation } from '../../store/overlay-store'
import { Button } from '../ui/Button'
import { formatPottyCount, POTTY_ICONS } from './potty-labels'

/** Half a row, or a whole one when large text does not fit. */
const BUTTON_CLASS_NAME = 'min-w-[49.9%] max-w-full grow px-1.5'

interface LiveWalkControlsProps {
  walk: ActiveWalk
  onAddPin: (kind: PottyKind) => unknown
}

export function LiveWalkControls({ walk, onAddPin }: LiveWalkControlsProps): ReactElement {
  const { t } = useTranslation()
  const { ensureAccess } = useWalkAccess()
  const { isRecording } = useWalkStatus(walk)
  const { mutateAsync: recordAction } = useLocalMutation(recordWalkAction)
  const { isInterrupted, session } = walk

  async function togglePause(): Promise<void> {
    if (isRecording) await recordAction('pause')
    else if (await ensureAccess()) await recordAction('resume')
  }

  async function handleEnd(): Promise<void> {
    const isConfirmed =
      isInterrupted ||
      (await requestConfirmation({
        title: t('walks.endConfirmation.title'),
        confirmLabel: t('walks.endConfirmation.confirm'),
        cancelLabel: t('walks.keepWalking'),
      }))
    if (isConfirmed) await recordAction('end')
  }

  return (
    <View className="gap-3 px-2.5">
      {!isInterrupted && (
        <View className="flex-row flex-wrap gap-y-3">
          {POTTY_KINDS.map(kind => (
            <Button
              key={kind}
              className={BUTTON_CLASS_NAME}
              size="large"
              variant="neutral"
              icon={POTTY_ICONS[kind]}
              label={formatPottyCount(t, session.pins, kind)}
              haptic="success"
              onPress={() => onAddPin(kind)}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-y-3">
        <Button
          className={BUTTON_CLASS_NAME}
          size="large"
          icon={isRecording ? Pause : Play}
          label={t(isRecording ? 'walks.pause' : 'walks.resume')}
          haptic="selection"
          onPress={togglePause}
        />
        <Button
          className={BUTTON_CLASS_NAME}
          size="large"
          variant="outline"
          icon={isInterrupted ? undefined : Square}
          label={t(isInterrupted ? 'walks.interrupted.save' : 'walks.end')}
          onPress={handleEnd}
        />
      </View>
    </View>
  )
}
