import NetInfo from '@react-native-community/netinfo'
import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { getCalendars } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'
import { AppState, Linking, Platform } from 'react-native'
import { createStore } from 'zustand/vanilla'
import type { AppLifecycle, Clock, Connectivity, Links } from '../system'

const TICK_INTERVAL_MS = 1000
const MIN_EXACT_ALARM_API_LEVEL = 31

/** iOS reports `inactive` under a permission prompt, while the app is still visible. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background'
}

export function createLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync()
  const store = createStore(isForeground)
  AppState.addEventListener('change', () => store.setState(isForeground()))
  return { isForeground, subscribe: store.subscribe, hideSplashScreen: SplashScreen.hide }
}

export const clock: Clock = {
  getTimestampMs: () => Date.now(),
  // Hermes caches the zone of Date and Intl for the life of the process.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribe(listener) {
    function emitTick(): void {
      if (isForeground()) listener()
    }
    const timer = setInterval(emitTick, TICK_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', emitTick)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  },
}

export function createConnectivity(): Connectivity {
  // The reachability check would poll a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const store = createStore(() => true)
  NetInfo.addEventListener(state => store.setState(state.isConnected !== false))
  return { isOnline: store.getState, subscribe: store.subscribe }
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  })
}

export const links: Links = {
  openUrl: async url => void (await Linking.openURL(url)),
  openAppSettings: () => Linking.openSettings(),
  async openLocationSettings() {
    if (Platform.OS === 'android') await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS)
    else await Linking.openSettings()
  },
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL
      ? openExactAlarmSettings
      : null,
  subscribe(listener) {
    let isSubscribed = true
    void Linking.getInitialURL().then(url => {
      if (url && isSubscribed) listener(url)
    })
    const subscription = Linking.addEventListener('url', event => listener(event.url))
    return () => {
      isSubscribed = false
      subscription.remove()
    }
  },
}
