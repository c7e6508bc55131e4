import { toWallClockTime, type TagScan } from '@patiyol/shared'
import { useIsFocused } from '@react-navigation/native'
import MapPin from 'lucide-react-native/icons/map-pin'
import Navigation from 'lucide-react-native/icons/navigation'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { fetchTagScans } from '../../api/tags'
import { PinMap } from '../../components/map/PinMap'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { ListCard } from '../../components/ui/ListCard'
import { Screen } from '../../components/ui/Screen'
import { ToggleRow } from '../../components/ui/ToggleRow'
import { useMinuteRefetch } from '../../hooks/server/use-minute-refetch'
import { useServerQuery } from '../../hooks/server/use-server-query'
import { useClock } from '../../hooks/use-clock'
import { useExternalApps } from '../../hooks/use-external-apps'
import { useFormatter } from '../../hooks/use-formatter'
import type { StackScreenProps } from '../../navigation/params'

const MIN_VIEW_RADIUS_M = 200
const MAX_VIEW_RADIUS_M = 50_000

export function TagScansScreen({ route: { params } }: StackScreenProps<'TagScans'>): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime, formatDistance } = useFormatter()
  const { timeZone, today } = useClock()
  const { openDirections } = useExternalApps()
  const query = useServerQuery(
    ['tag-scans', params.tagId],
    api => fetchTagScans(api, params.tagId),
    {
      requiresSignIn: true,
      staleTimeMs: 0,
    }
  )
  useMinuteRefetch(query, useIsFocused())

  // A push that is tapped while this screen is open only replaces `params`.
  const refetch = useEffectEvent(query.refetch)
  useEffect(() => void refetch(), [params])

  // A selection lasts until a newer scan arrives, so that Directions leads to the latest sighting.
  const scans = query.data ?? []
  const latestScanId = scans[0]?.id
  const [selection, setSelection] = useState<{ scan: TagScan; latestScanId?: string }>()
  const selectedScan = selection?.latestScanId === latestScanId ? selection?.scan : scans[0]

  function formatScanTime(scan: TagScan): string {
    return formatDayTime(toWallClockTime(Date.parse(scan.at), timeZone), today)
  }

  if (!selectedScan) {
    return (
      <Screen title={t('tags.scans.title')}>
        <ServerQueryContent query={query} signInMessage={t('tags.signInMessage')}>
          {() => (
            <>
              <OfflineBanner query={query} />
              <EmptyState
                icon={MapPin}
                title={t('tags.scans.emptyTitle')}
                message={t('tags.scans.emptyMessage')}
                action={{
                  variant: 'tonal',
                  label: t('tags.scans.refresh'),
                  onPress: query.refetch,
                }}
              />
            </>
          )}
        </ServerQueryContent>
      </Screen>
    )
  }

  const radiusM = Math.min(selectedScan.accuracyM, MAX_VIEW_RADIUS_M)
  return (
    <Screen
      title={t('tags.scans.title')}
      isScrollable={false}
      footer={
        <Button
          icon={Navigation}
          label={t('map.point.directions')}
          onPress={() => openDirections(selectedScan)}
        />
      }
    >
      <View className="gap-3 px-4 pb-3">
        <OfflineBanner query={query} />
        <PinMap
          isInteractive
          label={t('tags.scans.mapLabel')}
          center={selectedScan}
          viewRadiusM={Math.max(radiusM, MIN_VIEW_RADIUS_M)}
          selectedPinId={selectedScan.id}
          pins={scans.map(scan => ({
            ...scan,
            icon: PawPrint,
            label: formatScanTime(scan),
            onPress: () => setSelection({ scan, latestScanId }),
            ...(scan.id === selectedScan.id
              ? { tone: 'primary', circle: { radiusM } }
              : { tone: 'neutral' }),
          }))}
        />
      </View>
      <FlatList
        data={scans}
        extraData={selectedScan}
        role="radiogroup"
        aria-label={t('tags.scans.title')}
        contentContainerClassName="gap-2 px-4"
        renderItem={({ item: scan }) => (
          <ListCard>
            <ToggleRow
              role="radio"
              title={formatScanTime(scan)}
              subtitle={[
                `${scan.lat.toFixed(5)}, ${scan.lng.toFixed(5)}`,
                ...(scan.accuracyM > 0
                  ? [t('tags.scans.accuracy', { distance: formatDistance(scan.accuracyM) })]
                  : []),
              ].join('\n')}
              isChecked={scan.id === selectedScan.id}
              onChange={() => setSelection({ scan, latestScanId })}
            />
          </ListCard>
        )}
      />
    </Screen>
  )
}
