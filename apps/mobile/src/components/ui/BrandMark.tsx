import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import brandImage from '../../../assets/images/splash-icon.png'

export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image source={brandImage} accessibilityLabel="" style={{ width: size, height: size }} />
}
