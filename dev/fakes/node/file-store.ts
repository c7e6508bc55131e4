import type { FileLocation, FileStore } from '@patiyol/mobile/src/platform/files'
import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

export function createNodeFileStore(directory: string): FileStore {
  function resolvePath(location: FileLocation): string {
    return path.join(directory, location.root, location.path)
  }

  async function prepareDestination(file: FileLocation): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(file)), { recursive: true })
    return resolvePath(file)
  }

  async function readBytes(file: FileLocation): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await fs.readFile(resolvePath(file)))
  }

  return {
    getUri: async file =>
      existsSync(resolvePath(file)) ? pathToFileURL(resolvePath(file)).href : null,
    readBytes,
    readText: file => fs.readFile(resolvePath(file), 'utf8'),
    readBase64: file => fs.readFile(resolvePath(file), 'base64'),
    writeFile: async (file, content) => fs.writeFile(await prepareDestination(file), content),
    async openReader(file) {
      const handle = await fs.open(resolvePath(file))
      return {
        byteCount: (await handle.stat()).size,
        async readChunk(maxByteCount) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(maxByteCount),
            0,
            maxByteCount
          )
          return buffer.subarray(0, bytesRead)
        },
        close: () => handle.close(),
      }
    },
    async openWriter(file) {
      const handle = await fs.open(await prepareDestination(file), 'w')
      return { writeChunk: chunk => handle.appendFile(chunk), close: () => handle.close() }
    },
    copyFile: async (source, destination) =>
      fs.copyFile(resolvePath(source), await prepareDestination(destination)),
    removePath: location => fs.rm(resolvePath(location), { recursive: true, force: true }),
    async listFiles(location) {
      if (!existsSync(resolvePath(location))) return []
      const entries = await fs.readdir(resolvePath(location), { withFileTypes: true })
      return entries.filter(entry => entry.isFile()).map(entry => entry.name)
    },
    createFormPart: async (file, type) => new Blob([await readBytes(file)], { type }),
  }
}
