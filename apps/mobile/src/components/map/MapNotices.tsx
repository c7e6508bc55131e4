import { useNavigation } from '@react-navigation/native'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Send from 'lucide-react-native/icons/send'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useHazardDrafts } from '../../hooks/hazards/use-hazard-records'
import { useLocationAccess } from '../../hooks/location/use-location-access'
import type { MapPointsQuery } from '../../hooks/map/use-map-points'
import { isInRegion } from '../../services/map/map-region'
import { OfflineBanner } from '../server/OfflineBanner'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import type { MapViewport } from './map-extension'

interface MapNoticesProps {
  query: MapPointsQuery
  viewport: MapViewport
  onLocate: () => unknown
}

function getNotice(
  query: MapPointsQuery,
  { cells, region, visibleLayers }: MapViewport
): 'zoomIn' | 'hidden' | 'loading' | 'truncated' | 'empty' | null {
  if (cells.length === 0) return 'zoomIn'
  if (!visibleLayers.includes('hazard')) return 'hidden'
  if (query.isTruncated) return 'truncated'
  if (query.errorCode) return null
  if (!query.isComplete) return 'loading'
  return query.data?.some(point => point.kind === 'hazard' && isInRegion(point, region))
    ? null
    : 'empty'
}

export function MapNotices({ query, viewport, onLocate }: MapNoticesProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { access } = useLocationAccess()
  const draftCount = useHazardDrafts().length
  const notice = getNotice(query, viewport)
  return (
    <View pointerEvents="box-none" className="flex-1 gap-2">
      <OfflineBanner query={query} />
      {draftCount > 0 && (
        <Banner
          icon={Send}
          message={t('hazards.drafts.count', { count: draftCount })}
          onPress={() => navigation.navigate('NearbyHazards', { region: viewport.region })}
        />
      )}
      {access === 'undetermined' && (
        <Banner
          icon={LocateFixed}
          message={t('map.location.prompt')}
          detail={t('map.location.promptDetail')}
          onPress={onLocate}
        />
      )}
      {notice && (
        <View
          pointerEvents="none"
          className="self-start rounded-input border border-divider bg-surface px-3 py-2"
        >
          <AppText variant="small" color="on-surface-variant">
            {t(`map.notices.${notice}`)}
          </AppText>
        </View>
      )}
    </View>
  )
}
