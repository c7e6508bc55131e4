import type { PlatformAdapters } from '@patiyol/mobile/src/platform/adapters'
import type { HapticKind } from '@patiyol/mobile/src/platform/feedback'
import type { FileStore } from '@patiyol/mobile/src/platform/files'
import type { SoundPack } from '@patiyol/mobile/src/platform/notifications'
import type { Language } from '@patiyol/shared'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { DeviceStore } from './device-state'
import { createEventQueue } from './event-queue'

export interface SharedFile {
  fileName: string
  mimeType: string
  title: string
  bytes: Uint8Array
}

/** What the app has handed to the system since it was launched, oldest first. */
export interface Recordings {
  utterances: { text: string; language: Language; isUrgent: boolean }[]
  sounds: SoundPack[]
  haptics: HapticKind[]
  /** System settings appear as `app-settings:` and `exact-alarm-settings:`. */
  openedUrls: string[]
  sharedFiles: SharedFile[]
  sharedTexts: string[]
  printedHtml: string[]
  crashes: string[]
}

interface FakeRecorders {
  recordings: StoreApi<Recordings>
  adapters: Pick<
    PlatformAdapters,
    'speech' | 'soundPlayer' | 'haptics' | 'links' | 'sharing' | 'printer' | 'crashReporter'
  >
  openDeepLink(url: string): void
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  const description = error.stack?.includes(error.message) ? error.stack : String(error)
  return error.cause ? `${description}\nCaused by ${describeError(error.cause)}` : description
}

export function createFakeRecorders(
  store: DeviceStore,
  files: FileStore,
  convertHtmlToPdf: (html: string) => Promise<string | Uint8Array>
): FakeRecorders {
  const deepLinks = createEventQueue<string>()
  const recordings = createStore<Recordings>(() => ({
    utterances: [],
    sounds: [],
    haptics: [],
    openedUrls: [],
    sharedFiles: [],
    sharedTexts: [],
    printedHtml: [],
    crashes: [],
  }))

  function appendRecord<Key extends keyof Recordings>(
    key: Key,
    item: Recordings[Key][number]
  ): void {
    recordings.setState(state => ({ [key]: [...state[key], item] }))
  }

  return {
    recordings,
    openDeepLink: deepLinks.emit,
    adapters: {
      speech: {
        speakText: async (text, { language, isUrgent = false }) =>
          appendRecord('utterances', { text, language, isUrgent }),
        stopSpeaking: async () => undefined,
      },
      soundPlayer: { playSound: async soundPack => appendRecord('sounds', soundPack) },
      haptics: { playHaptic: kind => appendRecord('haptics', kind) },
      links: {
        openUrl: async url => appendRecord('openedUrls', url),
        openAppSettings: async () => appendRecord('openedUrls', 'app-settings:'),
        openLocationSettings: async () => appendRecord('openedUrls', 'location-settings:'),
        openExactAlarmSettings:
          store.getState().os === 'android'
            ? async () => appendRecord('openedUrls', 'exact-alarm-settings:')
            : null,
        subscribe: deepLinks.subscribe,
      },
      sharing: {
        async shareFile(file, options) {
          const fileName = file.path.slice(file.path.lastIndexOf('/') + 1)
          appendRecord('sharedFiles', { ...options, fileName, bytes: await files.readBytes(file) })
        },
        shareText: async text => appendRecord('sharedTexts', text),
      },
      printer: {
        async renderPdf(html, destination) {
          appendRecord('printedHtml', html)
          await files.writeFile(destination, await convertHtmlToPdf(html))
        },
        printHtml: async html => appendRecord('printedHtml', html),
      },
      crashReporter: {
        recordError: error => appendRecord('crashes', describeError(error)),
        setEnabled: async isCrashReportingEnabled => store.setState({ isCrashReportingEnabled }),
      },
    },
  }
}
