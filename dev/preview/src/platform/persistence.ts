import { openAppDatabase } from '@patiyol/mobile/src/platform/device/sqlite'
import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite'
import type { DeviceState, DeviceStore } from '../../../fakes/device-state'
import {
  SNAPSHOT_DATABASE_NAME,
  SNAPSHOT_MANIFEST_NAME,
  type SnapshotManifest,
} from '../../../fakes/snapshot'
import { fetchBytes } from './fetch-bytes'
import { browserFileStore } from './file-store'

const STORAGE_KEY = 'patiyol-preview-device'
const ERASE_FLAG_KEY = 'patiyol-preview-erase'

async function replaceDatabase(sourceDatabase: SQLiteDatabase): Promise<void> {
  await backupDatabaseAsync({ sourceDatabase, destDatabase: await openAppDatabase() })
  await sourceDatabase.closeAsync()
}

async function importSnapshot(snapshotId: string): Promise<DeviceState> {
  const baseUrl = `/snapshots/${encodeURIComponent(snapshotId)}`
  const [manifestBytes, databaseBytes] = await Promise.all([
    fetchBytes(`${baseUrl}/${SNAPSHOT_MANIFEST_NAME}`),
    fetchBytes(`${baseUrl}/${SNAPSHOT_DATABASE_NAME}`),
    openAppDatabase(),
  ])
  const manifest = JSON.parse(new TextDecoder().decode(manifestBytes)) as SnapshotManifest
  await replaceDatabase(await deserializeDatabaseAsync(databaseBytes))
  for (const [index, file] of manifest.files.entries()) {
    await browserFileStore.writeFile(file, await fetchBytes(`${baseUrl}/${index}`))
  }
  return manifest.state
}

function readStoredState(): Partial<DeviceState> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceState>
}

async function deleteStoredData(): Promise<void> {
  await replaceDatabase(await openDatabaseAsync(':memory:'))
  await browserFileStore.removePath({ root: 'documents', path: '' })
  await browserFileStore.removePath({ root: 'cache', path: '' })
  // The backend's address is a build setting, which a fresh install keeps.
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ apiUrl: readStoredState().apiUrl }))
  sessionStorage.removeItem(ERASE_FLAG_KEY)
}

export async function loadDeviceState(): Promise<Partial<DeviceState>> {
  if (sessionStorage.getItem(ERASE_FLAG_KEY)) await deleteStoredData()
  const snapshotId = new URLSearchParams(location.search).get('snapshot')
  if (snapshotId) return importSnapshot(snapshotId)
  return {
    language: new Intl.Locale(navigator.language).language,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...readStoredState(),
    isForeground: true,
  }
}

/** Saves when the page is hidden or unloaded: a replay changes the state several times a second. */
export function persistDeviceState(store: DeviceStore): void {
  for (const eventName of ['pagehide', 'visibilitychange']) {
    window.addEventListener(eventName, () =>
      localStorage.setItem(STORAGE_KEY, JSON.stringify(store.getState()))
    )
  }
}

/** The next launch deletes the data, so that no query of the running app finds its table gone. */
export function eraseDevice(): void {
  sessionStorage.setItem(ERASE_FLAG_KEY, 'true')
  location.reload()
}
