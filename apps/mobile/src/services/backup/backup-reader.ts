import CRC32 from 'crc-32'
import { DecodeUTF8, Gunzip } from 'fflate'
import type { FileLocation, FileStore } from '../../platform/files'
import {
  assertBackupSize,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupEntry,
  signatureSchema,
  type BackupEntry,
} from './backup-format'

/** Deflate expands at most about 1,000 times, which bounds the memory that one chunk takes. */
const CHUNK_BYTE_COUNT = 32_768
const MAX_LINE_LENGTH = 32e6
const MAX_TEXT_LENGTH = 10 * MAX_BACKUP_BYTE_COUNT

/** The decoder takes consecutive chunks, then an empty one, and returns the completed entries. */
function createEntryDecoder(): (chunk: Uint8Array) => BackupEntry[] {
  const entries: BackupEntry[] = []
  let phase: 'signature' | 'entries' | 'ended' = 'signature'
  let checksum = 0
  let partialLine = ''
  let textLength = 0

  function handleLine(line: string): void {
    if (phase === 'ended') throw new Error('a line follows the end entry')
    if (phase === 'signature') {
      const { version } = signatureSchema.parse(JSON.parse(line))
      if (version > BACKUP_VERSION)
        throw new BackupError(
          'newer',
          `version must be at most ${BACKUP_VERSION}, received ${version}`
        )
      phase = 'entries'
    } else {
      const entry = parseBackupEntry(line)
      if (entry.type !== 'end') entries.push(entry)
      // fflate does not verify gzip's own checksum.
      else if (entry.checksum === checksum) phase = 'ended'
      else throw new Error(`checksum must be ${checksum}, received ${entry.checksum}`)
    }
    checksum = CRC32.str(line, checksum)
  }

  const textDecoder = new DecodeUTF8(text => {
    textLength += text.length
    assertBackupSize(textLength, MAX_TEXT_LENGTH)
    const [continuation = '', ...nextLines] = text.split('\n')
    partialLine += continuation
    assertBackupSize(partialLine.length, MAX_LINE_LENGTH)
    for (const nextLine of nextLines) {
      handleLine(partialLine)
      partialLine = nextLine
    }
  })
  const decompressor = new Gunzip(bytes => textDecoder.push(bytes))

  return chunk => {
    try {
      if (chunk.length > 0) decompressor.push(chunk)
      else if (phase !== 'ended') throw new Error('the file has no end entry')
      return entries.splice(0)
    } catch (error) {
      if (error instanceof BackupError) throw error
      throw new BackupError(phase === 'signature' ? 'foreign' : 'damaged', String(error))
    }
  }
}

/** Entries are trustworthy only once this resolves, because the checksum is at the end. */
export async function readBackupFile(
  files: FileStore,
  file: FileLocation,
  handleEntry: (entry: BackupEntry) => Promise<void> | void,
  handleProgress: (fraction: number) => Promise<void> | void
): Promise<void> {
  const reader = await files.openReader(file)
  try {
    assertBackupSize(reader.byteCount)
    const decodeChunk = createEntryDecoder()
    let offset = 0
    let chunk: Uint8Array
    do {
      chunk = await reader.readChunk(CHUNK_BYTE_COUNT)
      for (const entry of decodeChunk(chunk)) await handleEntry(entry)
      offset += chunk.length
      await handleProgress(offset / reader.byteCount)
    } while (chunk.length > 0)
  } finally {
    await reader.close()
  }
}
