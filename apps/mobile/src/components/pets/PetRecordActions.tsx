import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useUpdateSettings } from '../../hooks/settings/use-settings'
import { useLocalMutation } from '../../hooks/use-local-data'
import { deletePet } from '../../services/pets/delete-pet'
import { setPetArchived } from '../../services/pets/save-pet'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'

export function PetRecordActions({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const settingsMutation = useUpdateSettings()
  const archiveMutation = useLocalMutation(setPetArchived)
  const deleteMutation = useLocalMutation(deletePet)
  const isArchived = pet.archivedAt !== null

  function restorePet(): Promise<void> {
    return archiveMutation.mutateAsync({ petId: pet.id, isArchived: false })
  }

  async function archivePet(): Promise<void> {
    await archiveMutation.mutateAsync({ petId: pet.id, isArchived: true })
    await settingsMutation.mutateAsync({ activePetId: null })
    navigation.goBack()
    showToast({
      message: t('pets.profile.archiveDone', { name: pet.name }),
      action: { label: t('common.undo'), onPress: restorePet },
    })
  }

  async function openRecords(): Promise<void> {
    await settingsMutation.mutateAsync({ activePetId: pet.id })
    navigation.navigate('Tabs', { screen: 'Health', params: { section: 'history' } }, { pop: true })
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('pets.profile.deleteTitle', { name: pet.name }),
      message: t('pets.profile.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteMutation.mutateAsync(pet.id)
    navigation.goBack()
  }

  return (
    <ListCard>
      {isArchived && (
        <ListRow icon={HeartPulse} title={t('pets.profile.viewRecords')} onPress={openRecords} />
      )}
      {isArchived ? (
        <ListRow
          icon={ArchiveRestore}
          tone="neutral"
          title={t('pets.profile.restore')}
          onPress={restorePet}
        />
      ) : (
        <ListRow
          icon={Archive}
          tone="neutral"
          title={t('pets.profile.archive')}
          subtitle={t('pets.profile.archiveHint')}
          onPress={archivePet}
        />
      )}
      <ListRow
        icon={Trash}
        tone="error"
        title={t('pets.profile.delete')}
        onPress={confirmDeletion}
      />
    </ListCard>
  )
}
