import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { Appearance, Platform } from 'react-native'
import type { PlatformAdapters } from '../adapters'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { soundPlayer } from './audio'
import { backgroundTasks } from './background-tasks'
import { getBuildSettings } from './build-settings'
import { createCrashReporter } from './crash-reporter'
import { printer, sharing } from './export'
import { files } from './files'
import { graphics } from './graphics'
import { haptics } from './haptics'
import { IosDateTimePicker } from './IosDateTimePicker'
import { location } from './location'
import { NativeMapView } from './map/NativeMapView'
import { PlainMapView } from './map/PlainMapView'
import { createNotificationCenter } from './notifications'
import { pickers } from './pickers'
import { QrScanner } from './QrScanner'
import { secureStorage } from './secure-storage'
import { createSpeech } from './speech'
import { openSqlite } from './sqlite'
import { clock, createConnectivity, createLifecycle, links } from './system'

export function createDevicePlatform(): PlatformAdapters {
  const os = Platform.OS === 'ios' ? 'ios' : 'android'
  const { version, apiUrl, hasGoogleMapsKey, firebasePlatforms } = getBuildSettings()
  return {
    appInfo: { version, os, apiUrl },
    lifecycle: createLifecycle(),
    clock,
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(firebasePlatforms.includes(os)),
    links,
    clipboard: { copyText: async text => void (await setStringAsync(text)) },
    createUuid: randomUUID,
    getDeviceLanguages: () => getLocales().flatMap(locale => locale.languageCode ?? []),
    setColorScheme: Appearance.setColorScheme,
    openSqlite,
    secureStorage,
    cacheStorage: AsyncStorage,
    files,
    pickers,
    printer,
    sharing,
    graphics,
    notifications: createNotificationCenter(),
    backgroundTasks,
    location,
    speech: createSpeech(),
    soundPlayer,
    haptics,
    views: {
      // Google Maps crashes the app when it mounts without an API key.
      MapView: os === 'ios' || hasGoogleMapsKey ? NativeMapView : PlainMapView,
      DateTimePicker: os === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
      QrScanner,
      SheetTextInput: BottomSheetTextInput,
    },
  }
}
