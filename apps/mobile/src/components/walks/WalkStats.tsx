import type { WalkTotals } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/use-formatter'
import { formatKilometres, formatPace, formatStopwatch } from '../../i18n/walk-format'
import { AppText } from '../ui/AppText'

interface WalkStatsProps {
  totals: WalkTotals
  paceSPerKm: number | null
  caption: string
}

export function WalkStats({ totals, paceSPerKm, caption }: WalkStatsProps): ReactElement {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const tiles = [
    { label: t('walks.stats.time'), value: formatStopwatch(totals.durationS) },
    { label: t('walks.stats.pace'), value: formatPace(paceSPerKm) },
    { label: t('walks.stats.kcal'), value: formatter.formatNumber(totals.kcal, 0) },
  ]
  return (
    <View className="gap-3">
      <View className="items-center">
        <View accessible className="flex-row items-baseline">
          <AppText variant="hero" isTabular>
            {formatKilometres(formatter, totals.distanceM)}
          </AppText>
          <AppText variant="heading" color="on-surface-variant">
            {' km'}
          </AppText>
        </View>
        <AppText variant="small" color="on-surface-variant" className="text-center">
          {caption}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {tiles.map(({ label, value }) => (
          <View key={label} accessible className="min-w-[33%] grow items-center">
            <AppText variant="title" isTabular>
              {value}
            </AppText>
            <AppText variant="small" color="on-surface-variant">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  )
}
