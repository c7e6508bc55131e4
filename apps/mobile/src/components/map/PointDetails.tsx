import { getDistanceM, type SharedPoint } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { getPointAppearance, getPointTypeName } from '../../hooks/map/point-appearance'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { HazardStatus } from '../hazards/HazardStatus'
import { SharedPhotoView } from '../server/SharedPhotoView'
import { AppText } from '../ui/AppText'
import { IconTile } from '../ui/IconTile'
import { BowlStatusPanel } from './BowlStatusPanel'
import { PointMenu } from './PointMenu'

const PHOTO_STYLE = { width: '100%', aspectRatio: 4 / 3 } as const

interface PointDetailsProps {
  point: SharedPoint
  /** The user deleted the point or blocked its author. */
  onRemoved: () => void
}

export function PointDetails({ point, onRemoved }: PointDetailsProps): ReactElement {
  const { t } = useTranslation()
  const { formatDistance, formatTimeAgo } = useFormatter()
  const { position } = useCurrentPosition()
  const age = formatTimeAgo(useClock().nowMs - Date.parse(point.createdAt))
  const typeName = getPointTypeName(t, point)
  const facts = [
    position &&
      t('map.point.distance', { distance: formatDistance(getDistanceM(position, point)) }),
    // A bowl's age would be mistaken for the age of its status.
    point.kind !== 'bowl' &&
      t(point.kind === 'hazard' ? 'hazards.reported' : 'map.point.added', { age }),
  ].filter(Boolean)
  return (
    <View className="gap-3">
      <View className="-mr-2 flex-row items-center">
        <IconTile {...getPointAppearance(point)} size={48} />
        <View className="ml-3 flex-1">
          <AppText variant="heading" role="heading" aria-level={2}>
            {typeName}
          </AppText>
          {facts.length > 0 && (
            <AppText variant="small" color="on-surface-variant">
              {facts.join(' · ')}
            </AppText>
          )}
        </View>
        <PointMenu point={point} onRemoved={onRemoved} />
      </View>
      {point.title ? <AppText variant="bodyStrong">{point.title}</AppText> : null}
      {point.note ? <AppText>{point.note}</AppText> : null}
      {point.kind === 'hazard' && <HazardStatus hazard={point} />}
      {point.kind === 'bowl' && <BowlStatusPanel bowl={point} />}
      {point.photoKey ? (
        <SharedPhotoView
          photo={point.photoKey}
          label={t('map.photos.of', { title: typeName })}
          style={PHOTO_STYLE}
        />
      ) : null}
    </View>
  )
}
