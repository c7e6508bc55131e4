import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics'
import { Platform, Vibration } from 'react-native'
import type { HapticKind, Haptics } from '../feedback'
import { isForeground } from './system'

const MIN_CONFIRM_API_LEVEL = 30

// On Android, the cross-platform functions drive the vibrator and ignore the touch feedback setting.
const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : selectionAsync(),
  success: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(
          Platform.Version >= MIN_CONFIRM_API_LEVEL
            ? AndroidHaptics.Confirm
            : AndroidHaptics.Virtual_Key
        )
      : notificationAsync(NotificationFeedbackType.Success),
  // The iOS feedback generators do nothing in the background.
  warning: async () =>
    isForeground() ? notificationAsync(NotificationFeedbackType.Warning) : Vibration.vibrate(),
}

export const haptics: Haptics = {
  playHaptic(kind) {
    HAPTIC_PLAYERS[kind]().catch(() => undefined)
  },
}
