import type { FileLocation } from '@patiyol/mobile/src/platform/files'
import type { DeviceState } from './device-state'
import type { DeviceControls } from './fake-device'

export const SNAPSHOT_MANIFEST_NAME = 'snapshot.json'
export const SNAPSHOT_DATABASE_NAME = 'snapshot.db'

/** Describes a device that was prepared in Node, for the preview to start from. */
export interface SnapshotManifest {
  state: DeviceState
  /** The content of each file is served under its index. */
  files: FileLocation[]
}

declare global {
  interface Window {
    /** Set by the preview once its device exists. */
    patiyolControls: DeviceControls
  }
}
