import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { usePalette } from '../../hooks/use-theme'

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.primary} />
    </View>
  )
}
