import { BookletFormScreen } from '../../screens/health/BookletFormScreen'
import { DoseEditScreen } from '../../screens/health/DoseEditScreen'
import { DoseFormScreen } from '../../screens/health/DoseFormScreen'
import { ProtocolFormScreen } from '../../screens/health/ProtocolFormScreen'
import { VaccineDetailScreen } from '../../screens/health/VaccineDetailScreen'
import { VaccineFormScreen } from '../../screens/health/VaccineFormScreen'
import { NotificationStatusScreen } from '../../screens/notifications/NotificationStatusScreen'
import type { VaccinesParams } from '../params/vaccines'
import type { RouteTable } from './route-table'

export const VACCINES_ROUTES: RouteTable<VaccinesParams> = {
  ProtocolForm: { component: ProtocolFormScreen, isModal: true },
  BookletForm: { component: BookletFormScreen, isModal: true },
  VaccineDetail: { component: VaccineDetailScreen, path: 'vaccines/:itemId' },
  VaccineForm: { component: VaccineFormScreen, isModal: true },
  DoseForm: { component: DoseFormScreen, isModal: true },
  DoseEdit: { component: DoseEditScreen, isModal: true },
  NotificationStatus: { component: NotificationStatusScreen, path: 'notifications' },
}
