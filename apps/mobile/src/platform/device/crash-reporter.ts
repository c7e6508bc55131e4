import type { CrashReporter } from '../system'

async function sendError(error: unknown): Promise<void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics')
  recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)))
}

async function setCollectionEnabled(isEnabled: boolean): Promise<void> {
  const crashlytics = await import('@react-native-firebase/crashlytics')
  await crashlytics.setCrashlyticsCollectionEnabled(crashlytics.getCrashlytics(), isEnabled)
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
