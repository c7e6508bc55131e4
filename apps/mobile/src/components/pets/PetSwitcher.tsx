import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import Plus from 'lucide-react-native/icons/plus'
import { memo, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ScrollView } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { Pet } from '../../database/schema/pets'
import { useActivePet, useCurrentPets } from '../../hooks/pets/use-pet-list'
import { useUpdateSettings } from '../../hooks/settings/use-settings'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'
import { IconButton } from '../ui/IconButton'
import { SPECIES_ICONS } from './species-icons'

/** Leaves part of the preceding chip visible. */
const SELECTED_CHIP_INSET = 56

interface PetChipProps {
  pet: Pet
  isSelected: boolean
  needsAttention: boolean
  scrollViewRef: RefObject<ScrollView | null>
}

// Memoized, so that a switch renders two chips however many pets there are.
const PetChip = memo(function PetChip({
  pet,
  isSelected,
  needsAttention,
  scrollViewRef,
}: PetChipProps): ReactElement {
  const { t } = useTranslation()
  const { mutate: updateSettings } = useUpdateSettings()
  const isMotionReduced = useReducedMotion()
  const [offsetX, setOffsetX] = useState(0)

  // On Health the chip is the only sign of whose records are shown, so it must be in view.
  useEffect(() => {
    if (!isSelected) return
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offsetX - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    })
  }, [isMotionReduced, isSelected, offsetX, scrollViewRef])

  return (
    <View onLayout={event => setOffsetX(event.nativeEvent.layout.x)}>
      <Chip
        role="radio"
        label={pet.name}
        isTruncated
        accessibilityLabel={
          needsAttention ? t('pets.needsAttention', { name: pet.name }) : pet.name
        }
        icon={pet.archivedAt === null ? SPECIES_ICONS[pet.species] : Archive}
        isSelected={isSelected}
        trailing={needsAttention && <View className="h-2 w-2 rounded-full bg-error" />}
        onPress={() => updateSettings({ activePetId: pet.id })}
      />
    </View>
  )
})

export function PetSwitcher({
  attentionPetIds,
}: {
  attentionPetIds?: ReadonlySet<string>
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scrollViewRef = useRef<ScrollView>(null)
  const currentPets = useCurrentPets()
  const activePet = useActivePet()
  const pets =
    activePet && activePet.archivedAt !== null ? [activePet, ...currentPets] : currentPets

  return (
    <ChipRow ref={scrollViewRef}>
      <View role="radiogroup" aria-label={t('common.tabs.Pets')} className="flex-row gap-2">
        {pets.map(pet => (
          <PetChip
            key={pet.id}
            pet={pet}
            isSelected={pet.id === activePet?.id}
            needsAttention={pet.id !== activePet?.id && (attentionPetIds?.has(pet.id) ?? false)}
            scrollViewRef={scrollViewRef}
          />
        ))}
      </View>
      <IconButton
        icon={Plus}
        label={t('pets.addPet')}
        onPress={() => navigation.navigate('PetForm')}
      />
    </ChipRow>
  )
}
