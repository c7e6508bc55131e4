import ImagePlus from 'lucide-react-native/icons/image-plus'
import type { ReactElement } from 'react'
import { useController, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePlatform } from '../../hooks/use-service-context'
import type { PetFormValues } from '../../services/pets/pet-form'
import { PET_PHOTO_WIDTH_PX } from '../../services/pets/pet-photos'
import { Button } from '../ui/Button'
import { PetAvatar } from './PetAvatar'

export function PetPhotoField({ control }: { control: Control<PetFormValues> }): ReactElement {
  const { t } = useTranslation()
  const { pickers } = usePlatform()
  const species = useWatch({ control, name: 'species' }) ?? 'other'
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field

  async function pickPhoto(): Promise<void> {
    const [pickedPhoto] = await pickers.pickPhotos({ maxCount: 1, maxWidthPx: PET_PHOTO_WIDTH_PX })
    if (pickedPhoto) onChange(pickedPhoto)
  }

  return (
    <View className="flex-row items-center gap-4">
      <PetAvatar pet={{ species, photoPath: null }} draftPhoto={photo} size={88} />
      <View className="shrink">
        <Button
          variant="tonal"
          size="small"
          icon={ImagePlus}
          label={t(photo ? 'pets.form.changePhoto' : 'pets.form.addPhoto')}
          onPress={pickPhoto}
        />
        {photo && (
          <Button
            variant="text"
            size="small"
            label={t('pets.form.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  )
}
