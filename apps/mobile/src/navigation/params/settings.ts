export interface SettingsParams {
  Settings: undefined
}
