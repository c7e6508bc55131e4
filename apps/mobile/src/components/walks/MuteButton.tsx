import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import { usePlatform } from '../../hooks/use-service-context'
import { IconButton } from '../ui/IconButton'

export function MuteButton(): ReactElement {
  const { t } = useTranslation()
  const { speech } = usePlatform()
  const isVoiceEnabled = useSetting('isVoiceEnabled')
  const { mutateAsync: updateSettings } = useUpdateSettings()

  async function toggleVoice(): Promise<void> {
    await updateSettings({ isVoiceEnabled: !isVoiceEnabled })
    if (isVoiceEnabled) await speech.stopSpeaking()
  }

  return (
    <IconButton
      icon={isVoiceEnabled ? Volume2 : VolumeX}
      label={t(isVoiceEnabled ? 'walks.mute' : 'walks.unmute')}
      onPress={toggleVoice}
    />
  )
}
