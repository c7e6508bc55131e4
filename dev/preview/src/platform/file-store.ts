import type { FileLocation, FileStore } from '@patiyol/mobile/src/platform/files'
import { createStore, delMany, get, keys, set } from 'idb-keyval'

const blobStore = createStore('patiyol-preview', 'files')
const objectUrls = new Map<string, string>()

function getKey({ root, path }: FileLocation): string {
  return [root, ...path.split('/').filter(Boolean)].join('/')
}

async function listKeysUnder(directory: FileLocation): Promise<string[]> {
  return (await keys<string>(blobStore)).filter(key => key.startsWith(`${getKey(directory)}/`))
}

async function readBlob(file: FileLocation): Promise<Blob> {
  const blob = await get<Blob>(getKey(file), blobStore)
  if (!blob) throw new Error(`file ${getKey(file)} does not exist`)
  return blob
}

function revokeObjectUrl(key: string): void {
  URL.revokeObjectURL(objectUrls.get(key) ?? '')
  objectUrls.delete(key)
}

export async function writeBlob(file: FileLocation, blob: Blob): Promise<void> {
  await set(getKey(file), blob, blobStore)
  revokeObjectUrl(getKey(file))
}

export function createBlob(content: string | Uint8Array, type?: string): Blob {
  return new Blob([content as BlobPart], { type })
}

export const browserFileStore: FileStore = {
  async getUri(file) {
    const key = getKey(file)
    const blob = await get<Blob>(key, blobStore)
    if (!blob) return null
    const url = objectUrls.get(key) ?? URL.createObjectURL(blob)
    objectUrls.set(key, url)
    return url
  },
  readBytes: async file => new Uint8Array(await (await readBlob(file)).arrayBuffer()),
  readText: async file => (await readBlob(file)).text(),
  async readBase64(file) {
    const bytes = await browserFileStore.readBytes(file)
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''))
  },
  writeFile: (file, content) => writeBlob(file, createBlob(content)),
  async openReader(file) {
    const blob = await readBlob(file)
    let offset = 0
    return {
      byteCount: blob.size,
      async readChunk(maxByteCount) {
        const chunk = blob.slice(offset, offset + maxByteCount)
        offset += chunk.size
        return new Uint8Array(await chunk.arrayBuffer())
      },
      close: async () => undefined,
    }
  },
  async openWriter(file) {
    const chunks: Blob[] = []
    return {
      writeChunk: async chunk => void chunks.push(createBlob(chunk)),
      close: () => writeBlob(file, new Blob(chunks)),
    }
  },
  copyFile: async (source, destination) => writeBlob(destination, await readBlob(source)),
  async removePath(location) {
    const removedKeys = [getKey(location), ...(await listKeysUnder(location))]
    await delMany(removedKeys, blobStore)
    removedKeys.forEach(revokeObjectUrl)
  },
  async listFiles(directory) {
    const paths = (await listKeysUnder(directory)).map(key =>
      key.slice(getKey(directory).length + 1)
    )
    return paths.filter(path => !path.includes('/'))
  },
  createFormPart: async (file, type) => new Blob([await readBlob(file)], { type }),
}
