import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 py-3">
      <AppText variant="small" color="on-surface-variant">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable className="shrink">
        {value}
      </AppText>
    </View>
  )
}
