import { loadAsync } from 'expo-font'
import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { ErrorBoundary } from './components/ui/ErrorBoundary'
import { FatalErrorScreen } from './components/ui/FatalErrorScreen'
import { RootNavigator } from './navigation/RootNavigator'
import { QueryProvider } from './providers/QueryProvider'
import { ServiceProvider } from './providers/ServiceProvider'
import { ThemeProvider } from './providers/ThemeProvider'
import type { AppRuntime } from './services/app-runtime'
import type { ServiceContext } from './services/context'
import { recordError } from './services/crash-reports'
import { FONT_ASSETS } from './theme/typography'

type StartupState = { status: 'pending' | 'failed' } | { status: 'ready'; context: ServiceContext }

function AppContent({ context }: { context: ServiceContext }): ReactElement {
  const themeName = useStore(context.settingsStore, settings => settings.theme)
  useEffect(() => {
    context.platform.setColorScheme(themeName === 'oled' ? 'dark' : 'light')
  }, [context, themeName])
  return (
    <ThemeProvider themeName={themeName}>
      <ErrorBoundary onError={error => recordError(context.platform, error)}>
        <ServiceProvider context={context}>
          <QueryProvider context={context}>
            <RootNavigator />
          </QueryProvider>
        </ServiceProvider>
      </ErrorBoundary>
    </ThemeProvider>
  )
}

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const [startup, setStartup] = useState<StartupState>({ status: 'pending' })

  const startApp = useCallback(
    () =>
      Promise.all([runtime.getContext(), loadAsync(FONT_ASSETS)])
        .then(([context]) => setStartup({ status: 'ready', context }))
        .catch((error: unknown) => {
          recordError(runtime.platform, error)
          setStartup({ status: 'failed' })
        })
        .finally(() => runtime.platform.lifecycle.hideSplashScreen()),
    [runtime]
  )
  useEffect(() => void startApp(), [startApp])

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={runtime.i18n}>
          {startup.status === 'ready' && <AppContent context={startup.context} />}
          {startup.status === 'failed' && (
            <ThemeProvider themeName="light">
              <FatalErrorScreen onRetry={startApp} />
            </ThemeProvider>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
