import type { DatabaseExecutor } from '../../database/database'
import { selectPets } from '../../database/repositories/pets'
import { countTableRows, scanTable } from '../../database/repositories/table-rows'
import type { FileLocation } from '../../platform/files'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { readPhotoBase64 } from '../pets/pet-photos'
import { portableSettingsSchema, type ProgressListener } from './backup-format'
import { BACKUP_TABLE_NAMES, BACKUP_TABLES } from './backup-tables'
import { writeBackupFile, type EntryWriter } from './backup-writer'

const OUTPUT_DIRECTORY = 'backups'

async function writeTables(
  db: DatabaseExecutor,
  writeEntry: EntryWriter,
  onProgress?: ProgressListener
): Promise<void> {
  let totalRowCount = 0
  let writtenRowCount = 0
  for (const { table } of Object.values(BACKUP_TABLES))
    totalRowCount += await countTableRows(db, table)
  for (const name of BACKUP_TABLE_NAMES) {
    const { table, batchSize } = BACKUP_TABLES[name]
    await scanTable(db, table, batchSize, async rows => {
      await writeEntry({ type: 'rows', table: name, rows })
      writtenRowCount += rows.length
      onProgress?.(writtenRowCount / totalRowCount)
    })
  }
}

export async function createBackup(
  context: ServiceContext,
  onProgress?: ProgressListener
): Promise<FileLocation> {
  const { platform, database, settingsStore } = context
  const { today, nowMs } = readClock(platform.clock)
  const file: FileLocation = { root: 'cache', path: `${OUTPUT_DIRECTORY}/patiyol-${today}.patiyol` }
  await platform.files.removePath({ root: 'cache', path: OUTPUT_DIRECTORY })
  await writeBackupFile(platform.files, file, writeEntry =>
    // One operation, so that no write falls between two tables.
    database.read(async db => {
      await writeEntry({
        type: 'manifest',
        createdAt: new Date(nowMs).toISOString(),
        settings: portableSettingsSchema.parse(settingsStore.getState()),
      })
      for (const { photoPath } of await selectPets(db)) {
        const base64 = await readPhotoBase64(context, photoPath)
        if (photoPath && base64) await writeEntry({ type: 'photo', path: photoPath, base64 })
      }
      await writeTables(db, writeEntry, onProgress)
    })
  )
  return file
}

export async function shareBackup(
  context: ServiceContext,
  onProgress?: ProgressListener
): Promise<void> {
  await context.platform.sharing.shareFile(await createBackup(context, onProgress), {
    mimeType: 'application/octet-stream',
    title: context.i18n.t('backup.shareTitle'),
  })
}
