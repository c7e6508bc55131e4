import { AboutScreen } from '../../screens/settings/AboutScreen'
import { BackupScreen } from '../../screens/settings/BackupScreen'
import { LicensesScreen } from '../../screens/settings/LicensesScreen'
import { SettingsScreen } from '../../screens/settings/SettingsScreen'
import type { SettingsParams } from '../params/settings'
import type { RouteTable } from './route-table'

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Backup: { component: BackupScreen, path: 'settings/backup' },
  About: { component: AboutScreen, path: 'settings/about' },
  Licenses: { component: LicensesScreen },
}
