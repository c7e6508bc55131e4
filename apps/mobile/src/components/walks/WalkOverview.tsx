import { getPaceSPerKm, POTTY_KINDS, type WalkSummary } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { Card } from '../ui/Card'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { formatPottyCount, POTTY_ICONS } from './potty-labels'
import { RouteMap } from './RouteMap'
import { WalkStats } from './WalkStats'

interface WalkOverviewProps {
  petId: string
  summary: WalkSummary
}

export function WalkOverview({ petId, summary }: WalkOverviewProps): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime, formatTime } = useWalkFormatter()
  const pet = usePetById(petId)
  const { route, pottyPins, distanceM, durationS, startedAt } = summary
  const markedKinds = POTTY_KINDS.filter(kind => pottyPins.some(pin => pin.kind === kind))

  return (
    <>
      <RouteMap route={route} pins={pottyPins} />
      <Card>
        <WalkStats
          totals={summary}
          paceSPerKm={getPaceSPerKm(distanceM, durationS)}
          caption={[pet?.name, formatDayTime(startedAt)].join(' · ')}
        />
      </Card>
      {markedKinds.length > 0 && (
        <ListCard>
          {markedKinds.map(kind => (
            <ListRow
              key={kind}
              icon={POTTY_ICONS[kind]}
              tone={kind === 'pee' ? 'warning' : 'neutral'}
              title={formatPottyCount(t, pottyPins, kind)}
              subtitle={pottyPins
                .filter(pin => pin.kind === kind)
                .map(pin => formatTime(pin.t))
                .join(', ')}
            />
          ))}
        </ListCard>
      )}
    </>
  )
}
