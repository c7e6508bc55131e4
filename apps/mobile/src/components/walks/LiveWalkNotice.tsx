import type { GpsQuality } from '@patiyol/shared'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWalkAccess } from '../../hooks/walks/use-walk-access'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { Banner } from '../ui/Banner'
import { AccessProblemBanner } from './AccessProblemBanner'

interface LiveWalkNoticeProps {
  walk: ActiveWalk
  quality: GpsQuality
}

/** The most important reason why the walk is not being recorded in full, if there is one. */
export function LiveWalkNotice({ walk, quality }: LiveWalkNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatDayTime } = useWalkFormatter()
  const { problem } = useWalkAccess()

  if (walk.isInterrupted) {
    return (
      <Banner
        message={t('walks.interrupted.title', { time: formatDayTime(walk.session.lastEventMs) })}
        detail={t('walks.interrupted.message')}
      />
    )
  }
  if (problem) return <AccessProblemBanner problem={problem} />
  if (walk.unsavedEvents.length > 0)
    return <Banner tone="error" message={t('walks.storageFailure')} />
  if (quality === 'weak' && walk.session.status === 'recording') {
    return <Banner tone="warning" icon={LocateOff} message={t('walks.weakSignal')} />
  }
  return null
}
