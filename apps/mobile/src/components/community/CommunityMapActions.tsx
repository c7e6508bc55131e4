import { useNavigation } from '@react-navigation/native'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { NearbyLostPetsButton } from '../lost/NearbyLostPetsButton'
import { IconButton } from '../ui/IconButton'

export function CommunityMapActions(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { position } = useCurrentPosition()
  return (
    <>
      <IconButton
        icon={Stethoscope}
        color="primary-text"
        label={t('clinics.title')}
        onPress={() => navigation.navigate('EmergencyVets')}
      />
      <IconButton
        icon={ScanQrCode}
        label={t('tags.scanner.title')}
        onPress={() => navigation.navigate('TagScanner')}
      />
      {position && <NearbyLostPetsButton position={position} />}
    </>
  )
}
