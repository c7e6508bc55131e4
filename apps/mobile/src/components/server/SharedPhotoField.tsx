import { MEDIA_WIDTH_PX } from '@patiyol/shared'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePlatform } from '../../hooks/use-service-context'
import type { SharedPhoto } from '../../services/server/photo-upload'
import { Button } from '../ui/Button'
import { Field, type FieldProps } from '../ui/Field'
import { IconButton } from '../ui/IconButton'
import { SharedPhotoView } from './SharedPhotoView'

const THUMBNAIL_STYLE = { width: 136, height: 112 }

interface SharedPhotoFieldProps extends FieldProps {
  value: readonly SharedPhoto[]
  onChange: (photos: SharedPhoto[]) => void
  maxCount?: number
}

/** Holds files only; `saveWithPhotos` uploads them when the form is sent. */
export function SharedPhotoField({
  value,
  onChange,
  maxCount = 1,
  ...field
}: SharedPhotoFieldProps): ReactElement {
  const { t } = useTranslation()
  const { pickers } = usePlatform()

  async function addPhotos(): Promise<void> {
    const photos = await pickers.pickPhotos({
      maxCount: maxCount - value.length,
      maxWidthPx: MEDIA_WIDTH_PX,
    })
    if (photos.length > 0) onChange([...value, ...photos])
  }

  return (
    <Field {...field}>
      {value.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {value.map((photo, index) => (
            <View key={typeof photo === 'string' ? photo : photo.path}>
              <SharedPhotoView
                photo={photo}
                label={t('map.photos.label', { number: index + 1 })}
                style={THUMBNAIL_STYLE}
              />
              <View className="absolute right-1 top-1">
                <IconButton
                  icon={X}
                  label={t('map.photos.remove', { number: index + 1 })}
                  onPress={() => onChange(value.filter(other => other !== photo))}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      {value.length < maxCount && (
        <Button variant="tonal" icon={ImagePlus} label={t('map.photos.add')} onPress={addPhotos} />
      )}
    </Field>
  )
}
