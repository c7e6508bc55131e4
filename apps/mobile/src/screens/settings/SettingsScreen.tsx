import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccountSection } from '../../components/account/AccountSection'
import { NotificationStatusRow } from '../../components/notifications/NotificationStatusRow'
import { ArchivedPetList } from '../../components/pets/ArchivedPetList'
import { LanguagePicker } from '../../components/settings/LanguagePicker'
import { ThemePicker } from '../../components/settings/ThemePicker'
import { WalkerWeightRow } from '../../components/settings/WalkerWeightRow'
import { ListCard } from '../../components/ui/ListCard'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { VoiceSettings } from '../../components/walks/VoiceSettings'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <Section title={t('settings.appearance')}>
        <ThemePicker />
      </Section>
      <Section title={t('settings.language')}>
        <LanguagePicker />
      </Section>
      <ListCard>
        <NotificationStatusRow />
      </ListCard>
      <Section title={t('settings.walks')}>
        <ListCard>
          <WalkerWeightRow />
          <VoiceSettings />
        </ListCard>
      </Section>
      <ArchivedPetList />
    </Screen>
  )
}
