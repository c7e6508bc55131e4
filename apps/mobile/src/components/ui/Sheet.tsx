import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackHandler } from '../../hooks/use-back-handler'
import { dismissToast } from '../../store/overlay-store'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

const ANIMATION_CONFIG = { duration: 250 }

export const IsInSheetContext = createContext(false)

interface SheetProps {
  isOpen: boolean
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void
  title: string
  /** False when the content draws its own header; `title` is then the accessible name only. */
  hasHeader?: boolean
  children: ReactNode
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  )
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet border-t border-divider bg-surface" />
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-divider" />
    </View>
  )
}

/** The content renders in a portal at the root, outside the screen's own React contexts. */
export function Sheet({
  isOpen,
  onClose,
  title,
  hasHeader = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)
  const phaseRef = useRef<'closed' | 'open' | 'closing' | 'reopening'>('closed')
  useBackHandler(isOpen, onClose)

  // The modal ignores present() during its closing animation, and stalls on dismiss() when closed.
  useEffect(() => {
    const phase = phaseRef.current
    if (isOpen && phase === 'closed') {
      phaseRef.current = 'open'
      // An earlier toast would put its Undo over the sheet's controls.
      dismissToast()
      Keyboard.dismiss()
      modalRef.current?.present()
    } else if (!isOpen && phase === 'open') {
      phaseRef.current = 'closing'
      Keyboard.dismiss()
      modalRef.current?.dismiss()
    } else if (phase === 'closing' || phase === 'reopening') {
      phaseRef.current = isOpen ? 'reopening' : 'closing'
    }
  }, [isOpen])

  function handleDismiss(): void {
    const phase = phaseRef.current
    phaseRef.current = phase === 'reopening' ? 'open' : 'closed'
    if (phase === 'reopening') modalRef.current?.present()
    if (phase === 'open') onClose()
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + 24}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {hasHeader && (
            <View className="flex-row items-center gap-2">
              <AppText variant="heading" role="heading" aria-level={2} className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}
