import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

export interface ScreenHeaderProps {
  title: string
  /** `tab` has a large title, `stack` a back button, `modal` a close button. */
  kind?: 'tab' | 'stack' | 'modal'
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode
}

export function ScreenHeader({ title, kind = 'stack', actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTab = kind === 'tab'
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-3">
      {!isTab && (
        <IconButton
          icon={kind === 'modal' ? X : ChevronLeft}
          label={t(kind === 'modal' ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={isTab ? 'display' : 'heading'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={2}
        className={isTab ? 'flex-1' : 'flex-1 text-center'}
      >
        {title}
      </AppText>
      <View className="min-w-11 flex-row gap-2">{actions}</View>
    </View>
  )
}
