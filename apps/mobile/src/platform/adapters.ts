import type { BackgroundTasks } from './background-tasks'
import type { Printer, Sharing } from './export'
import type { Haptics, SoundPlayer, Speech } from './feedback'
import type { FileStore, Pickers } from './files'
import type { Graphics } from './graphics'
import type { LocationProvider } from './location'
import type { NotificationCenter } from './notifications'
import type { SqliteConnection } from './sqlite'
import type { KeyValueStorage } from './storage'
import type {
  AppInfo,
  AppLifecycle,
  Clipboard,
  Clock,
  Connectivity,
  CrashReporter,
  Links,
} from './system'
import type { PlatformViews } from './views'

/** Every host capability that the app uses. An entry point builds one and passes it in. */
export interface PlatformAdapters {
  appInfo: AppInfo
  lifecycle: AppLifecycle
  clock: Clock
  connectivity: Connectivity
  crashReporter: CrashReporter
  links: Links
  clipboard: Clipboard
  createUuid(): string
  /** ISO 639-1 codes in the user's order of preference. */
  getDeviceLanguages(): string[]
  /** Themes what the system draws for the app: dialogs, menus and Android's navigation bar. */
  setColorScheme(colorScheme: 'light' | 'dark'): void
  /** Resolves to the same connection on every call. */
  openSqlite(): Promise<SqliteConnection>
  /** For the session token. */
  secureStorage: KeyValueStorage
  /** For the cache of server responses. */
  cacheStorage: KeyValueStorage
  files: FileStore
  pickers: Pickers
  printer: Printer
  sharing: Sharing
  graphics: Graphics
  notifications: NotificationCenter
  backgroundTasks: BackgroundTasks
  location: LocationProvider
  speech: Speech
  soundPlayer: SoundPlayer
  haptics: Haptics
  views: PlatformViews
}
