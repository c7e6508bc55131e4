import { useNavigation } from '@react-navigation/native'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useLastWalkQuery } from '../../hooks/walks/use-saved-walks'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { StatCard } from '../ui/StatCard'

export function LastWalkCard({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDayTime, formatDistance } = useWalkFormatter()
  const { data: walk, isSuccess } = useLastWalkQuery(pet.id)
  const emptyValue = isSuccess ? t('walks.lastWalk.none') : '–'
  // A no-break space keeps the card's height while the query runs.
  const emptyCaption = isSuccess ? t('walks.lastWalk.invitation') : '\u00A0'
  return (
    <StatCard
      icon={Footprints}
      label={t('walks.lastWalk.label')}
      value={walk ? formatDistance(walk.distanceM) : emptyValue}
      caption={walk ? formatDayTime(walk.startedAt) : emptyCaption}
      onPress={() =>
        walk
          ? navigation.navigate('WalkDetail', { walkId: walk.id })
          : navigation.navigate('Tabs', { screen: 'Walk' })
      }
    />
  )
}
