import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { dismissToast, overlayStore, TAB_BAR_HEIGHT } from '../../store/overlay-store'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 8000
const BOTTOM_MARGIN = 8

/** Renders the toast of `showToast`. Only its action takes touches. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets()
  const toast = useStore(overlayStore, state => state.toast)
  const offset = useStore(overlayStore, state => state.footer?.height ?? TAB_BAR_HEIGHT)

  useEffect(() => {
    if (!toast) return undefined
    // The keyboard would cover the message.
    if (toast.isError) Keyboard.dismiss()
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const { message, isError, action } = toast
  return (
    <View
      testID="toast"
      role={isError ? 'alert' : 'status'}
      pointerEvents="box-none"
      className="absolute inset-x-4 min-h-12 flex-row items-center rounded-card bg-on-surface"
      style={{ bottom: insets.bottom + offset + BOTTOM_MARGIN }}
    >
      <View pointerEvents="none" className="flex-1 flex-row items-center gap-3 px-4 py-3">
        <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
        <AppText variant="small" color="background" className="flex-1">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          className="min-h-12 justify-center px-4"
          onPress={() => {
            dismissToast()
            return action.onPress()
          }}
        >
          <AppText variant="smallStrong" color="background" className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}
