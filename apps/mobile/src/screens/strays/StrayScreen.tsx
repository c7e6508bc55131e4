import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { StrayDetails } from '../../components/strays/StrayDetails'
import { StrayMenu } from '../../components/strays/StrayMenu'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useSetCaregiverRole, useStray } from '../../hooks/strays/use-stray'
import type { StackScreenProps } from '../../navigation/params'

export function StrayScreen({ navigation, route }: StackScreenProps<'Stray'>): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const query = useStray(route.params.strayId)
  const setCaregiverRole = useSetCaregiverRole(route.params.strayId)
  const { data } = query
  const primaryAction = data?.isCaregiver
    ? {
        icon: Pencil,
        label: t('strays.edit'),
        onPress: () => navigation.navigate('StrayForm', { stray: data }),
      }
    : {
        icon: HeartHandshake,
        label: t('strays.caregivers.claim'),
        onPress: () => setCaregiverRole(true),
      }

  return (
    <Screen
      title={t('strays.title')}
      actions={data && <StrayMenu stray={data} />}
      footer={data && <Button {...primaryAction} isDisabled={!isOnline} />}
    >
      <ServerQueryContent query={query} signInMessage={t('strays.signInMessage')}>
        {stray => (
          <>
            <OfflineBanner query={query} />
            <StrayDetails stray={stray} />
          </>
        )}
      </ServerQueryContent>
    </Screen>
  )
}
