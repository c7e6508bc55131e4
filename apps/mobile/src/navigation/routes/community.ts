import { EmergencyVetsScreen } from '../../screens/clinics/EmergencyVetsScreen'
import { ScannedTagScreen } from '../../screens/tags/ScannedTagScreen'
import { TagScannerScreen } from '../../screens/tags/TagScannerScreen'
import type { CommunityParams } from '../params/community'
import type { RouteTable } from './route-table'

export const COMMUNITY_ROUTES: RouteTable<CommunityParams> = {
  EmergencyVets: { component: EmergencyVetsScreen, path: 'vets' },
  TagScanner: { component: TagScannerScreen },
  // No path: this screen sends the user's position, which a link must not trigger.
  ScannedTag: { component: ScannedTagScreen },
}
