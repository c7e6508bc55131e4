import type { ExpoConfig } from 'expo/config'
import englishLocale from './locales/en.json'
import manifest from './package.json'
import { firebaseFiles } from './plugins/firebase-files'
import type { BuildSettings } from './src/platform/device/build-settings'
import tokens from './src/theme/tokens.json'

const APPLICATION_ID = 'app.patiyol'
const NOTIFICATION_ICON = './assets/images/notification-icon.png'
const { light, oled } = tokens.palettes
const buildNumber = process.env.BUILD_NUMBER || '1'
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY

const buildSettings: BuildSettings = {
  version: manifest.version,
  apiUrl: (process.env.API_URL ?? '').trim().replace(/\/+$/, ''),
  hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
  firebasePlatforms: Object.keys(firebaseFiles),
}

const config: ExpoConfig = {
  name: 'Patiyol',
  slug: 'patiyol',
  scheme: 'patiyol',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: light.primary,
  backgroundColor: light.background,
  locales: { en: './locales/en.json', tr: './locales/tr.json' },
  extra: buildSettings,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    // `audio` lets a walk's announcements play while the screen is locked.
    infoPlist: { ...englishLocale.ios, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: light.primary,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'ACCESS_BACKGROUND_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map(name => `android.permission.${name}`),
  },
  plugins: [
    'expo-background-task',
    'expo-sqlite',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    // `cameraPermission: false` would also block the QR scanner.
    ['expo-image-picker', { photosPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'tr'], supportsRTL: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: light.primary,
        defaultChannel: 'alerts',
        sounds: ['chime', 'dog', 'cat', 'bird'].map(name => `./assets/sounds/${name}.wav`),
      },
    ],
    // The plugin's own backup rules would exclude the database and the photos.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { backgroundColor: oled.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    './plugins/with-accent-color',
    './plugins/with-api-url-check',
    './plugins/with-backup-rules',
    './plugins/with-optional-firebase',
  ],
}

export default config
