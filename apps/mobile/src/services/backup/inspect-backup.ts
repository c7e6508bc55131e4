import type { FileLocation } from '../../platform/files'
import type { ServiceContext } from '../context'
import type { ProgressListener } from './backup-format'
import { readBackupFile } from './backup-reader'
import type { BackupTableName } from './backup-tables'

export interface BackupSummary {
  file: FileLocation
  createdAtMs: number
  petNames: string[]
  photoCount: number
  rowCounts: Partial<Record<BackupTableName, number>>
}

const PROGRESS_STEP = 0.05

/** Validates the whole file and changes nothing. Rejects with a BackupError. */
export async function inspectBackup(
  { platform }: ServiceContext,
  file: FileLocation,
  onProgress?: ProgressListener
): Promise<BackupSummary> {
  const summary: BackupSummary = {
    file,
    createdAtMs: 0,
    petNames: [],
    photoCount: 0,
    rowCounts: {},
  }
  let reportedFraction = 0
  await readBackupFile(
    platform.files,
    file,
    entry => {
      if (entry.type === 'manifest') summary.createdAtMs = Date.parse(entry.createdAt)
      if (entry.type === 'photo') summary.photoCount++
      if (entry.type !== 'rows') return
      summary.rowCounts[entry.table] = (summary.rowCounts[entry.table] ?? 0) + entry.rows.length
      if (entry.table === 'pets') summary.petNames.push(...entry.rows.map(row => String(row.name)))
    },
    async fraction => {
      if (!onProgress || fraction - reportedFraction < PROGRESS_STEP) return
      reportedFraction = fraction
      onProgress(fraction)
      // A phone reads each chunk synchronously, so only a timer lets the progress render.
      await new Promise(resolve => setTimeout(resolve, 0))
    }
  )
  return summary
}
