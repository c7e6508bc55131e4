import { selectSettings, upsertSettings } from '../../database/repositories/settings'
import { resolveLanguage } from '../../i18n/create-i18n'
import { settingsSchema, type Settings } from '../../store/settings-store'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'

export async function reloadSettings({ database, settingsStore }: ServiceContext): Promise<void> {
  settingsStore.setState(settingsSchema.parse(await database.read(selectSettings)))
}

/** Applies `changes` at once, and reverts them if the write fails. */
export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>
): Promise<void> {
  context.settingsStore.setState(changes)
  const isNotificationInput = 'language' in changes || 'soundPack' in changes
  try {
    await context.database.write(db => upsertSettings(db, changes), {
      isSilent: !isNotificationInput,
    })
  } catch (error) {
    await reloadSettings(context)
    throw error
  }
}

export function startSettingsEffects({ platform, settingsStore, i18n }: ServiceContext): void {
  function applyLanguage(): void {
    const language = resolveLanguage(
      settingsStore.getState().language,
      platform.getDeviceLanguages()
    )
    if (language !== i18n.language) void i18n.changeLanguage(language)
  }
  function applyCrashReporting(): void {
    platform.crashReporter
      .setEnabled(settingsStore.getState().isCrashReportingEnabled)
      .catch((error: unknown) => recordError(platform, error))
  }

  applyLanguage()
  applyCrashReporting()
  // Android changes the device language without restarting the app.
  platform.lifecycle.subscribe(applyLanguage)
  settingsStore.subscribe((current, previous) => {
    if (current.language !== previous.language) applyLanguage()
    if (current.isCrashReportingEnabled !== previous.isCrashReportingEnabled) applyCrashReporting()
  })
}
