import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useActivePet, useCurrentPets } from '../../hooks/pets/use-pet-list'
import { useUpdateSettings } from '../../hooks/settings/use-settings'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'
import { IconButton } from '../ui/IconButton'
import { SPECIES_ICONS } from './species-icons'

export function PetSwitcher({
  attentionPetIds,
}: {
  attentionPetIds?: ReadonlySet<string>
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentPets = useCurrentPets()
  const activePet = useActivePet()
  const { mutate: updateSettings } = useUpdateSettings()
  const pets =
    activePet && activePet.archivedAt !== null ? [activePet, ...currentPets] : currentPets

  return (
    <ChipRow>
      {pets.map(pet => {
        const isSelected = pet.id === activePet?.id
        const needsAttention = !isSelected && attentionPetIds?.has(pet.id)
        return (
          <Chip
            key={pet.id}
            role="radio"
            label={pet.name}
            accessibilityLabel={
              needsAttention ? t('pets.needsAttention', { name: pet.name }) : pet.name
            }
            icon={pet.archivedAt === null ? SPECIES_ICONS[pet.species] : Archive}
            isSelected={isSelected}
            trailing={needsAttention && <View className="h-2 w-2 rounded-full bg-error" />}
            onPress={() => updateSettings({ activePetId: pet.id })}
          />
        )
      })}
      <IconButton
        icon={Plus}
        label={t('pets.addPet')}
        onPress={() => navigation.navigate('PetForm')}
      />
    </ChipRow>
  )
}
