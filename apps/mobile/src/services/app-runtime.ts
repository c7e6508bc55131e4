import type { i18n as I18n } from 'i18next'
import { openDatabase } from '../database/database'
import { selectSettings } from '../database/repositories/settings'
import { createI18n, resolveLanguage } from '../i18n/create-i18n'
import type { PlatformAdapters } from '../platform/adapters'
import { createClockStore } from '../store/clock-store'
import { createSettingsStore } from '../store/settings-store'
import type { ServiceContext } from './context'
import { startNotificationSync, syncNotifications } from './notifications/sync-notifications'
import { startSettingsEffects } from './settings/settings'
import { handleLocationFixes } from './walks/location-task'

export interface AppRuntime {
  platform: PlatformAdapters
  /** Available before the database opens, so that a start-up failure can be explained. */
  i18n: I18n
  /** Opens and migrates the database once. After a failure, the next call tries again. */
  getContext(): Promise<ServiceContext>
}

async function createServiceContext(
  platform: PlatformAdapters,
  i18n: I18n
): Promise<ServiceContext> {
  const database = await openDatabase(await platform.openSqlite())
  const context: ServiceContext = {
    platform,
    database,
    i18n,
    settingsStore: createSettingsStore(await database.read(selectSettings)),
    clockStore: createClockStore(platform.clock),
  }
  startSettingsEffects(context)
  startNotificationSync(context)
  return context
}

/** Must be called at module scope of the entry file, because it defines the background tasks. */
export function createAppRuntime(platform: PlatformAdapters): AppRuntime {
  const i18n = createI18n(resolveLanguage('system', platform.getDeviceLanguages()))
  let contextPromise: Promise<ServiceContext> | null = null

  function getContext(): Promise<ServiceContext> {
    contextPromise ??= createServiceContext(platform, i18n).catch((error: unknown) => {
      contextPromise = null
      throw error
    })
    return contextPromise
  }

  platform.backgroundTasks.defineTasks({
    handleLocationFixes: async fixes => handleLocationFixes(await getContext(), fixes),
    handlePeriodicRefresh: async () => syncNotifications(await getContext()),
  })
  return { platform, i18n, getContext }
}
