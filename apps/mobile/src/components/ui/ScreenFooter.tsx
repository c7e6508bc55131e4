import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { setToastOffset, TAB_BAR_HEIGHT } from '../../store/overlay-store'

/** Keeps toasts above itself while its screen is focused. */
export function ScreenFooter({
  isAboveTabBar,
  children,
}: PropsWithChildren<{ isAboveTabBar: boolean }>): ReactElement {
  const [height, setHeight] = useState(0)
  const offset = height + (isAboveTabBar ? TAB_BAR_HEIGHT : 0)
  useFocusEffect(useCallback(() => setToastOffset(offset), [offset]))

  return (
    <View
      className="gap-2 border-t border-divider px-4 py-3"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  )
}
