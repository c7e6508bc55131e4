import type {
  NotificationCenter,
  NotificationContent,
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  SoundPack,
} from '@patiyol/mobile/src/platform/notifications'
import type { FakeClock } from './clock'
import type { DeviceState, DeviceStore } from './device-state'
import { createEventQueue } from './event-queue'

export const MAX_PENDING_COUNTS = { ios: 64, android: 500 }

export interface NotificationControls {
  /** `promptResult` is the user's answer when the app asks while it is `undetermined`. */
  setNotificationPermission(
    permission: NotificationPermission,
    promptResult?: NotificationPermission
  ): void
  /** The requests that will fire, soonest first. */
  listPendingNotifications(): NotificationRequest[]
  listDeliveredNotifications(): NotificationRequest[]
  getPeakPendingCount(): number
  /** Android's force-stop: the app still lists its requests, but none of them fires. */
  dropAlarms(): void
  /** Taps a pending or delivered notification. Before the app subscribes, the tap launches it. */
  tapNotification(id: string, actionId?: string): void
  /** Delivers a remote push and taps it. */
  tapPush(content: NotificationContent): void
}

export function createFakeNotifications(
  store: DeviceStore,
  clock: FakeClock
): { adapter: NotificationCenter; controls: NotificationControls } {
  const responses = createEventQueue<NotificationResponse>()

  function listPendingNotifications(): NotificationRequest[] {
    return store
      .getState()
      .pendingNotifications.flatMap(({ request, hasAlarm }) => (hasAlarm ? [request] : []))
      .sort((first, second) => first.timestampMs - second.timestampMs)
  }

  function omitPending(id: string): DeviceState['pendingNotifications'] {
    return store.getState().pendingNotifications.filter(({ request }) => request.id !== id)
  }

  function omitPresented(ids: string[]): NotificationRequest[] {
    return store.getState().presentedNotifications.filter(({ id }) => !ids.includes(id))
  }

  function deliverRequests(requests: NotificationRequest[]): void {
    const { notificationPermission, deliveredNotifications } = store.getState()
    if (notificationPermission !== 'granted') return
    store.setState({
      deliveredNotifications: [...deliveredNotifications, ...requests],
      presentedNotifications: [...omitPresented(requests.map(({ id }) => id)), ...requests],
    })
  }

  function deliverContent(content: NotificationContent, soundPack: SoundPack): string {
    const timestampMs = clock.adapter.getTimestampMs()
    const id = `immediate-${timestampMs}-${store.getState().deliveredNotifications.length}`
    deliverRequests([{ ...content, id, timestampMs, soundPack }])
    return id
  }

  function deliverDueRequests(): void {
    const nowMs = clock.adapter.getTimestampMs()
    const dueRequests = listPendingNotifications().filter(request => request.timestampMs <= nowMs)
    if (dueRequests.length === 0) return
    store.setState(({ pendingNotifications }) => ({
      pendingNotifications: pendingNotifications.filter(
        ({ request }) => !dueRequests.includes(request)
      ),
    }))
    deliverRequests(dueRequests)
  }

  deliverDueRequests()
  clock.subscribeToTicks(deliverDueRequests)

  const adapter: NotificationCenter = {
    async applyConfiguration(notificationConfiguration) {
      for (const { id } of notificationConfiguration.categories) {
        if (/[:-]/.test(id)) throw new Error(`category id must not contain : or -, received ${id}`)
      }
      store.setState({ notificationConfiguration })
    },
    getPermission: async () => store.getState().notificationPermission,
    async requestPermission() {
      const state = store.getState()
      const canPrompt = state.os === 'ios' || state.notificationConfiguration !== null
      if (canPrompt && state.notificationPermission === 'undetermined') {
        store.setState({ notificationPermission: state.notificationPromptResult })
      }
      return store.getState().notificationPermission
    },
    listPending: async () => store.getState().pendingNotifications.map(({ request }) => request),
    async scheduleNotification(request) {
      const { os, peakPendingCount } = store.getState()
      const entries = [...omitPending(request.id), { request, hasAlarm: true }]
      if (os === 'android' && entries.length > MAX_PENDING_COUNTS.android) {
        throw new Error(`Maximum limit of concurrent alarms ${MAX_PENDING_COUNTS.android} reached`)
      }
      store.setState({
        pendingNotifications: entries.slice(-MAX_PENDING_COUNTS[os]),
        // Counted before iOS discards the oldest request, so that an overflow is observable.
        peakPendingCount: Math.max(peakPendingCount, entries.length),
      })
    },
    cancelNotification: async id => store.setState({ pendingNotifications: omitPending(id) }),
    presentNotification: async (content, soundPack) => void deliverContent(content, soundPack),
    listPresented: async () => store.getState().presentedNotifications,
    dismissNotification: async id =>
      store.setState({ presentedNotifications: omitPresented([id]) }),
    subscribeToResponses: responses.subscribe,
    getPushToken: async () => store.getState().pushToken,
  }

  const controls: NotificationControls = {
    setNotificationPermission: (notificationPermission, notificationPromptResult = 'granted') =>
      store.setState({ notificationPermission, notificationPromptResult }),
    listPendingNotifications,
    listDeliveredNotifications: () => store.getState().deliveredNotifications,
    getPeakPendingCount: () => store.getState().peakPendingCount,
    dropAlarms: () =>
      store.setState(({ pendingNotifications }) => ({
        pendingNotifications: pendingNotifications.map(entry => ({ ...entry, hasAlarm: false })),
      })),
    tapNotification(id, actionId) {
      const request = [...listPendingNotifications(), ...store.getState().deliveredNotifications]
        .reverse()
        .find(candidate => candidate.id === id)
      if (!request) throw new Error(`no pending or delivered notification has id ${id}`)
      const actions = listNotificationActions(store.getState(), request)
      if (actionId !== undefined && !actions.some(action => action.id === actionId)) {
        throw new Error(`category ${request.categoryId} has no action with id ${actionId}`)
      }
      void adapter.dismissNotification(id)
      responses.emit({ notificationId: id, actionId: actionId ?? null, data: request.data })
    },
    tapPush(content) {
      const notificationId = deliverContent(content, 'system')
      void adapter.dismissNotification(notificationId)
      responses.emit({ notificationId, actionId: null, data: content.data })
    },
  }

  return { adapter, controls }
}

export function listNotificationActions(
  { notificationConfiguration }: Pick<DeviceState, 'notificationConfiguration'>,
  { categoryId }: NotificationContent
): { id: string; title: string }[] {
  return notificationConfiguration?.categories.find(({ id }) => id === categoryId)?.actions ?? []
}
