import type { Unsubscribe } from './system'

export const SOUND_PACKS = ['system', 'chime', 'dog', 'cat', 'bird'] as const
export type SoundPack = (typeof SOUND_PACKS)[number]

export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

/** `url` is the `patiyol://` link that a tap opens. Remote pushes carry the same field. */
export type NotificationData = { url?: string } & Record<string, string | undefined>

export interface NotificationContent {
  title: string
  body: string
  data: NotificationData
  categoryId?: string
}

export interface NotificationRequest extends NotificationContent {
  id: string
  timestampMs: number
  soundPack: SoundPack
}

export interface NotificationCategory {
  /** Must not contain `:` or `-`. */
  id: string
  actions: { id: string; title: string }[]
}

export interface NotificationConfiguration {
  /** The Android channel for local notifications. Each sound pack has its own. */
  reminderChannel: { soundPack: SoundPack; name: string }
  /** Name of the Android channel `alerts`, which remote pushes use. */
  alertChannelName: string
  categories: NotificationCategory[]
}

export interface NotificationResponse {
  notificationId: string
  /** Null for a tap on the notification itself. */
  actionId: string | null
  data: NotificationData
}

export interface NotificationCenter {
  /** Idempotent. Android needs a channel before it shows the permission prompt. */
  applyConfiguration(configuration: NotificationConfiguration): Promise<void>
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Each request as it was scheduled. On Android an entry may have lost its alarm. */
  listPending(): Promise<NotificationRequest[]>
  /** Replaces a pending request that has the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>
  cancelNotification(id: string): Promise<void>
  /** Shows a notification at once, without using a pending slot. */
  presentNotification(content: NotificationContent, soundPack: SoundPack): Promise<void>
  /** The notifications that are in the tray now. */
  listPresented(): Promise<NotificationRequest[]>
  dismissNotification(id: string): Promise<void>
  /** Starts with the response that launched the app. A response can be delivered twice. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe
  /** The native APNs or FCM token, or null when push is unavailable. */
  getPushToken(): Promise<string | null>
}
