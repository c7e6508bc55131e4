import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type {
  NotificationCenter,
  NotificationConfiguration,
  NotificationPermission,
} from '../notifications'
import {
  fromNativeRequest,
  getChannelId,
  getSoundFileName,
  REMINDER_CHANNEL_PREFIX,
  toNativeContent,
  toNativeRequest,
} from './notification-mapping'
import { resolveOrNull } from './resolve-or-null'
import { clock } from './system'

const ALERT_CHANNEL_ID = 'alerts'
const PUSH_TOKEN_TIMEOUT_MS = 10_000

async function configureChannels({
  reminderChannel,
  alertChannelName,
}: NotificationConfiguration): Promise<void> {
  const options = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true }
  const channelId = getChannelId(reminderChannel.soundPack)
  const sound = getSoundFileName(reminderChannel.soundPack)
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    ...options,
    name: alertChannelName,
  })
  await Notifications.setNotificationChannelAsync(channelId, {
    ...options,
    name: reminderChannel.name,
    // A `sound` key without a value makes the channel silent.
    ...(sound && { sound }),
  })
  for (const { id } of await Notifications.getNotificationChannelsAsync()) {
    if (id.startsWith(REMINDER_CHANNEL_PREFIX) && id !== channelId) {
      await Notifications.deleteNotificationChannelAsync(id)
    }
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') return 'granted'
  // Android 13 and later report `denied` before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}

/** Must be called at module scope, before the first notification can arrive. */
export function createNotificationCenter(): NotificationCenter {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    async applyConfiguration(configuration) {
      if (Platform.OS === 'android') await configureChannels(configuration)
      for (const { id, actions } of configuration.categories) {
        await Notifications.setNotificationCategoryAsync(
          id,
          actions.map(action => ({
            identifier: action.id,
            buttonTitle: action.title,
            // Otherwise the action is lost when the app has been killed.
            options: { opensAppToForeground: true },
          }))
        )
      }
    },
    getPermission,
    async requestPermission() {
      const { status } = await Notifications.requestPermissionsAsync()
      return status === 'granted' ? 'granted' : 'denied'
    },
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(fromNativeRequest),
    async scheduleNotification(request) {
      await Notifications.scheduleNotificationAsync(toNativeRequest(request, clock.getTimeZone()))
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async presentNotification(content, soundPack) {
      await Notifications.scheduleNotificationAsync({
        content: toNativeContent(content, soundPack),
        // A trigger without a type fires at once.
        trigger: { channelId: getChannelId(soundPack) },
      })
    },
    listPresented: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) =>
        fromNativeRequest(request)
      ),
    dismissNotification: Notifications.dismissNotificationAsync,
    subscribeToResponses(listener) {
      function handleResponse({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse()
        const { id, data } = fromNativeRequest(notification.request)
        const isAction = actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER
        // Android leaves a notification in the tray after one of its actions.
        if (isAction) Notifications.dismissNotificationAsync(id).catch(() => undefined)
        listener({ notificationId: id, actionId: isAction ? actionIdentifier : null, data })
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) handleResponse(launchResponse)
      return () => subscription.remove()
    },
    async getPushToken() {
      // Android rejects without Firebase, and iOS does not answer while it is offline.
      const token = await resolveOrNull(
        Notifications.getDevicePushTokenAsync(),
        PUSH_TOKEN_TIMEOUT_MS
      )
      return token?.data ?? null
    },
  }
}
