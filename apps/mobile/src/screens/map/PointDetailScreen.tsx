import type { SharedPoint } from '@patiyol/shared'
import MapIcon from 'lucide-react-native/icons/map'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PinMap } from '../../components/map/PinMap'
import { PointDetails } from '../../components/map/PointDetails'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { IconButton } from '../../components/ui/IconButton'
import { Screen } from '../../components/ui/Screen'
import { getPointAppearance, getPointTypeName } from '../../hooks/map/point-appearance'
import { usePoint } from '../../hooks/map/use-point'
import { useLiveItem } from '../../hooks/server/use-live-item'
import type { StackScreenProps } from '../../navigation/params'

const VIEW_MARGIN_M = 120

function PointLocation({ point }: { point: SharedPoint }): ReactElement {
  const { t } = useTranslation()
  const circle = point.kind === 'hazard' ? { radiusM: point.radiusM } : undefined
  const pin = { ...point, ...getPointAppearance(point), label: getPointTypeName(t, point), circle }
  return (
    <PinMap
      label={t('map.position.label')}
      pins={[pin]}
      center={point}
      viewRadiusM={(circle?.radiusM ?? 0) + VIEW_MARGIN_M}
    />
  )
}

export function PointDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PointDetail'>): ReactElement {
  const { t } = useTranslation()
  const query = usePoint(route.params.pointId)
  const { data } = query
  useLiveItem(data)

  return (
    <Screen
      title={t(data?.kind === 'hazard' ? 'hazards.detailTitle' : 'map.point.title')}
      actions={
        data && (
          <IconButton
            icon={MapIcon}
            label={t('map.point.showOnMap')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Map',
                params: { focus: { lat: data.lat, lng: data.lng } },
              })
            }
          />
        )
      }
    >
      <ServerQueryContent query={query}>
        {point => (
          <>
            <OfflineBanner query={query} />
            <PointLocation point={point} />
            <PointDetails point={point} onRemoved={() => navigation.goBack()} />
          </>
        )}
      </ServerQueryContent>
    </Screen>
  )
}
