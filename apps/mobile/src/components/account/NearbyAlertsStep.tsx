import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNearbyAlerts } from '../../hooks/account/use-nearby-alerts'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

export function NearbyAlertsStep(): ReactElement {
  const { t } = useTranslation()
  const { setEnabled } = useNearbyAlerts()
  return (
    <Screen
      kind="modal"
      title={t('account.signIn.doneTitle')}
      footer={
        <>
          <Button label={t('account.alerts.allow')} onPress={() => setEnabled(true)} />
          <Button variant="text" label={t('common.notNow')} onPress={() => setEnabled(false)} />
        </>
      }
    >
      <EmptyState
        icon={BellRing}
        title={t('account.alerts.question')}
        message={t('account.alerts.description')}
      >
        <AppText variant="small" color="on-surface-variant" className="text-center">
          {t('account.alerts.privacy')}
        </AppText>
      </EmptyState>
    </Screen>
  )
}
