export interface SettingsParams {
  Settings: undefined
  Backup: undefined
  About: undefined
  Licenses: undefined
}
