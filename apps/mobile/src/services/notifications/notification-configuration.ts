import type { ServiceContext } from '../context'
import { getReminderCategories } from '../reminders/notification-actions'

export function configureNotifications(context: ServiceContext): Promise<void> {
  const { platform, i18n, settingsStore } = context
  const { soundPack } = settingsStore.getState()
  return platform.notifications.applyConfiguration({
    reminderChannel: {
      soundPack,
      name: i18n.t('notifications.reminderChannel', {
        sound: i18n.t(`notifications.soundPacks.${soundPack}`),
      }),
    },
    alertChannelName: i18n.t('notifications.alertChannel'),
    categories: getReminderCategories(context),
  })
}
