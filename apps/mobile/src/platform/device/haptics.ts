import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import { Vibration } from 'react-native'
import type { HapticKind, Haptics } from '../feedback'
import { isForeground } from './system'

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  // The iOS feedback generators do nothing in the background.
  warning: async () =>
    isForeground() ? notificationAsync(NotificationFeedbackType.Warning) : Vibration.vibrate(),
}

export const haptics: Haptics = {
  playHaptic(kind) {
    HAPTIC_PLAYERS[kind]().catch(() => undefined)
  },
}
