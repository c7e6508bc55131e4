import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { enableScreens } from 'react-native-screens'
import { ConfirmationHost } from '../components/ui/ConfirmationHost'
import { QueryContent } from '../components/ui/QueryContent'
import { ToastHost } from '../components/ui/ToastHost'
import { usePetListQuery } from '../hooks/pets/use-pet-list'
import { useSetting } from '../hooks/settings/use-settings'
import { useServiceContext } from '../hooks/use-service-context'
import { useThemeName } from '../hooks/use-theme'
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen'
import { PALETTES, type ThemeName } from '../theme/colors'
import { subscribeToDeepLinks } from './deep-links'
import type { FeatureParams, StackParams } from './params'
import { STACK_ROUTES } from './routes'
import { TabNavigator } from './TabNavigator'

// Detaches inactive tabs on every host, which keeps their controls out of the focus order.
enableScreens()

const Stack = createNativeStackNavigator<StackParams>()

function createNavigationTheme(themeName: ThemeName): Theme {
  const palette = PALETTES[themeName]
  return {
    ...DefaultTheme,
    dark: themeName === 'oled',
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette['on-surface'],
      border: palette.divider,
      notification: palette.error,
    },
  }
}

function StackNavigator({ isOnboarded }: { isOnboarded: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion()
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(STACK_ROUTES).map(([name, { component, isModal }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof FeatureParams}
              component={component as ComponentType}
              // A native modal would cover the sheets, dialogs and toasts, which render in this tree.
              options={
                isModal && !isMotionReduced
                  ? { animation: 'slide_from_bottom', animationDuration: 280 }
                  : undefined
              }
            />
          ))}
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  )
}

export function RootNavigator(): ReactElement {
  const context = useServiceContext()
  const themeName = useThemeName()
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName])
  const isOnboarded = useSetting('isOnboarded')
  const petListQuery = usePetListQuery()
  const navigationRef = useNavigationContainerRef<StackParams>()
  const [isReady, setIsReady] = useState(false)

  useEffect(
    () =>
      isReady && isOnboarded ? subscribeToDeepLinks(context, navigationRef.dispatch) : undefined,
    [context, isOnboarded, isReady, navigationRef]
  )

  return (
    <QueryContent query={petListQuery}>
      {() => (
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          documentTitle={{ enabled: false }}
          onReady={() => setIsReady(true)}
        >
          <BottomSheetModalProvider>
            <StackNavigator isOnboarded={isOnboarded} />
          </BottomSheetModalProvider>
          <ToastHost />
          <ConfirmationHost />
        </NavigationContainer>
      )}
    </QueryContent>
  )
}
