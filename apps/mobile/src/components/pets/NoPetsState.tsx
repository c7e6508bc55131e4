import { useNavigation } from '@react-navigation/native'
import Dog from 'lucide-react-native/icons/dog'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'

export function NoPetsState(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      icon={Dog}
      title={t('pets.empty.title')}
      message={t('pets.empty.message')}
      action={{
        label: t('pets.empty.action'),
        icon: Plus,
        onPress: () => navigation.navigate('PetForm'),
      }}
    />
  )
}
