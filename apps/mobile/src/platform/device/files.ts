import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { FileLocation, FileStore } from '../files'

function getRootDirectory({ root }: FileLocation): Directory {
  return root === 'documents' ? Paths.document : Paths.cache
}

export function resolveFile(location: FileLocation): File {
  return new File(getRootDirectory(location), location.path)
}

function prepareDestination(location: FileLocation): File {
  const file = resolveFile(location)
  if (!file.parentDirectory.exists) file.parentDirectory.create({ intermediates: true })
  return file
}

function createEmptyFile(location: FileLocation): File {
  const file = prepareDestination(location)
  file.create({ overwrite: true })
  return file
}

/** Takes over a temporary file that another native module has written. */
export function moveFile(sourceUri: string, destination: FileLocation): Promise<void> {
  return new File(sourceUri).move(prepareDestination(destination), { overwrite: true })
}

export const files: FileStore = {
  async getUri(location) {
    const file = resolveFile(location)
    return file.exists ? file.uri : null
  },
  readBytes: async location => resolveFile(location).bytes(),
  readText: async location => resolveFile(location).text(),
  readBase64: async location => resolveFile(location).base64(),
  writeFile: async (location, content) => createEmptyFile(location).write(content),
  async openReader(location) {
    const file = resolveFile(location)
    const handle = file.open(FileMode.ReadOnly)
    return {
      byteCount: file.size,
      readChunk: async maxByteCount => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    }
  },
  async openWriter(location) {
    const handle = createEmptyFile(location).open(FileMode.WriteOnly)
    return {
      writeChunk: async chunk => handle.writeBytes(chunk),
      close: async () => handle.close(),
    }
  },
  copyFile: async (source, destination) =>
    resolveFile(source).copy(prepareDestination(destination), { overwrite: true }),
  async removePath(location) {
    const uri = Paths.join(getRootDirectory(location), location.path)
    const { exists, isDirectory } = Paths.info(uri)
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete()
  },
  async listFiles(location) {
    const directory = new Directory(getRootDirectory(location), location.path)
    if (!directory.exists) return []
    return directory.list().flatMap(entry => (entry instanceof File ? [entry.name] : []))
  },
  async createFormPart(location, type) {
    const { uri, name } = resolveFile(location)
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    return { uri, name, type } as unknown as Blob
  },
}
