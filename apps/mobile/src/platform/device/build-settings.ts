import Constants from 'expo-constants'

/** The `extra` field of app.config.ts. */
export interface BuildSettings {
  version: string
  apiUrl: string
  hasGoogleMapsKey: boolean
  firebasePlatforms: string[]
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings
}
