import { useNavigation } from '@react-navigation/native'
import Cat from 'lucide-react-native/icons/cat'
import Siren from 'lucide-react-native/icons/siren'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { fetchStrays } from '../../api/strays'
import { useVisibleLostAlerts } from '../../hooks/lost/use-lost-alerts'
import { useSingleEntryQuery } from '../../hooks/server/use-single-entry-query'
import type { MapExtension, MapViewport } from '../map/map-extension'
import { createLostAlertPin, createStrayPin } from './community-pins'
import { useClinicLayer } from './use-clinic-layer'

export function useCommunityLayers(viewport: MapViewport): MapExtension {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { cells, position, region, visibleLayers, isFocused } = viewport
  const strays = useSingleEntryQuery(
    ['strays', 'viewport'],
    isFocused && visibleLayers.includes('stray') && cells.length > 0 ? cells : null,
    fetchStrays,
    { requiresSignIn: true }
  ).data?.response.items
  const alerts = useVisibleLostAlerts(position ?? region, isFocused)
  const { pins: clinicPins, overlay } = useClinicLayer(viewport)

  const pins = useMemo(
    () => [
      ...clinicPins,
      ...(strays ?? []).map(stray => ({
        ...createStrayPin(t, stray),
        onPress: () => navigation.navigate('Stray', { strayId: stray.id }),
      })),
      ...alerts.map(alert => ({
        ...createLostAlertPin(t, alert),
        onPress: () => navigation.navigate('LostAlert', { alertId: alert.id }),
      })),
    ],
    [alerts, clinicPins, navigation, strays, t]
  )

  return {
    pins,
    overlay,
    addEntries: [
      {
        id: 'stray',
        title: t('strays.title'),
        icon: Cat,
        tone: 'warning',
        onPress: spot => navigation.navigate('StrayForm', { position: spot }),
      },
      {
        id: 'lost',
        title: t('lost.form.title'),
        icon: Siren,
        tone: 'error',
        onPress: spot => navigation.navigate('LostAlertForm', { position: spot }),
      },
    ],
  }
}
