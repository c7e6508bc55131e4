import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { setIsAudioActiveAsync } from 'expo-audio'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'
import { speak } from 'expo-speech'
import { defineTask } from 'expo-task-manager'
import { createRef } from 'react'
import { Platform } from 'react-native'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { backgroundTasks } from './background-tasks'
import { IosDateTimePicker } from './IosDateTimePicker'
import { location } from './location'
import { createProjection, transformRegion } from './map/map-projection'
import { PlainMapView } from './map/PlainMapView'
import { fromNativeRequest, toNativeRequest } from './notification-mapping'
import { createNotificationCenter } from './notifications'
import { createSpeech } from './speech'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}))
jest.mock('expo-location')
jest.mock('expo-speech')
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({}))
jest.mock('expo-intent-launcher', () => ({}))
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }))
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ replace: jest.fn(), play: jest.fn() }),
  setAudioModeAsync: async () => undefined,
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}))
jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: () =>
    Promise.reject(new Error('Default FirebaseApp is not initialized')),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const isIos = Platform.OS === 'ios'

afterEach(() => {
  jest.clearAllMocks()
})

describe('notifications', () => {
  const request = {
    id: 'dose',
    title: 'Rabies',
    body: 'Due today',
    data: { url: 'patiyol://health' },
    categoryId: 'reminder',
    timestampMs: Date.parse('2027-12-31T21:30:05Z'),
    soundPack: 'dog',
  }

  test('a request gets the trigger of its system and is listed as it was scheduled', () => {
    const nativeRequest = toNativeRequest(request, 'Europe/Istanbul')
    expect(nativeRequest.trigger).toEqual(
      isIos
        ? { type: 'calendar', year: 2028, month: 1, day: 1, hour: 0, minute: 30, second: 5 }
        : { type: 'date', date: request.timestampMs, channelId: 'reminders_dog' }
    )
    expect(nativeRequest.content.sound).toBe('dog.wav')
    expect(fromNativeRequest(nativeRequest)).toEqual(request)
  })

  test('a time in the second pass of a repeated hour keeps its instant', () => {
    const timestampMs = Date.parse('2027-10-31T01:30Z')
    expect(toNativeRequest({ ...request, timestampMs }, 'Europe/Berlin').trigger).toMatchObject({
      type: 'date',
      date: timestampMs,
    })
  })

  test.each([
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ])('the permission is %s for %j', async (expectedPermission, response) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response)
    expect(await createNotificationCenter().getPermission()).toBe(expectedPermission)
  })

  test('the launch response is delivered and cleared', () => {
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue({
      actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
      notification: { request: toNativeRequest(request, 'UTC') },
    })
    const listener = jest.fn()
    createNotificationCenter().subscribeToResponses(listener)
    expect(listener).toHaveBeenCalledWith({
      notificationId: 'dose',
      actionId: null,
      data: request.data,
    })
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
  })

  test('a build without Firebase has no push token', async () => {
    expect(await createNotificationCenter().getPushToken()).toBeNull()
  })
})

describe('location', () => {
  test.each([
    ['disabled', false, { granted: true }],
    ['undetermined', true, { granted: false, canAskAgain: true }],
    ['denied', true, { granted: false, canAskAgain: false }],
    ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
    ['granted', true, { granted: true, android: { accuracy: 'fine' } }],
  ])(
    'access is %s when services are enabled: %s, with %j',
    async (expectedAccess, isEnabled, response) => {
      jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled)
      jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response)
      expect(await location.getAccess()).toBe(expectedAccess)
    }
  )

  test('getCurrentFix gives null when the system does not answer', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined))
    expect(await location.getCurrentFix(1)).toBeNull()
  })

  test('the task ignores an error and reports an unknown speed as null', async () => {
    const handleLocationFixes = jest.fn()
    backgroundTasks.defineTasks({ handleLocationFixes, handlePeriodicRefresh: jest.fn() })
    const [, runTask] = jest.mocked(defineTask).mock.calls[0]
    const coords = { latitude: 41, longitude: 29, accuracy: 5, speed: -1 }
    await runTask({ error: { code: 0, message: 'kCLErrorLocationUnknown' } })
    await runTask({ data: { locations: [{ coords, timestamp: 1000.4 }] } })
    expect(handleLocationFixes.mock.calls).toEqual([
      [[{ lat: 41, lng: 29, t: 1000, accuracyM: 5, speedMps: null }]],
    ])
  })
})

test('speech finishes a warning, then says only the newest milestone and releases the audio', async () => {
  const { speakText } = createSpeech()
  const { calls } = jest.mocked(speak).mock
  await speakText('500 m', { language: 'tr' })
  await speakText('Zehir', { language: 'tr', isUrgent: true })
  calls[0][1].onStopped()
  await speakText('10 dakika', { language: 'tr' })
  await speakText('1 km', { language: 'tr' })
  expect(calls).toHaveLength(2)

  calls[1][1].onDone()
  await waitFor(() => expect(calls.map(([text]) => text)).toEqual(['500 m', 'Zehir', '1 km']))
  expect(calls[2][1].language).toBe(isIos ? 'tr-TR' : 'tr')
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false)

  calls[2][1].onDone()
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false)
})

test.each([
  ['date', '2020-05-07'],
  ['date', '2009-01-01'],
  ['time', '02:30'],
])('the %s picker returns %s unchanged in a zone other than that of the engine', (mode, value) => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open)
  const Picker = isIos ? IosDateTimePicker : AndroidDateTimePicker
  const labels = { title: 'Birth date', confirm: 'Done', cancel: 'Cancel' }
  const onConfirm = jest.fn()
  render(
    <Picker
      {...{ mode, value, labels, onConfirm }}
      language="en"
      themeName="oled"
      onCancel={jest.fn()}
    />
  )

  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }))
  else openDialog.mock.calls[0][0].onValueChange({}, openDialog.mock.calls[0][0].value)

  expect(onConfirm).toHaveBeenCalledWith(value)
})

describe('the map without a base map', () => {
  const size = { width: 400, height: 800 }
  const region = { lat: 41, lng: 29, latDelta: 0.02, lngDelta: 0.01 }

  test('a drag keeps the ground under the finger, and a pinch halves the span', () => {
    const draggedPoint = createProjection(
      transformRegion(region, size, { x: 30, y: -50 }, 1),
      size
    ).toPoint(region)
    expect(draggedPoint).toEqual({ x: expect.closeTo(230, 1), y: expect.closeTo(350, 1) })
    expect(transformRegion(region, size, { x: 0, y: 0 }, 2).latDelta).toBeCloseTo(0.01, 6)
  })

  test('places a pressable pin, follows setCenter and reports the region', async () => {
    const [ref, onPress, onRegionChange] = [createRef(), jest.fn(), jest.fn()]
    const marker = {
      id: 'bowl',
      lat: 41.005,
      lng: 29,
      accessibilityLabel: 'Bowl',
      content: null,
      contentKey: '',
      onPress,
    }
    render(
      <PlainMapView
        ref={ref}
        themeName="light"
        accessibilityLabel="Map"
        initialRegion={region}
        markers={[marker]}
        polylines={[{ id: 'route', color: '#FF715B', points: [region, marker] }]}
        circles={[{ id: 'area', lat: 41, lng: 29, radiusM: 100, color: '#C0182B' }]}
        onRegionChange={onRegionChange}
      />
    )
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: size } })
    const pin = screen.getByRole('button', { name: 'Bowl' })
    fireEvent.press(pin)
    expect(onPress).toHaveBeenCalled()

    act(() => ref.current.setCenter(marker))
    expect(pin).toHaveStyle({ left: 178, top: 378 })
    await waitFor(
      () =>
        expect(onRegionChange).toHaveBeenLastCalledWith(
          expect.objectContaining({ lat: 41.005, latDelta: 0.02 })
        ),
      { timeout: 15_000 }
    )
  })
})
