import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { getErrorCode } from '../errors'

export interface MediaStorage {
  writeImage(key: string, bytes: Buffer): Promise<void>
  readImage(key: string): Promise<Buffer | undefined>
  /** Succeeds when the image does not exist. */
  deleteImage(key: string): Promise<void>
}

export async function createDirectoryMediaStorage(directory: string): Promise<MediaStorage> {
  await mkdir(directory, { recursive: true })
  const getPath = (key: string): string => path.join(directory, key.slice(0, 2), `${key}.jpg`)
  return {
    async writeImage(key, bytes) {
      await mkdir(path.dirname(getPath(key)), { recursive: true })
      await writeFile(getPath(key), bytes, { flush: true })
    },
    async readImage(key) {
      try {
        return await readFile(getPath(key))
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return undefined
        throw error
      }
    },
    deleteImage: key => rm(getPath(key), { force: true }),
  }
}
