import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

/** Keeps the label and the input above an error in view. */
const ERROR_TOP_MARGIN = 96

/** Each submission provides a new function, which scrolls to the first view that it receives. */
export const RevealErrorContext = createContext<((errorView: View) => void) | null>(null)

export function ScreenScrollView({
  submitCount = 0,
  children,
}: PropsWithChildren<{ submitCount?: number }>): ReactElement {
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const handledSubmitCountRef = useRef(0)

  const revealError = useCallback(
    (errorView: View) => {
      if (handledSubmitCountRef.current === submitCount || !contentRef.current) return
      handledSubmitCountRef.current = submitCount
      errorView.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - ERROR_TOP_MARGIN),
          animated: !isMotionReduced,
        })
      )
    },
    [isMotionReduced, submitCount]
  )

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
    >
      <View ref={contentRef} className="grow gap-3 px-4 pb-6">
        <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
      </View>
    </ScrollView>
  )
}
