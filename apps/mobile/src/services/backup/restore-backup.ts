import { toByteArray } from 'base64-js'
import type { DatabaseExecutor } from '../../database/database'
import { selectActiveWalk } from '../../database/repositories/active-walks'
import { upsertPetRevocation } from '../../database/repositories/pet-revocations'
import { selectPets } from '../../database/repositories/pets'
import { upsertSettings } from '../../database/repositories/settings'
import { clearTable, insertTableRows } from '../../database/repositories/table-rows'
import type { FileLocation, FileStore } from '../../platform/files'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { syncNotifications } from '../notifications/sync-notifications'
import { getPhotoLocation, removeUnusedPhotos } from '../pets/pet-photos'
import { reloadSettings } from '../settings/settings'
import { BackupError, type ProgressListener } from './backup-format'
import { readBackupFile } from './backup-reader'
import { BACKUP_TABLES } from './backup-tables'

async function replaceRecords(
  db: DatabaseExecutor,
  files: FileStore,
  file: FileLocation,
  onProgress?: ProgressListener
): Promise<void> {
  const activeWalk = await selectActiveWalk(db)
  if (activeWalk) throw new BackupError('walkActive', `walk ${activeWalk.id} is not saved`)
  const previousPets = await selectPets(db)
  for (const { table } of Object.values(BACKUP_TABLES).reverse()) await clearTable(db, table)

  await readBackupFile(
    files,
    file,
    async entry => {
      if (entry.type === 'manifest') await upsertSettings(db, entry.settings)
      if (entry.type === 'rows')
        await insertTableRows(db, BACKUP_TABLES[entry.table].table, entry.rows)
      if (entry.type !== 'photo') return
      // A path is never reused for other content, and a rollback could not undo an overwrite.
      const photo = getPhotoLocation(entry.path)
      const isInUse =
        previousPets.some(pet => pet.photoPath === entry.path) && (await files.getUri(photo))
      if (!isInUse) await files.writeFile(photo, toByteArray(entry.base64))
    },
    fraction => onProgress?.(fraction)
  )

  const restoredPetIds = new Set((await selectPets(db)).map(pet => pet.id))
  for (const { id } of previousPets)
    if (!restoredPetIds.has(id)) await upsertPetRevocation(db, id, null)
}

/** Replaces all records in one transaction. A rejection means that nothing has changed. */
export async function restoreBackup(
  context: ServiceContext,
  file: FileLocation,
  onProgress?: ProgressListener
): Promise<void> {
  const { database, platform } = context
  try {
    await database.write(db => replaceRecords(db, platform.files, file, onProgress))
  } finally {
    await removeUnusedPhotos(context).catch((error: unknown) => recordError(platform, error))
  }
  // The restored language and sound pack are inputs of the notification plan.
  await reloadSettings(context)
    .then(() => syncNotifications(context))
    .catch((error: unknown) => recordError(platform, error))
}
