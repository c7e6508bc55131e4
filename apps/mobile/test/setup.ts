import { jest } from '@jest/globals'
import { timeoutManager } from '@tanstack/react-query'
import { UIManager } from 'react-native'
import 'react-native-css-interop/dist/runtime/components'
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default
)

// The test renderer has no layout, and FlashList draws no row without one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}))

jest.requireActual('@shopify/react-native-skia/jestSetup')

// react-native-screens checks that its view is linked.
jest
  .mocked(UIManager.getViewManagerConfig)
  .mockImplementation(name => (name === 'RNSScreen' ? { Commands: {} } : undefined!))

// NativeWind turns itself off under NODE_ENV=test.
injectData(jest.requireActual(process.env.NATIVE_STYLES_PATH!))

// Hermes has none of these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat']) {
  Reflect.deleteProperty(Intl, name)
}
Reflect.deleteProperty(globalThis, 'crypto')

// Cache expiry timers would otherwise keep the process alive for days.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
})
