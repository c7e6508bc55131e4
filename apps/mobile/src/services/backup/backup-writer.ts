import CRC32 from 'crc-32'
import { Gzip, strToU8 } from 'fflate'
import type { FileLocation, FileStore } from '../../platform/files'
import { assertBackupSize, BACKUP_FORMAT, BACKUP_VERSION, type BackupEntry } from './backup-format'

export type EntryWriter = (entry: BackupEntry) => Promise<void>

/** Streams the signature, the entries of `writeEntries` and the checksum as gzipped JSON lines. */
export async function writeBackupFile(
  files: FileStore,
  file: FileLocation,
  writeEntries: (writeEntry: EntryWriter) => Promise<void>
): Promise<void> {
  const writer = await files.openWriter(file)
  const chunks: Uint8Array[] = []
  const compressor = new Gzip({ level: 1, mtime: 0 }, chunk => chunks.push(chunk))
  let checksum = 0
  let byteCount = 0

  async function writeLine(value: object, isFinal = false): Promise<void> {
    const line = JSON.stringify(value)
    checksum = CRC32.str(line, checksum)
    compressor.push(strToU8(`${line}\n`), isFinal)
    for (const chunk of chunks.splice(0)) {
      byteCount += chunk.length
      assertBackupSize(byteCount)
      await writer.writeChunk(chunk)
    }
  }

  try {
    await writeLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION })
    await writeEntries(writeLine)
    await writeLine({ type: 'end', checksum }, true)
  } finally {
    await writer.close()
  }
}
