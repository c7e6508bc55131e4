import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SplashAnimation } from '../../components/onboarding/SplashAnimation'
import { ThemePicker } from '../../components/settings/ThemePicker'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { useUpdateSettings } from '../../hooks/settings/use-settings'

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation()
  const { permission, requestPermission } = useNotificationPermission()
  const { mutateAsync: updateSettings } = useUpdateSettings()

  // On a small screen the permission button can be scrolled out of view.
  async function completeOnboarding(): Promise<void> {
    try {
      if (permission === 'undetermined') await requestPermission()
    } finally {
      await updateSettings({ isOnboarded: true })
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('onboarding.continueAsGuest')} onPress={completeOnboarding} />
          <AppText variant="caption" color="on-surface-variant" className="text-center">
            {t('onboarding.privacy')}
          </AppText>
        </>
      }
    >
      <View className="grow items-center justify-center gap-1 pt-6">
        <SplashAnimation />
        <AppText variant="display" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText color="on-surface-variant" className="px-4 text-center">
          {t('onboarding.tagline')}
        </AppText>
      </View>
      <Section title={t('onboarding.chooseTheme')}>
        <ThemePicker />
      </Section>
      <Card className="pt-1">
        <ListRow
          icon={BellRing}
          title={t('onboarding.notificationsTitle')}
          subtitle={t('onboarding.notificationsMessage')}
        />
        {permission === 'granted' ? (
          <Banner tone="success" icon={Check} message={t('onboarding.notificationsAllowed')} />
        ) : (
          <Button
            variant="tonal"
            label={t(
              permission === 'denied' ? 'common.openSettings' : 'onboarding.allowNotifications'
            )}
            onPress={requestPermission}
          />
        )}
      </Card>
    </Screen>
  )
}
