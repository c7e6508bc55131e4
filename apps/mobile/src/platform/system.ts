export type Unsubscribe = () => void

export interface AppInfo {
  version: string
  os: 'ios' | 'android'
  /** Base URL of the backend, without a trailing slash. */
  apiUrl: string
}

export interface AppLifecycle {
  isForeground(): boolean
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe
  hideSplashScreen(): void
}

export interface Clock {
  getTimestampMs(): number
  /** IANA name, read from the OS on each call. */
  getTimeZone(): string
  /** Calls `listener` about once a second in the foreground, and after the time or zone jumps. */
  subscribe(listener: () => void): Unsubscribe
}

export interface Connectivity {
  /** True until the OS reports otherwise. */
  isOnline(): boolean
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export interface CrashReporter {
  /** Never throws. */
  recordError(error: unknown): void
  setEnabled(isEnabled: boolean): Promise<void>
}

export interface Links {
  openUrl(url: string): Promise<void>
  openAppSettings(): Promise<void>
  /** The system's location switch. iOS has no public link to it, and opens the app's settings. */
  openLocationSettings(): Promise<void>
  /** Android 12 and later; null elsewhere. */
  openExactAlarmSettings: (() => Promise<void>) | null
  /** Delivers incoming `patiyol://` URLs, starting with the launch URL. */
  subscribe(listener: (url: string) => void): Unsubscribe
}

export interface Clipboard {
  copyText(text: string): Promise<void>
}
