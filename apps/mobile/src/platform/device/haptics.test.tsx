import { afterEach, expect, jest, test } from '@jest/globals'
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics'
import { Platform, Vibration } from 'react-native'
import { haptics } from './haptics'
import { isForeground } from './system'

jest.mock('./system', () => ({ isForeground: jest.fn(() => true) }))
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}))

afterEach(() => {
  jest.clearAllMocks()
})

test.each([
  [29, 'virtual-key'],
  [30, 'confirm'],
])('touch feedback uses the haptic engine; a success on API level %i is %s', (version, type) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  haptics.playHaptic('selection')
  haptics.playHaptic('success')
  const calls = [performAndroidHapticsAsync, selectionAsync, notificationAsync].map(
    player => jest.mocked(player).mock.calls
  )
  expect(calls).toEqual(
    Platform.OS === 'android' ? [[['context-click'], [type]], [], []] : [[], [[]], [['success']]]
  )
})

test('a warning in the background vibrates', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue()
  jest.mocked(isForeground).mockReturnValueOnce(false)
  haptics.playHaptic('warning')
  expect(vibrate).toHaveBeenCalledTimes(1)
  expect(notificationAsync).not.toHaveBeenCalled()
})
