import { getGpsQuality } from '@patiyol/shared'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWalkHazards } from '../../hooks/hazards/use-walk-hazards'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { useServiceContext } from '../../hooks/use-service-context'
import { useWalkAccess } from '../../hooks/walks/use-walk-access'
import { startWalk } from '../../services/walks/walk-actions'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { GpsBadge } from './GpsBadge'

function GpsReadiness(): ReactElement {
  const { t } = useTranslation()
  const { position } = useCurrentPosition({ isWatching: useIsFocused() })
  const quality = getGpsQuality(position)
  // Stores the nearby hazards before the walk, while there may still be a connection.
  useWalkHazards(position)
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2">
      <GpsBadge quality={quality} />
      <AppText variant="small" color="on-surface-variant">
        {t(`walks.gpsHints.${quality}`)}
      </AppText>
    </View>
  )
}

export function StartWalkPanel({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const navigation = useNavigation()
  const { access, ensureAccess } = useWalkAccess()

  async function handleStart(): Promise<void> {
    if (!(await ensureAccess())) return
    await startWalk(context, petId)
    navigation.navigate('ActiveWalk')
  }

  return (
    <>
      {access === 'granted' && <GpsReadiness />}
      {access === 'undetermined' && (
        <AppText variant="small" color="on-surface-variant" className="text-center">
          {t('walks.access.reason')}
        </AppText>
      )}
      <Button
        size="large"
        icon={Play}
        label={t('walks.start')}
        haptic="selection"
        onPress={handleStart}
      />
    </>
  )
}
