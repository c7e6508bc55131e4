import type {
  NotificationConfiguration,
  NotificationPermission,
  NotificationRequest,
} from '@patiyol/mobile/src/platform/notifications'
import type { LocationAccess } from '@patiyol/mobile/src/platform/location'
import type { Coordinates, LocationFix } from '@patiyol/shared'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { DEFAULT_POSITION } from './routes'

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul'

export interface RouteReplay {
  fixes: LocationFix[]
  nextIndex: number
  speed: number | 'instant'
  /** Whether the clock runs again when the replay releases it. */
  shouldRunClock: boolean
}

/** What the operating system keeps across a relaunch of the app. Serializable as JSON. */
export interface DeviceState {
  os: 'ios' | 'android'
  language: string
  timeZone: string
  /** Overrides the host's backend address. */
  apiUrl: string | null
  clockOffsetMs: number
  /** Null while the clock runs. */
  heldTimestampMs: number | null
  isForeground: boolean
  isOnline: boolean
  isCrashReportingEnabled: boolean
  colorScheme: 'light' | 'dark'
  clipboardText: string
  secureItems: Record<string, string>
  cacheItems: Record<string, string>
  notificationPermission: NotificationPermission
  notificationPromptResult: NotificationPermission
  notificationConfiguration: NotificationConfiguration | null
  /** In the order in which they were added. */
  pendingNotifications: { request: NotificationRequest; hasAlarm: boolean }[]
  deliveredNotifications: NotificationRequest[]
  /** The delivered notifications that are still in the tray. */
  presentedNotifications: NotificationRequest[]
  peakPendingCount: number
  pushToken: string | null
  locationAccess: LocationAccess
  locationPromptResult: LocationAccess
  /** Null when there is no GPS signal. */
  position: Coordinates | null
  tracking: { startedAtMs: number; hasFixes: boolean } | null
  replay: RouteReplay | null
}

export type DeviceStore = StoreApi<DeviceState>

export function createDeviceStore(
  initialState: Partial<DeviceState>,
  createUuid: () => string
): DeviceStore {
  return createStore<DeviceState>(() => ({
    os: 'ios',
    language: 'en',
    timeZone: DEFAULT_TIME_ZONE,
    apiUrl: null,
    clockOffsetMs: 0,
    heldTimestampMs: null,
    isForeground: true,
    isOnline: true,
    isCrashReportingEnabled: true,
    colorScheme: 'light',
    clipboardText: '',
    secureItems: {},
    cacheItems: {},
    notificationPermission: 'undetermined',
    notificationPromptResult: 'granted',
    notificationConfiguration: null,
    pendingNotifications: [],
    deliveredNotifications: [],
    presentedNotifications: [],
    peakPendingCount: 0,
    pushToken: `${createUuid()}${createUuid()}`.replaceAll('-', ''),
    locationAccess: 'undetermined',
    locationPromptResult: 'granted',
    position: DEFAULT_POSITION,
    tracking: null,
    replay: null,
    ...initialState,
  }))
}

export function subscribeToField<Key extends keyof DeviceState>(
  store: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void
): () => void {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key])
  })
}
