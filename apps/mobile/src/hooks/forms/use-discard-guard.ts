import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { requestConfirmation } from '../../store/overlay-store'

/** Asks before a dirty form is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isReleasedRef = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isReleasedRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return () => {
    isReleasedRef.current = true
  }
}
