import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, type EmptyStateProps } from './EmptyState'

/** For a screen whose record no longer exists. */
export function NotFoundState(
  props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>
): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      {...props}
      tone="neutral"
      action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
    />
  )
}
