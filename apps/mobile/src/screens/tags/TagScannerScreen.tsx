import { parseTagUrl } from '@patiyol/shared'
import CameraOff from 'lucide-react-native/icons/camera-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'

export function TagScannerScreen({ navigation }: StackScreenProps<'TagScanner'>): ReactElement {
  const { t } = useTranslation()
  const { haptics, lifecycle, links, views } = usePlatform()
  const [isCameraDenied, setIsCameraDenied] = useState(false)
  const [hasForeignCode, setHasForeignCode] = useState(false)
  const hasNavigatedRef = useRef(false)

  // Remounting the scanner reads the permission again, after a visit to the system settings.
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false)
  useEffect(() => {
    if (!hasOpenedSettings) return undefined
    return lifecycle.subscribe(isForeground => {
      if (!isForeground) return
      setHasOpenedSettings(false)
      setIsCameraDenied(false)
    })
  }, [hasOpenedSettings, lifecycle])

  function openSettings(): Promise<void> {
    setHasOpenedSettings(true)
    return links.openAppSettings()
  }

  function handleScan(text: string): void {
    if (hasNavigatedRef.current) return
    const tagId = parseTagUrl(text)
    if (tagId === null) return setHasForeignCode(true)
    hasNavigatedRef.current = true
    haptics.playHaptic('success')
    navigation.replace('ScannedTag', { tagId })
  }

  return (
    <Screen title={t('tags.scanner.title')}>
      {isCameraDenied ? (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('tags.scanner.deniedTitle')}
          message={t('tags.scanner.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      ) : (
        <>
          <View className="min-h-64 grow overflow-hidden rounded-sheet bg-surface-variant">
            <View className="absolute inset-0">
              <views.QrScanner
                onScan={handleScan}
                onPermissionDenied={() => setIsCameraDenied(true)}
              />
            </View>
          </View>
          {hasForeignCode && <Banner tone="warning" message={t('tags.scanner.foreignCode')} />}
          <AppText className="text-center">{t('tags.scanner.hint')}</AppText>
          <Banner tone="neutral" icon={MapPin} message={t('tags.scanner.locationNotice')} />
        </>
      )}
    </Screen>
  )
}
