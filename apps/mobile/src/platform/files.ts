/** Only `path` may be persisted: the iOS container moves on each app update. */
export interface FileLocation {
  root: 'documents' | 'cache'
  /** Relative to `root`, `/`-separated, not URL-encoded. */
  path: string
}

export interface FileReader {
  byteCount: number
  /** Resolves to an empty array at the end of the file. */
  readChunk(maxByteCount: number): Promise<Uint8Array>
  close(): Promise<void>
}

export interface FileWriter {
  writeChunk(chunk: Uint8Array): Promise<void>
  close(): Promise<void>
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileStore {
  /** A URI for an image view, or null when the file does not exist. */
  getUri(file: FileLocation): Promise<string | null>
  readBytes(file: FileLocation): Promise<Uint8Array>
  readText(file: FileLocation): Promise<string>
  readBase64(file: FileLocation): Promise<string>
  writeFile(file: FileLocation, content: string | Uint8Array): Promise<void>
  openReader(file: FileLocation): Promise<FileReader>
  openWriter(file: FileLocation): Promise<FileWriter>
  copyFile(source: FileLocation, destination: FileLocation): Promise<void>
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(location: FileLocation): Promise<void>
  /** Names of the files directly in `directory`; [] when it does not exist. */
  listFiles(directory: FileLocation): Promise<string[]>
  /** The value to append to a `FormData` that axios uploads. */
  createFormPart(file: FileLocation, mimeType: string): Promise<Blob>
}

export interface Pickers {
  /** Opens the system picker. Gives JPEGs without metadata in the cache, or [] on cancel. */
  pickPhotos(options: { maxCount: number; maxWidthPx: number }): Promise<FileLocation[]>
  /** Gives a copy in the cache, or null on cancel. */
  pickDocument(): Promise<FileLocation | null>
}
