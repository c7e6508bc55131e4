import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import SearchX from 'lucide-react-native/icons/search-x'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRequireSignIn } from '../../hooks/account/use-session'
import type { ServerQuery } from '../../hooks/server/use-server-query'
import { EmptyState } from '../ui/EmptyState'
import { LoadingState } from '../ui/LoadingState'
import { NotFoundState } from '../ui/NotFoundState'

interface ServerQueryContentProps<Data> {
  query: ServerQuery<Data>
  /** Tells a guest why this content needs an account. */
  signInMessage?: string
  children?: (data: Data) => ReactNode
}

/** Shows the loading, offline, sign-in, removed or error state until `query` has data. */
export function ServerQueryContent<Data>({
  query,
  signInMessage,
  children,
}: ServerQueryContentProps<Data>): ReactNode {
  const { t } = useTranslation()
  const requireSignIn = useRequireSignIn()
  const { data, errorCode, errorMessage } = query
  if (data !== undefined) return children?.(data)
  if (errorMessage === null) return <LoadingState />

  switch (errorCode) {
    case 'sign_in_required':
    case 'unauthenticated':
      return (
        <EmptyState
          icon={UserRound}
          title={t('account.signIn.requiredTitle')}
          message={signInMessage ?? t('account.signIn.intro')}
          action={{ label: t('account.signIn.title'), onPress: requireSignIn }}
        />
      )
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('account.offline.title')}
          message={t('account.offline.loadsLater')}
        />
      )
    // A read has no user input, so only a malformed id from a link fails validation.
    case 'validation_failed':
    case 'not_found':
      return (
        <NotFoundState
          icon={SearchX}
          title={t('account.notFoundTitle')}
          message={t('account.errors.not_found')}
        />
      )
    default:
      return (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title={t('common.errors.loadTitle')}
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )
  }
}
