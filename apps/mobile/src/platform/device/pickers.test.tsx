import { beforeEach, expect, jest, test } from '@jest/globals'
import { getDocumentAsync } from 'expo-document-picker'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { pickers } from './pickers'

/** Image widths by URI. */
const mockFiles = new Map<string, number>()

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  File: jest.fn(uri => ({ delete: () => mockFiles.delete(uri) })),
}))
jest.mock('./files', () => ({
  async moveFile(uri, { path }) {
    mockFiles.set(path, mockFiles.get(uri))
    mockFiles.delete(uri)
  },
}))
jest.mock('expo-image-manipulator', () => {
  const createContext = width => ({
    resize: size => createContext(size.width),
    release: jest.fn(),
    renderAsync: async () => ({
      width,
      release: jest.fn(),
      async saveAsync() {
        mockFiles.set('encoded', width)
        return { uri: 'encoded' }
      },
    }),
  })
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: uri => createContext(mockFiles.get(uri)) },
  }
})

beforeEach(() => mockFiles.clear())

function pickAssets(assets) {
  for (const { uri, width } of assets) mockFiles.set(uri, width)
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
  return pickers.pickPhotos({ maxCount: 6, maxWidthPx: 1600 })
}

test('a wide photo is reduced, a narrow one is not enlarged, and no copy with metadata remains', async () => {
  const [widePhoto, narrowPhoto] = await pickAssets([
    { uri: 'file:///cache/wide.heic', type: 'image', width: 4032 },
    { uri: 'file:///cache/narrow.png', type: 'image', width: 640 },
  ])
  expect(Object.fromEntries(mockFiles)).toEqual({ [widePhoto.path]: 1600, [narrowPhoto.path]: 640 })
})

test('an original that Android returns without a copy is not deleted', async () => {
  await pickAssets([{ uri: 'content://media/1', type: null, width: 640 }])
  expect(mockFiles.has('content://media/1')).toBe(true)
})

test('a cancelled picker gives no file', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await pickers.pickPhotos({ maxCount: 1, maxWidthPx: 1600 })).toEqual([])
  expect(await pickers.pickDocument()).toBeNull()
})
