import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import { useBackHandler } from '../../hooks/use-back-handler'
import { overlayStore, resolveConfirmation } from '../../store/overlay-store'
import { AppText } from './AppText'
import { Button } from './Button'

function cancelConfirmation(): void {
  resolveConfirmation(false)
}

/** Renders the dialog of `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation()
  const confirmation = useStore(overlayStore, state => state.confirmation)
  useBackHandler(confirmation !== null, cancelConfirmation)

  useEffect(() => {
    if (!confirmation) return
    Keyboard.dismiss()
    AccessibilityInfo.announceForAccessibility(confirmation.title)
  }, [confirmation])

  if (!confirmation) return null
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation
  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={cancelConfirmation}
      className="absolute inset-0 bg-scrim"
    >
      <ScrollView contentContainerClassName="grow justify-center px-6 py-16">
        <View className="gap-2 rounded-sheet border border-divider bg-surface p-6">
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          {message ? <AppText color="on-surface-variant">{message}</AppText> : null}
          <Button
            className="mt-4"
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={cancelConfirmation}
          />
        </View>
      </ScrollView>
    </View>
  )
}
