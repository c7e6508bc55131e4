import { EmergencyVetsScreen } from '../../screens/clinics/EmergencyVetsScreen'
import { LostAlertFormScreen } from '../../screens/lost/LostAlertFormScreen'
import { LostAlertScreen } from '../../screens/lost/LostAlertScreen'
import { StrayFormScreen } from '../../screens/strays/StrayFormScreen'
import { StrayScreen } from '../../screens/strays/StrayScreen'
import { PetTagScreen } from '../../screens/tags/PetTagScreen'
import { ScannedTagScreen } from '../../screens/tags/ScannedTagScreen'
import { TagFormScreen } from '../../screens/tags/TagFormScreen'
import { TagScannerScreen } from '../../screens/tags/TagScannerScreen'
import { TagScansScreen } from '../../screens/tags/TagScansScreen'
import type { CommunityParams } from '../params/community'
import type { RouteTable } from './route-table'

export const COMMUNITY_ROUTES: RouteTable<CommunityParams> = {
  Stray: { component: StrayScreen, path: 'strays/:strayId' },
  StrayForm: { component: StrayFormScreen, isModal: true },
  LostAlert: { component: LostAlertScreen, path: 'lost/:alertId' },
  LostAlertForm: { component: LostAlertFormScreen, isModal: true },
  PetTag: { component: PetTagScreen },
  TagForm: { component: TagFormScreen, isModal: true },
  TagScans: { component: TagScansScreen, path: 'tags/:tagId/scans' },
  TagScanner: { component: TagScannerScreen },
  // No path: this screen sends the user's position, which a link must not trigger.
  ScannedTag: { component: ScannedTagScreen },
  EmergencyVets: { component: EmergencyVetsScreen, path: 'vets' },
}
