import * as SecureStore from 'expo-secure-store'
import type { FileLocation } from '../files'
import type { KeyValueStorage } from '../storage'
import { files } from './files'

// Background tasks read the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The iOS keychain survives a reinstall; this file marks a value as written by this install. */
function getMarkerFile(key: string): FileLocation {
  return { root: 'documents', path: `secure-keys/${key}` }
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    return (await files.getUri(getMarkerFile(key))) ? SecureStore.getItemAsync(key, OPTIONS) : null
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS)
    await files.writeFile(getMarkerFile(key), '')
  },
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
}
