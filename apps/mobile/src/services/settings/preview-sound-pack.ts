import type { SoundPack } from '../../platform/notifications'
import type { ServiceContext } from '../context'
import { requestNotificationPermission } from '../notifications/notification-permission'

export async function previewSoundPack(
  context: ServiceContext,
  soundPack: SoundPack
): Promise<void> {
  const { platform, i18n } = context
  if (soundPack !== 'system') return platform.soundPlayer.playSound(soundPack)
  // Only a notification can play the system's own sound.
  if ((await requestNotificationPermission(context)) !== 'granted') return
  await platform.notifications.presentNotification(
    { title: i18n.t('settings.sound'), body: i18n.t('notifications.soundPacks.system'), data: {} },
    soundPack
  )
}
