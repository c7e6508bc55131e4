import { toCalendarDate } from '@patiyol/shared'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { deleteBlock, fetchBlocks } from '../../api/moderation'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useServerQuery } from '../../hooks/server/use-server-query'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { showToast } from '../../store/overlay-store'

export function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { timeZone } = useClock()
  const query = useServerQuery(['blocks'], fetchBlocks, { requiresSignIn: true })
  const unblockMutation = useServerMutation(deleteBlock, { showsErrorToast: true })

  async function unblockAuthor(blockId: string): Promise<void> {
    await unblockMutation.mutateAsync(blockId)
    showToast({ message: t('account.blocks.unblocked') })
  }

  return (
    <Screen title={t('account.blocks.title')}>
      <ServerQueryContent query={query}>
        {blocks =>
          blocks.length === 0 ? (
            <EmptyState
              icon={Ban}
              tone="neutral"
              title={t('account.blocks.emptyTitle')}
              message={t('account.blocks.emptyMessage')}
            />
          ) : (
            <>
              <OfflineBanner query={query} />
              <ListCard>
                {blocks.map(({ id, itemKind, createdAt }) => (
                  <ListRow
                    key={id}
                    title={t(`account.blocks.authors.${itemKind}`)}
                    subtitle={formatDate(toCalendarDate(Date.parse(createdAt), timeZone))}
                    action={
                      <Button
                        size="small"
                        variant="tonal"
                        label={t('account.blocks.unblock')}
                        onPress={() => unblockAuthor(id)}
                      />
                    }
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </ServerQueryContent>
    </Screen>
  )
}
