import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  BackupError,
  MAX_BACKUP_MEGABYTES,
  type ProgressListener,
} from '../../services/backup/backup-format'
import { shareBackup } from '../../services/backup/create-backup'
import { inspectBackup, type BackupSummary } from '../../services/backup/inspect-backup'
import { restoreBackup } from '../../services/backup/restore-backup'
import { recordError } from '../../services/crash-reports'
import { useServiceContext } from '../use-service-context'

type TaskName = 'create' | 'inspect' | 'restore'

interface BackupTasks {
  progress: { task: TaskName; fraction: number } | null
  errorMessage: string | null
  /** The contents of the picked file, once it has been validated. */
  summary: BackupSummary | null
  exportBackup(): Promise<unknown>
  pickBackup(): Promise<unknown>
  /** Resolves to false after a failure. */
  applyBackup(summary: BackupSummary): Promise<boolean>
  clearSummary(): void
}

export function useBackupTasks(): BackupTasks {
  const { t } = useTranslation()
  const context = useServiceContext()
  const [task, setTask] = useState<TaskName | null>(null)
  const [percent, setPercent] = useState(0)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const [summary, setSummary] = useState<BackupSummary | null>(null)

  async function runTask(
    name: TaskName,
    operation: (onProgress: ProgressListener) => Promise<void>
  ): Promise<boolean> {
    setErrorMessage(null)
    setPercent(0)
    setTask(name)
    try {
      await operation(fraction => setPercent(Math.round(fraction * 100)))
      return true
    } catch (error) {
      if (error instanceof BackupError) {
        setErrorMessage(t(`backup.errors.${error.code}`, { maxMegabytes: MAX_BACKUP_MEGABYTES }))
      } else {
        recordError(context.platform, error)
        setErrorMessage(t('common.errors.save'))
      }
      return false
    } finally {
      setTask(null)
    }
  }

  return {
    progress: task && { task, fraction: percent / 100 },
    errorMessage,
    summary,
    exportBackup: () => runTask('create', onProgress => shareBackup(context, onProgress)),
    async pickBackup() {
      const file = await context.platform.pickers.pickDocument()
      if (file)
        await runTask('inspect', onProgress =>
          inspectBackup(context, file, onProgress).then(setSummary)
        )
    },
    applyBackup: ({ file }) =>
      runTask('restore', onProgress => restoreBackup(context, file, onProgress)),
    clearSummary: () => setSummary(null),
  }
}
