import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/use-formatter'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { sumWalks, type WalkGroup } from '../../services/walks/walk-history'
import { AppText } from '../ui/AppText'
import { Card } from '../ui/Card'

const MAX_BAR_HEIGHT = 72
const MIN_BAR_HEIGHT = 4
/** Seven labels share the width of the card. */
const MAX_LABEL_SCALE = 1.2

/** `days` ends with today. */
export function WalkChart({ days }: { days: WalkGroup[] }): ReactElement {
  const { t } = useTranslation()
  const { formatDate, formatNumber } = useFormatter()
  const { formatDistance, formatDuration } = useWalkFormatter()
  const walks = days.flatMap(day => day.walks)
  const bars = days.map(day => ({ date: day.date, distanceM: sumWalks(day.walks, 'distanceM') }))
  const maxDistanceM = Math.max(1, ...bars.map(bar => bar.distanceM))

  return (
    <Card className="gap-3">
      <View>
        <AppText variant="small" color="on-surface-variant">
          {t('walks.history.chartTitle')}
        </AppText>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="title">{formatDistance(sumWalks(walks, 'distanceM'))}</AppText>
          <AppText variant="small" color="on-surface-variant">
            {t('walks.history.walkCount', { count: walks.length })} ·{' '}
            {formatDuration(sumWalks(walks, 'durationS'))}
          </AppText>
        </View>
      </View>
      <View className="flex-row items-end">
        {bars.map(({ date, distanceM }, index) => {
          const isToday = index === bars.length - 1
          const labelProps = {
            variant: isToday ? 'captionStrong' : 'caption',
            color: isToday ? 'primary-text' : 'on-surface-variant',
            maxFontSizeMultiplier: MAX_LABEL_SCALE,
          } as const
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatDate(date, 'weekday')}: ${formatDistance(distanceM)}`}
              className="flex-1 items-center gap-1"
            >
              {distanceM > 0 && (
                <AppText {...labelProps}>{formatNumber(distanceM / 1000, 1)}</AppText>
              )}
              <View
                className={clsx('w-6 rounded-lg', distanceM > 0 ? 'bg-primary' : 'bg-divider')}
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (distanceM / maxDistanceM) * MAX_BAR_HEIGHT),
                }}
              />
              <AppText {...labelProps}>{formatDate(date, 'weekdayName')}</AppText>
            </View>
          )
        })}
      </View>
    </Card>
  )
}
