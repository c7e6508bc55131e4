import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when the content scrolls itself (a list or a map); it then gets no padding. */
  isScrollable?: boolean
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode
  children: ReactNode
}

export function Screen({
  title,
  kind,
  actions,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom }}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title !== undefined && <ScreenHeader title={title} kind={kind} actions={actions} />}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName="grow gap-3 px-4 pb-6"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  )
}
