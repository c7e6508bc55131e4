import type { LocationFix } from '@patiyol/shared'
import * as Location from 'expo-location'
import { PALETTES } from '../../theme/colors'
import type { LocationAccess, LocationProvider } from '../location'
import { resolveOrNull } from './resolve-or-null'

export const LOCATION_TASK_NAME = 'walk-location'

const MAX_CACHED_FIX_AGE_MS = 15_000
const MAX_CACHED_FIX_ACCURACY_M = 50
// On Android, Accuracy.High implies a distance filter of 50 m.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
}

export function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const speedMps = coords.speed ?? -1
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    accuracyM: coords.accuracy ?? 0,
    // An unknown speed is -1 on iOS. Android reports 0 for it and at rest, which the reducer handles.
    speedMps: speedMps >= 0 ? speedMps : null,
  }
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled'
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync()
  // Android reports an expired "only this time" grant as denied, but prompts again.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied'
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted'
}

async function readCurrentFix(): Promise<LocationFix> {
  const cachedLocation = await Location.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_FIX_AGE_MS,
    requiredAccuracy: MAX_CACHED_FIX_ACCURACY_M,
  })
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }
  return toLocationFix(cachedLocation ?? (await Location.getCurrentPositionAsync(options)))
}

function isTracking(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)
}

export const location: LocationProvider = {
  getAccess,
  async requestAccess() {
    // Android pauses the app for every request, and tracking cannot start until it has resumed.
    if ((await getAccess()) === 'granted') return 'granted'
    await Location.requestForegroundPermissionsAsync()
    const access = await getAccess()
    return access === 'undetermined' ? 'denied' : access
  },
  getCurrentFix: timeoutMs => resolveOrNull(readCurrentFix(), timeoutMs),
  watchFixes(listener) {
    let isSubscribed = true
    // A rejection means that there is no access, which the caller reads from getAccess.
    const subscriptionPromise = Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
      position => isSubscribed && listener(toLocationFix(position))
    ).catch(() => null)
    return () => {
      isSubscribed = false
      void subscriptionPromise.then(subscription => subscription?.remove())
    }
  },
  startTracking: notice =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // The native default is true, and iOS does not resume updates that it has paused.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        notificationColor: PALETTES.light.primary,
        killServiceOnDestroy: false,
      },
    }),
  async stopTracking() {
    if (await isTracking()) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME)
  },
  isTracking,
}
