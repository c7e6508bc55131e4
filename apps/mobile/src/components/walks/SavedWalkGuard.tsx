import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { WalkWithRoute } from '../../database/repositories/walks'
import { useWalkQuery } from '../../hooks/walks/use-saved-walks'
import { NotFoundState } from '../ui/NotFoundState'
import { QueryContent } from '../ui/QueryContent'
import { Screen } from '../ui/Screen'

interface SavedWalkGuardProps {
  walkId: string
  children: (walk: WalkWithRoute) => ReactNode
}

/** Wraps a screen whose route names a walk, and shows its loading, error and missing states. */
export function SavedWalkGuard({ walkId, children }: SavedWalkGuardProps): ReactNode {
  const { t } = useTranslation()
  const query = useWalkQuery(walkId)
  if (query.data) return children(query.data)
  return (
    <Screen title={t('walks.detail.title')}>
      <QueryContent query={query}>
        {() => (
          <NotFoundState
            icon={Footprints}
            title={t('walks.detail.missingTitle')}
            message={t('walks.detail.missingMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  )
}
