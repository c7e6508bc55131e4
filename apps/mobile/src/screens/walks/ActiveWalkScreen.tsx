import type { ReactElement } from 'react'
import { LoadingState } from '../../components/ui/LoadingState'
import { LiveWalkView } from '../../components/walks/LiveWalkView'
import { WalkSummaryView } from '../../components/walks/WalkSummaryView'
import { useActiveWalk } from '../../hooks/walks/use-active-walk'

export function ActiveWalkScreen(): ReactElement {
  const walk = useActiveWalk()
  // Null between a save or a discard and the navigation that follows it.
  if (!walk) return <LoadingState />
  return walk.session.status === 'ended' ? (
    <WalkSummaryView walk={walk} />
  ) : (
    <LiveWalkView walk={walk} />
  )
}
