import { afterEach, expect, jest, test } from '@jest/globals'
import * as crashlytics from '@react-native-firebase/crashlytics'
import { waitFor } from '@testing-library/react-native'
import { createCrashReporter } from './crash-reporter'

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
  deleteUnsentReports: jest.fn(),
}))

afterEach(() => {
  jest.clearAllMocks()
})

test.each([
  [false, 1],
  [true, 0],
])('setEnabled(%s) deletes the stored reports %i times', async (isEnabled, expectedCallCount) => {
  await createCrashReporter(true).setEnabled(isEnabled)
  expect(crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith('instance', isEnabled)
  expect(crashlytics.deleteUnsentReports).toHaveBeenCalledTimes(expectedCallCount)
})

test('a thrown string is recorded as an Error, the only type that the SDK accepts', async () => {
  createCrashReporter(true).recordError('disk full')
  await waitFor(() =>
    expect(crashlytics.recordError).toHaveBeenCalledWith('instance', new Error('disk full'))
  )
})

test('a build without Firebase does not initialize the SDK', async () => {
  await createCrashReporter(false).setEnabled(true)
  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled()
})
