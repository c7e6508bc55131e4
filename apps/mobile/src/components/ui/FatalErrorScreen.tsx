import Bandage from 'lucide-react-native/icons/bandage'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

export function FatalErrorScreen({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={Bandage}
        tone="error"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  )
}
