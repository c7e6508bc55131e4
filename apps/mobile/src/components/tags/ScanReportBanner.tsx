import CircleCheck from 'lucide-react-native/icons/circle-check'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '../../api/api-error'
import { useLocateUser } from '../../hooks/location/use-locate-user'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useErrorHandler } from '../../hooks/use-error-handler'
import { usePlatform } from '../../hooks/use-service-context'
import { reportTagScan, type ScanOutcome } from '../../services/tags/report-scan'
import { Banner } from '../ui/Banner'

/** Sends the finder's position when it mounts, and shows the result. */
export function ScanReportBanner({ tagId }: { tagId: string }): ReactElement {
  const { t } = useTranslation()
  const platform = usePlatform()
  const locateUser = useLocateUser()
  const handleError = useErrorHandler()
  const [scanId] = useState(() => platform.createUuid())
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null)
  const { mutateAsync, isPending, error, errorMessage } = useServerMutation(
    (_api, _input: void, context) => reportTagScan(context, { tagId, scanId }),
    { requiresSignIn: false, invalidatedKeys: [] }
  )

  function sendPosition(): Promise<void> {
    return mutateAsync().then(setOutcome, handleError)
  }

  async function retrySending(): Promise<void> {
    if (outcome !== 'denied' || (await locateUser())) await sendPosition()
  }

  const sendOnMount = useEffectEvent(sendPosition)
  useEffect(() => void sendOnMount(), [])

  if (isPending || (!outcome && !error))
    return <Banner icon={MapPin} message={t('tags.finder.sending')} />
  if (outcome === 'sent')
    return <Banner tone="success" icon={CircleCheck} message={t('tags.finder.sent')} />
  if (hasErrorCode(error, 'rate_limited'))
    return <Banner tone="warning" message={t('tags.finder.rateLimited')} />
  return (
    <Banner
      tone="warning"
      message={t('tags.finder.notSent')}
      detail={
        errorMessage ?? t(outcome === 'denied' ? 'tags.finder.denied' : 'map.location.notFound')
      }
      onPress={retrySending}
    />
  )
}
