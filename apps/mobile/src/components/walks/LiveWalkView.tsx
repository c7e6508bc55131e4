import { getCurrentPaceSPerKm, getGpsQuality } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { useLiveTotals } from '../../hooks/walks/use-active-walk'
import { usePottyPins } from '../../hooks/walks/use-potty-pins'
import { useWalkStatus } from '../../hooks/walks/use-walk-status'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { ReportHazardButton } from '../hazards/ReportHazardButton'
import { WalkHazardBanner } from '../hazards/WalkHazardBanner'
import { Chip } from '../ui/Chip'
import { IconButton } from '../ui/IconButton'
import { Illustration } from '../ui/Illustration'
import { GpsBadge } from './GpsBadge'
import { LiveWalkControls } from './LiveWalkControls'
import { LiveWalkMap } from './LiveWalkMap'
import { LiveWalkNotice } from './LiveWalkNotice'
import { MuteButton } from './MuteButton'
import { WalkStats } from './WalkStats'

export function LiveWalkView({ walk }: { walk: ActiveWalk }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { nowMs, ...totals } = useLiveTotals(walk)
  const status = useWalkStatus(walk)
  const { undoableKind, addPin, undoPin } = usePottyPins()
  const [isFollowing, setIsFollowing] = useState(true)
  const stopFollowing = useCallback(() => setIsFollowing(false), [])
  const { position: initialPosition } = useCurrentPosition()
  const mapPosition = walk.position ?? initialPosition
  // The two rows of controls on the map grow with the text size.
  const minMapHeight = 108 + 36 * Math.min(useWindowDimensions().fontScale, 2)
  const quality = getGpsQuality(walk.latestFix, nowMs)

  return (
    <View className="flex-1 bg-background">
      {/* The map continues behind the panel's rounded corners. */}
      <View className="-mb-6 grow items-stretch" style={{ minHeight: insets.top + minMapHeight }}>
        <View className="absolute inset-0">
          {mapPosition ? (
            <LiveWalkMap
              walk={walk}
              position={mapPosition}
              isFollowing={isFollowing}
              onPan={stopFollowing}
            />
          ) : (
            <View
              className="flex-1 items-center justify-center"
              style={{ paddingTop: insets.top + 32 }}
            >
              <Illustration icon={LocateFixed} tone="primary" />
            </View>
          )}
        </View>
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 flex-row items-center justify-between gap-2"
          style={{ top: insets.top + 12 }}
        >
          <View className="shrink flex-row items-center gap-2">
            <IconButton
              icon={ChevronDown}
              label={t('walks.minimize')}
              onPress={() => navigation.goBack()}
            />
            {!walk.isInterrupted && <GpsBadge quality={quality} />}
          </View>
          <MuteButton />
        </View>
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 bottom-9 flex-row items-center gap-2"
        >
          <View pointerEvents="box-none" className="w-11">
            {!walk.isInterrupted && <ReportHazardButton position={walk.position} />}
          </View>
          <View pointerEvents="box-none" className="flex-1 items-center">
            {/* Not a toast, which would cover the Pee and Poop buttons. */}
            {undoableKind && (
              <Chip
                isSelected
                icon={Undo2}
                label={`${t('common.undo')}: ${t(`walks.potty.${undoableKind}`)}`}
                onPress={undoPin}
              />
            )}
          </View>
          <View pointerEvents="box-none" className="w-11">
            {!isFollowing && (
              <IconButton
                icon={LocateFixed}
                label={t('walks.recentre')}
                onPress={() => setIsFollowing(true)}
              />
            )}
          </View>
        </View>
      </View>
      <View
        className="shrink rounded-t-sheet border-t border-divider bg-surface"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerClassName="gap-3 p-4 pb-3"
        >
          {!walk.isInterrupted && <WalkHazardBanner walkId={walk.id} position={walk.position} />}
          <LiveWalkNotice walk={walk} quality={quality} />
          <WalkStats
            totals={totals}
            paceSPerKm={getCurrentPaceSPerKm(walk.session, nowMs)}
            caption={status.label}
          />
        </ScrollView>
        <LiveWalkControls walk={walk} onAddPin={addPin} />
      </View>
    </View>
  )
}
