import { usePreventRemove } from '@react-navigation/native'
import DatabaseBackup from 'lucide-react-native/icons/database-backup'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Share from 'lucide-react-native/icons/share'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BackupContents } from '../../components/backup/BackupContents'
import { BackupProgress } from '../../components/backup/BackupProgress'
import { Banner } from '../../components/ui/Banner'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { useBackupTasks } from '../../hooks/backup/use-backup-tasks'
import { usePetListQuery } from '../../hooks/pets/use-pet-list'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'
import type { BackupSummary } from '../../services/backup/inspect-backup'
import { requestConfirmation, showToast } from '../../store/overlay-store'

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation()
  const { haptics } = usePlatform()
  const petNames = usePetListQuery()
    .data?.map(pet => pet.name)
    .join(', ')
  const { progress, errorMessage, summary, exportBackup, pickBackup, applyBackup, clearSummary } =
    useBackupTasks()
  const [isRestored, setIsRestored] = useState(false)

  // A running task holds the database, so every other screen would wait on it.
  usePreventRemove(progress !== null, () => undefined)

  // An effect, so that the guard above is released and `t` has the restored language.
  useEffect(() => {
    if (!isRestored) return
    haptics.playHaptic('success')
    showToast({ message: t('backup.restored') })
    navigation.popTo('Tabs', { screen: 'Pets' })
  }, [haptics, isRestored, navigation, t])

  async function confirmRestore(backup: BackupSummary): Promise<void> {
    const isConfirmed =
      !petNames ||
      (await requestConfirmation({
        title: t('backup.confirm.title'),
        message: t('backup.confirm.message', { petNames }),
        confirmLabel: t('backup.confirm.action'),
        isDestructive: true,
      }))
    if (isConfirmed) setIsRestored(await applyBackup(backup))
  }

  const actions = summary ? (
    <>
      <Button label={t('backup.restore')} onPress={() => confirmRestore(summary)} />
      <Button label={t('common.cancel')} variant="outline" onPress={clearSummary} />
    </>
  ) : (
    <>
      <Button label={t('backup.create')} icon={Share} onPress={exportBackup} />
      <Button label={t('backup.pick')} icon={FolderOpen} variant="outline" onPress={pickBackup} />
    </>
  )

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <>
          {errorMessage !== null && (
            <Banner tone="error" message={errorMessage} detail={t('backup.unchanged')} />
          )}
          {progress ? (
            <BackupProgress
              label={t(`backup.progress.${progress.task}`)}
              fraction={progress.fraction}
            />
          ) : (
            actions
          )}
        </>
      }
    >
      <Banner tone="neutral" message={t(summary ? 'backup.contents.notice' : 'backup.privacy')} />
      {summary ? (
        <BackupContents summary={summary} />
      ) : (
        <EmptyState
          icon={DatabaseBackup}
          title={t('backup.introduction.title')}
          message={t('backup.introduction.message')}
        />
      )}
    </Screen>
  )
}
