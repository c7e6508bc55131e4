import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLanguage } from '../../hooks/use-formatter'
import { usePlatform } from '../../hooks/use-service-context'
import { AppText } from '../ui/AppText'
import { Touchable } from '../ui/Touchable'

const LEGAL_PAGES = ['terms', 'privacy'] as const

export function LegalLinks(): ReactElement {
  const { t } = useTranslation()
  const { appInfo, links } = usePlatform()
  const language = useLanguage()
  return (
    <View className="flex-row flex-wrap gap-x-6">
      {LEGAL_PAGES.map(page => (
        <Touchable
          key={page}
          role="link"
          className="min-h-11 justify-center"
          onPress={() => links.openUrl(`${appInfo.apiUrl}/${page}?lang=${language}`)}
        >
          <AppText variant="smallStrong" color="primary-text" className="underline">
            {t(`account.legal.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
