import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-3 pt-1">
      <AppText variant="bodyStrong" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  )
}
