import type { FileLocation } from '@patiyol/mobile/src/platform/files'
import { randomUUID } from 'node:crypto'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { DeviceState } from '../device-state'
import { createFakeDevice, type DeviceHost, type FakeDevice } from '../fake-device'
import { createNodeFileStore } from './file-store'
import { openNodeSqlite } from './sqlite-connection'

/** Wednesday 10 March 2027, 10:00 in Istanbul. */
export const DEFAULT_TIMESTAMP_MS = Date.parse('2027-03-10T10:00:00+03:00')

export interface FakePlatformOptions
  extends Partial<DeviceState>, Partial<Pick<DeviceHost, 'views' | 'graphics'>> {
  /** The clock holds at this instant until a control moves it. */
  timestampMs?: number
  /** The `directory` of an earlier platform relaunches the app with its files and OS state. */
  directory?: string
}

export interface FakePlatform extends FakeDevice {
  directory: string
  /** The contents of the files that the user chooses in the next picker. Otherwise it cancels. */
  setPickedFiles(contents: Uint8Array[]): void
  /** Stops the clock, closes the database and removes `directory`. */
  dispose(): void
}

const platformsByDirectory = new Map<string, FakePlatform>()
const renderNothing = (): null => null

export function createFakePlatform({
  timestampMs,
  directory = mkdtempSync(path.join(tmpdir(), 'patiyol-device-')),
  views = {
    MapView: renderNothing,
    DateTimePicker: renderNothing,
    QrScanner: renderNothing,
    SheetTextInput: renderNothing,
  },
  graphics = {
    loadSkia: async () => undefined,
    loadAssetBytes: assetPath => readFile(String(assetPath)),
  },
  ...stateOptions
}: FakePlatformOptions = {}): FakePlatform {
  mkdirSync(directory, { recursive: true })
  const files = createNodeFileStore(directory)
  const connection = openNodeSqlite(path.join(directory, 'patiyol.db'))
  let pickedContents: Uint8Array[] = []

  function pickFiles(maxCount: number, extension: string): Promise<FileLocation[]> {
    const contents = pickedContents.splice(0).slice(0, maxCount)
    return Promise.all(
      contents.map(async content => {
        const file: FileLocation = { root: 'cache', path: `picked/${randomUUID()}${extension}` }
        await files.writeFile(file, content)
        return file
      })
    )
  }

  const stateOverrides = Object.entries({ heldTimestampMs: timestampMs, ...stateOptions })
  const device = createFakeDevice(
    {
      apiUrl: 'http://backend.invalid',
      createUuid: () => randomUUID(),
      openSqlite: async () => connection,
      convertHtmlToPdf: async html => html,
      files,
      pickers: {
        pickPhotos: ({ maxCount }) => pickFiles(maxCount, '.jpg'),
        pickDocument: async () => (await pickFiles(1, ''))[0] ?? null,
      },
      graphics,
      views,
    },
    {
      heldTimestampMs: DEFAULT_TIMESTAMP_MS,
      isOnline: Boolean(stateOptions.apiUrl),
      notificationPermission: 'granted',
      locationAccess: 'granted',
      ...platformsByDirectory.get(directory)?.store.getState(),
      isForeground: true,
      ...Object.fromEntries(stateOverrides.filter(([, value]) => value !== undefined)),
    }
  )

  const platform: FakePlatform = {
    ...device,
    directory,
    setPickedFiles(contents) {
      pickedContents = [...contents]
    },
    dispose() {
      device.controls.stopReplay()
      device.controls.holdClock()
      connection.close()
      platformsByDirectory.delete(directory)
      rmSync(directory, { recursive: true, force: true })
    },
  }
  platformsByDirectory.set(directory, platform)
  return platform
}

export function disposeFakePlatforms(): void {
  for (const platform of platformsByDirectory.values()) platform.dispose()
}
