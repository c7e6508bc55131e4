import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LegalLinks } from '../../components/account/LegalLinks'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { BrandMark } from '../../components/ui/BrandMark'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'

const WSAVA_GUIDELINES_URL = 'https://doi.org/10.1111/jsap.13718'

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation()
  const { appInfo, links } = usePlatform()
  return (
    <Screen title={t('settings.about.title')}>
      <View className="items-center gap-1 pb-2">
        <BrandMark size={88} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText variant="small" color="on-surface-variant">
          {t('settings.about.version', { version: appInfo.version })}
        </AppText>
      </View>
      <Section title={t('settings.about.sources')}>
        <ListCard>
          <ListRow
            title={t('settings.about.wsava')}
            subtitle={t('settings.about.wsavaDetail')}
            onPress={() => links.openUrl(WSAVA_GUIDELINES_URL)}
          />
          <ListRow
            title={t('settings.about.turkishSchedule')}
            subtitle={t('settings.about.turkishScheduleDetail')}
          />
        </ListCard>
        <Banner message={t('vaccines.disclaimer')} detail={t('settings.about.notReviewed')} />
      </Section>
      <ListCard>
        <ListRow
          title={t('settings.about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
      <LegalLinks />
    </Screen>
  )
}
