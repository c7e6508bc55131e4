import { subscribeToField } from '../../../fakes/device-state'
import type { FakeDevice } from '../../../fakes/fake-device'
import type { Recordings, SharedFile } from '../../../fakes/recorders'
import { createBlob } from './file-store'

const sharedFileUrls = new WeakMap<SharedFile, string>()

export function getSharedFileUrl(file: SharedFile): string {
  const url = sharedFileUrls.get(file) ?? URL.createObjectURL(createBlob(file.bytes, file.mimeType))
  sharedFileUrls.set(file, url)
  return url
}

function downloadFile(file: SharedFile): void {
  const attributes = { href: getSharedFileUrl(file), download: file.fileName }
  Object.assign(document.createElement('a'), attributes).click()
}

/** Gives what the device records its nearest effect in a browser. */
export function forwardOutputToBrowser({ recordings, store }: FakeDevice): void {
  function subscribeToRecords<Key extends keyof Recordings>(
    key: Key,
    listener: (record: Recordings[Key][number]) => void
  ): void {
    recordings.subscribe((state, previousState) => {
      for (const record of state[key].slice(previousState[key].length)) listener(record)
    })
  }

  subscribeToRecords('sharedFiles', downloadFile)
  subscribeToRecords('crashes', description => console.error(`Crash report: ${description}`))
  subscribeToField(store, 'clipboardText', text => {
    // The browser refuses without focus or permission; the panel shows the text either way.
    navigator.clipboard.writeText(text).catch(() => undefined)
  })
}
