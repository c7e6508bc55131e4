import { Image, type ImageStyle } from 'expo-image'
import type { ReactElement } from 'react'
import { getMediaUrl } from '../../api/media'
import { useFileUri } from '../../hooks/use-file-uri'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette } from '../../hooks/use-theme'
import type { SharedPhoto } from '../../services/server/photo-upload'
import tokens from '../../theme/tokens.json'

interface SharedPhotoViewProps {
  photo: SharedPhoto
  label: string
  /** Gives the size. */
  style: ImageStyle
}

export function SharedPhotoView({ photo, label, style }: SharedPhotoViewProps): ReactElement {
  const { apiUrl } = usePlatform().appInfo
  const palette = usePalette()
  const isUploaded = typeof photo === 'string'
  const fileUri = useFileUri(isUploaded ? null : photo)
  const uri = isUploaded ? getMediaUrl(apiUrl, photo) : fileUri
  return (
    <Image
      source={uri ? { uri } : null}
      accessible
      accessibilityLabel={label}
      contentFit="cover"
      style={{
        borderRadius: tokens.radii.input,
        backgroundColor: palette['surface-variant'],
        ...style,
      }}
    />
  )
}
