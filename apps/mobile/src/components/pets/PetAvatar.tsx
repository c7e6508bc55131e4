import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { useFileUri } from '../../hooks/use-file-uri'
import type { FileLocation } from '../../platform/files'
import { getPhotoLocation } from '../../services/pets/pet-photos'
import { Icon } from '../ui/Icon'
import { SPECIES_ICONS } from './species-icons'

interface PetAvatarProps {
  pet: Pick<Pet, 'species' | 'photoPath'>
  /** A photo that is not saved yet. */
  draftPhoto?: FileLocation | null
  size?: number
}

export function PetAvatar({ pet, draftPhoto, size = 40 }: PetAvatarProps): ReactElement {
  const uri = useFileUri(draftPhoto ?? (pet.photoPath ? getPhotoLocation(pet.photoPath) : null))
  const dimensions = { width: size, height: size }
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-primary"
      style={dimensions}
    >
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" contentFit="cover" style={dimensions} />
      ) : (
        <Icon icon={SPECIES_ICONS[pet.species]} color="on-primary" size={size / 2} />
      )}
    </View>
  )
}
