import { expect, jest, test } from '@jest/globals'
import { getItemAsync, setItemAsync } from 'expo-secure-store'
import { secureStorage } from './secure-storage'

const mockFilePaths = new Set<string>()

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
}))
jest.mock('./files', () => ({
  files: {
    getUri: async ({ path }) => (mockFilePaths.has(path) ? path : null),
    writeFile: async ({ path }) => mockFilePaths.add(path),
  },
}))

test('a value is readable on a locked phone, and absent after a reinstall that keeps the keychain', async () => {
  await secureStorage.setItem('session', 'token')
  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 1 })
  expect(await secureStorage.getItem('session')).toBe('token')
  mockFilePaths.clear()
  expect(await secureStorage.getItem('session')).toBeNull()
})

test('a read error rejects instead of reporting an absent value', async () => {
  await secureStorage.setItem('session', 'token')
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('interaction not allowed'))
  await expect(secureStorage.getItem('session')).rejects.toThrow('interaction not allowed')
})
