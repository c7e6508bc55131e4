import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '../ui/AppText'

export function BackupProgress({
  label,
  fraction,
}: {
  label: string
  fraction: number
}): ReactElement {
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 py-6"
    >
      <AppText variant="smallStrong">{label}</AppText>
      <View className="h-2 overflow-hidden rounded-full bg-divider">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
