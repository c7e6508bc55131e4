import type { CrashReporter } from '../system'

async function sendError(error: unknown): Promise<void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics')
  recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)))
}

async function setCollectionEnabled(isEnabled: boolean): Promise<void> {
  const crashlytics = await import('@react-native-firebase/crashlytics')
  const instance = crashlytics.getCrashlytics()
  await crashlytics.setCrashlyticsCollectionEnabled(instance, isEnabled)
  // The SDK stores native crashes while collection is off, and uploads them once it is on again.
  if (!isEnabled) await crashlytics.deleteUnsentReports(instance)
}

/** A build without Firebase does not link its native modules, and importing them would throw. */
export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  return {
    recordError(error) {
      if (hasFirebase) sendError(error).catch(() => undefined)
      // eslint-disable-next-line no-console -- The system log is the only remaining destination.
      else console.error(error)
    },
    async setEnabled(isEnabled) {
      if (hasFirebase) await setCollectionEnabled(isEnabled)
    },
  }
}
