import Music from 'lucide-react-native/icons/music'
import Play from 'lucide-react-native/icons/play'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import { useServiceContext } from '../../hooks/use-service-context'
import { SOUND_PACKS } from '../../platform/notifications'
import { previewSoundPack } from '../../services/settings/preview-sound-pack'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'
import { ToggleRow } from '../ui/ToggleRow'

export function SoundPackRow(): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const selectedPack = useSetting('soundPack')
  const { mutate: updateSettings } = useUpdateSettings()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon={Music}
        title={t('settings.sound')}
        subtitle={t(`notifications.soundPacks.${selectedPack}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('settings.sound')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListCard>
          {SOUND_PACKS.map(soundPack => {
            const name = t(`notifications.soundPacks.${soundPack}`)
            return (
              <View key={soundPack} className="flex-row items-center gap-3">
                <IconButton
                  icon={Play}
                  color="primary-text"
                  label={t('settings.previewSound', { name })}
                  onPress={() => previewSoundPack(context, soundPack)}
                />
                <View className="flex-1">
                  <ToggleRow
                    role="radio"
                    title={name}
                    isChecked={soundPack === selectedPack}
                    onChange={() => updateSettings({ soundPack })}
                  />
                </View>
              </View>
            )
          })}
        </ListCard>
      </Sheet>
    </>
  )
}
