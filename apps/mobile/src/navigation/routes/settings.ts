import { SettingsScreen } from '../../screens/settings/SettingsScreen'
import type { SettingsParams } from '../params/settings'
import type { RouteTable } from './route-table'

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
}
