import { getLostAlertStatus } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { fetchLostAlert } from '../../api/lost-alerts'
import { LostAlertDetails } from '../../components/lost/LostAlertDetails'
import { useLostAlertAction } from '../../components/lost/use-lost-alert-action'
import { ItemMenu } from '../../components/moderation/ItemMenu'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { getLostAlertKey } from '../../hooks/lost/use-lost-alerts'
import { useLiveItem } from '../../hooks/server/use-live-item'
import { useServerQuery } from '../../hooks/server/use-server-query'
import { useClock } from '../../hooks/use-clock'
import type { StackScreenProps } from '../../navigation/params'

export function LostAlertScreen({
  navigation,
  route,
}: StackScreenProps<'LostAlert'>): ReactElement {
  const { t } = useTranslation()
  const { nowMs } = useClock()
  const id = route.params.alertId
  const query = useServerQuery(getLostAlertKey({ id }), api => fetchLostAlert(api, id), {
    staleTimeMs: 0,
  })
  const { data } = query
  const action = useLostAlertAction(data)
  useLiveItem(data)

  return (
    <Screen
      title={t('lost.title')}
      actions={
        data && (
          <ItemMenu
            itemKind="lost"
            itemId={id}
            isOwner={data.isOwner}
            onBlocked={navigation.goBack}
          />
        )
      }
      footer={action && <Button {...action} />}
    >
      <ServerQueryContent query={query}>
        {alert => (
          <>
            <OfflineBanner query={query} />
            <LostAlertDetails alert={alert} status={getLostAlertStatus(alert, nowMs)} />
          </>
        )}
      </ServerQueryContent>
    </Screen>
  )
}
