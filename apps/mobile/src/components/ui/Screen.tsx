import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenFooter } from './ScreenFooter'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { ScreenScrollView } from './ScreenScrollView'

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when the content scrolls itself (a list or a map); it then gets no padding. */
  isScrollable?: boolean
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode
  /** Each increase scrolls to the first field that has an error. */
  submitCount?: number
  children: ReactNode
}

export function Screen({
  title,
  kind,
  actions,
  isScrollable = true,
  footer,
  submitCount,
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
          <ScreenScrollView submitCount={submitCount}>{children}</ScreenScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <ScreenFooter isAboveTabBar={kind === 'tab'}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  )
}
