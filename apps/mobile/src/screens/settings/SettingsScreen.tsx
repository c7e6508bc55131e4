import Bug from 'lucide-react-native/icons/bug'
import DatabaseBackup from 'lucide-react-native/icons/database-backup'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccountSection } from '../../components/account/AccountSection'
import { NotificationStatusRow } from '../../components/notifications/NotificationStatusRow'
import { ArchivedPetList } from '../../components/pets/ArchivedPetList'
import { LanguagePicker } from '../../components/settings/LanguagePicker'
import { SoundPackRow } from '../../components/settings/SoundPackRow'
import { ThemePicker } from '../../components/settings/ThemePicker'
import { WalkerWeightRow } from '../../components/settings/WalkerWeightRow'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { ToggleRow } from '../../components/ui/ToggleRow'
import { VoiceSettings } from '../../components/walks/VoiceSettings'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import type { StackScreenProps } from '../../navigation/params'

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation()
  const isCrashReportingEnabled = useSetting('isCrashReportingEnabled')
  const { mutate: updateSettings } = useUpdateSettings()
  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <Section title={t('settings.appearance')}>
        <ThemePicker />
      </Section>
      <Section title={t('settings.language')}>
        <LanguagePicker />
      </Section>
      <Section title={t('settings.reminders')}>
        <ListCard>
          <NotificationStatusRow />
          <SoundPackRow />
        </ListCard>
      </Section>
      <Section title={t('settings.walks')}>
        <ListCard>
          <WalkerWeightRow />
          <VoiceSettings />
        </ListCard>
      </Section>
      <ArchivedPetList />
      <Section title={t('settings.data')}>
        <ListCard>
          <ListRow
            icon={DatabaseBackup}
            title={t('backup.title')}
            subtitle={t('backup.subtitle')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ToggleRow
            icon={Bug}
            title={t('settings.crashReports')}
            subtitle={t('settings.crashReportsHint')}
            isChecked={isCrashReportingEnabled}
            onChange={isChecked => updateSettings({ isCrashReportingEnabled: isChecked })}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  )
}
