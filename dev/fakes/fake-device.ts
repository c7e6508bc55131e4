import manifest from '@patiyol/mobile/package.json'
import type { PlatformAdapters } from '@patiyol/mobile/src/platform/adapters'
import type { BackgroundTaskHandlers } from '@patiyol/mobile/src/platform/background-tasks'
import type { SqliteConnection } from '@patiyol/mobile/src/platform/sqlite'
import type { KeyValueStorage } from '@patiyol/mobile/src/platform/storage'
import type { StoreApi } from 'zustand/vanilla'
import { createFakeClock, type ClockControls } from './clock'
import {
  createDeviceStore,
  subscribeToField,
  type DeviceState,
  type DeviceStore,
} from './device-state'
import { createFakeLocation, type LocationControls } from './location'
import { createFakeNotifications, type NotificationControls } from './notifications'
import { createFakeRecorders, type Recordings } from './recorders'
import { createSqliteFaults, type SqliteFaultControls } from './sqlite-faults'

/** Arguments and results are serializable, so that a browser test can call each one remotely. */
export interface DeviceControls
  extends ClockControls, NotificationControls, LocationControls, SqliteFaultControls {
  getState(): DeviceState
  getRecordings(): Recordings
  setForeground(isForeground: boolean): void
  setOnline(isOnline: boolean): void
  /** Before the app subscribes, `url` is its launch URL. */
  openDeepLink(url: string): void
  runPeriodicRefresh(): Promise<void>
}

/** The capabilities that Node and the browser implement differently. */
export interface DeviceHost extends Pick<
  PlatformAdapters,
  'createUuid' | 'openSqlite' | 'files' | 'pickers' | 'graphics' | 'views'
> {
  apiUrl: string
  convertHtmlToPdf(html: string): Promise<string | Uint8Array>
}

export interface FakeDevice extends PlatformAdapters {
  controls: DeviceControls
  store: DeviceStore
  recordings: StoreApi<Recordings>
}

function createFakeStorage(
  store: DeviceStore,
  field: 'secureItems' | 'cacheItems'
): KeyValueStorage {
  return {
    getItem: async key => store.getState()[field][key] ?? null,
    async setItem(key, value) {
      if (field === 'secureItems' && !/^[\w.-]+$/.test(key)) {
        throw new Error(`secure storage key must match [A-Za-z0-9._-]+, received ${key}`)
      }
      store.setState(state => ({ [field]: { ...state[field], [key]: value } }))
    },
    async removeItem(key) {
      const { [key]: _removedValue, ...items } = store.getState()[field]
      store.setState({ [field]: items })
    },
  }
}

export function createFakeDevice(
  { apiUrl, convertHtmlToPdf, openSqlite, ...hostAdapters }: DeviceHost,
  initialState: Partial<DeviceState>
): FakeDevice {
  let taskHandlers: BackgroundTaskHandlers | undefined
  let connection: Promise<SqliteConnection> | undefined

  function getTaskHandlers(): BackgroundTaskHandlers {
    if (!taskHandlers) throw new Error('a background task ran before backgroundTasks.defineTasks')
    return taskHandlers
  }

  const store = createDeviceStore(initialState, hostAdapters.createUuid)
  const clock = createFakeClock(store)
  const notifications = createFakeNotifications(store, clock)
  const location = createFakeLocation(store, clock.controls, fixes =>
    getTaskHandlers().handleLocationFixes(fixes)
  )
  const recorders = createFakeRecorders(store, hostAdapters.files, convertHtmlToPdf)
  const sqliteFaults = createSqliteFaults()

  return {
    ...hostAdapters,
    ...recorders.adapters,
    appInfo: {
      version: manifest.version,
      os: store.getState().os,
      apiUrl: store.getState().apiUrl ?? apiUrl,
    },
    clock: clock.adapter,
    notifications: notifications.adapter,
    location: location.adapter,
    lifecycle: {
      isForeground: () => store.getState().isForeground,
      subscribe: listener => subscribeToField(store, 'isForeground', listener),
      hideSplashScreen: () => undefined,
    },
    connectivity: {
      isOnline: () => store.getState().isOnline,
      subscribe: listener => subscribeToField(store, 'isOnline', listener),
    },
    clipboard: { copyText: async clipboardText => store.setState({ clipboardText }) },
    getDeviceLanguages: () => [store.getState().language],
    setColorScheme: colorScheme => store.setState({ colorScheme }),
    openSqlite: () => (connection ??= openSqlite().then(sqliteFaults.wrapConnection)),
    secureStorage: createFakeStorage(store, 'secureItems'),
    cacheStorage: createFakeStorage(store, 'cacheItems'),
    backgroundTasks: {
      defineTasks(handlers) {
        taskHandlers = handlers
      },
      registerPeriodicRefresh: async () => undefined,
    },
    store,
    recordings: recorders.recordings,
    controls: {
      ...clock.controls,
      ...notifications.controls,
      ...location.controls,
      ...sqliteFaults.controls,
      getState: store.getState,
      getRecordings: recorders.recordings.getState,
      setForeground: isForeground => store.setState({ isForeground }),
      setOnline: isOnline => store.setState({ isOnline }),
      openDeepLink: recorders.openDeepLink,
      runPeriodicRefresh: () => getTaskHandlers().handlePeriodicRefresh(),
    },
  }
}
