import { StatusBar } from 'expo-status-bar'
import { vars } from 'nativewind'
import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { PALETTES, type ThemeName } from '../theme/colors'

export const ThemeNameContext = createContext<ThemeName>('light')

export function ThemeProvider({
  themeName,
  children,
}: PropsWithChildren<{ themeName: ThemeName }>): ReactElement {
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(PALETTES[themeName]).map(([name, color]) => [`--color-${name}`, color])
        )
      ),
    [themeName]
  )
  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'oled' ? 'light' : 'dark'} />
      <View style={variables} className="flex-1">
        <View className="flex-1 overflow-hidden bg-background">{children}</View>
      </View>
    </ThemeNameContext>
  )
}
