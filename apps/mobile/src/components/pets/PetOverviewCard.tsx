import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { usePetSummary } from '../../hooks/pets/use-pet-summary'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'
import { PetAvatar } from './PetAvatar'

export function PetOverviewCard({ pet, children }: PropsWithChildren<{ pet: Pet }>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const summary = usePetSummary(pet)
  return (
    <View className="gap-3 rounded-sheet bg-primary-tint p-4">
      <Touchable
        aria-label={t('pets.profile.open', { name: pet.name })}
        accessibilityHint={summary}
        onPress={() => navigation.navigate('PetProfile', { petId: pet.id })}
        className="flex-row items-center gap-3"
      >
        <PetAvatar pet={pet} size={72} />
        <View className="flex-1">
          <AppText variant="title" numberOfLines={2}>
            {pet.name}
          </AppText>
          <AppText variant="small" color="on-surface-variant">
            {summary}
          </AppText>
        </View>
        <Icon icon={ChevronRight} />
      </Touchable>
      {children}
    </View>
  )
}
