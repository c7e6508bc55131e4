import { useNavigation } from '@react-navigation/native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Ban from 'lucide-react-native/icons/ban'
import LogOut from 'lucide-react-native/icons/log-out'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useNearbyAlerts } from '../../hooks/account/use-nearby-alerts'
import { useAccountEmail, useIsSignedIn } from '../../hooks/account/use-session'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useLocalMutation } from '../../hooks/use-local-data'
import { deleteAccount, signOut } from '../../services/account/account'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { OrphanedTagList } from '../tags/OrphanedTagList'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { ToggleRow } from '../ui/ToggleRow'
import { NearbyAlertsWarning } from './NearbyAlertsWarning'

function SignedInRows(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const email = useAccountEmail()
  const nearbyAlerts = useNearbyAlerts()
  const mutations = {
    signOut: useLocalMutation(signOut),
    deletion: useServerMutation((_api, _input: void, context) => deleteAccount(context), {
      showsErrorToast: true,
      invalidatedKeys: [],
    }),
  }

  async function confirmAction(action: keyof typeof mutations): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`account.${action}.question`),
      message: t(`account.${action}.message`),
      confirmLabel: t(`account.${action}.title`),
      isDestructive: action === 'deletion',
    })
    if (!isConfirmed) return
    await mutations[action].mutateAsync()
    showToast({ message: t(`account.${action}.done`) })
  }

  return (
    <>
      <ListCard>
        <ListRow icon={UserRound} title={t('account.signedIn')} subtitle={email ?? undefined} />
        <ToggleRow
          icon={BellRing}
          title={t('account.alerts.title')}
          subtitle={t('account.alerts.summary')}
          isChecked={nearbyAlerts.isEnabled}
          onChange={nearbyAlerts.setEnabled}
        />
        <ListRow
          icon={Ban}
          tone="neutral"
          title={t('account.blocks.title')}
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('account.signOut.title')}
          onPress={() => confirmAction('signOut')}
        />
        <ListRow
          icon={UserRoundX}
          tone="error"
          title={t('account.deletion.title')}
          onPress={() => confirmAction('deletion')}
        />
      </ListCard>
      {nearbyAlerts.isEnabled && <NearbyAlertsWarning />}
      <OrphanedTagList />
    </>
  )
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSignedIn = useIsSignedIn()
  return (
    <Section title={t('account.title')}>
      {isSignedIn ? (
        <SignedInRows />
      ) : (
        <ListCard>
          <ListRow
            icon={UserRound}
            title={t('account.signIn.title')}
            subtitle={t('account.guestSummary')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </ListCard>
      )}
    </Section>
  )
}
