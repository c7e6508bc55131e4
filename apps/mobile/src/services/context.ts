import type { i18n } from 'i18next'
import type { AppDatabase } from '../database/database'
import type { PlatformAdapters } from '../platform/adapters'
import type { ClockStore } from '../store/clock-store'
import type { SettingsStore } from '../store/settings-store'

/** The first parameter of every service. The UI and the background tasks share one instance. */
export interface ServiceContext {
  platform: PlatformAdapters
  database: AppDatabase
  i18n: i18n
  settingsStore: SettingsStore
  /** For the UI. A service calls `readClock(platform.clock)`, since timers stop in the background. */
  clockStore: ClockStore
}

/** Gives a stateful service one lazily created instance per context. */
export function memoizeByContext<Instance extends object>(
  createInstance: (context: ServiceContext) => Instance
): (context: ServiceContext) => Instance {
  const instances = new WeakMap<ServiceContext, Instance>()
  return context => {
    const instance = instances.get(context) ?? createInstance(context)
    instances.set(context, instance)
    return instance
  }
}
