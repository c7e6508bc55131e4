import { useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { EmptyState } from '../ui/EmptyState'
import { OrphanedTagList } from './OrphanedTagList'

export function NoTagState({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pet = usePetById(petId)
  return (
    <>
      <EmptyState
        icon={QrCode}
        title={t('tags.empty.title')}
        message={t('tags.empty.message')}
        action={{
          label: t('tags.empty.action'),
          isDisabled: !pet,
          onPress: () => navigation.navigate('TagForm', { petId }),
        }}
      />
      <OrphanedTagList />
    </>
  )
}
