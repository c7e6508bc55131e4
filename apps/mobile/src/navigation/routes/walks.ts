import { ActiveWalkScreen } from '../../screens/walks/ActiveWalkScreen'
import { WalkDetailScreen } from '../../screens/walks/WalkDetailScreen'
import { WalkStoryScreen } from '../../screens/walks/WalkStoryScreen'
import type { WalksParams } from '../params/walks'
import type { RouteTable } from './route-table'

export const WALKS_ROUTES: RouteTable<WalksParams> = {
  ActiveWalk: { component: ActiveWalkScreen, isModal: true },
  WalkDetail: { component: WalkDetailScreen, path: 'walks/:walkId' },
  WalkStory: { component: WalkStoryScreen, isModal: true },
}
