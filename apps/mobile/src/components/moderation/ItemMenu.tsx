import type { ItemReference } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { createBlock } from '../../api/moderation'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'

export interface ItemMenuAction {
  title: string
  icon: LucideIcon
  isDestructive?: boolean
  onPress: () => unknown
}

interface ItemMenuProps extends ItemReference {
  /** An owner gets no Report or Block. */
  isOwner: boolean
  /** Listed before Report and Block. */
  actions?: readonly ItemMenuAction[]
  /** The item is hidden from now on, so its screen should close. */
  onBlocked: () => void
  variant?: 'surface' | 'plain'
}

export function ItemMenu({
  itemKind,
  itemId,
  isOwner,
  actions = [],
  onBlocked,
  variant,
}: ItemMenuProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const blockMutation = useServerMutation(createBlock, { showsErrorToast: true })

  async function blockAuthor(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.blocks.confirmTitle'),
      message: t('account.blocks.confirmMessage'),
      confirmLabel: t('account.blocks.confirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await blockMutation.mutateAsync({ itemKind, itemId })
    showToast({ message: t('account.blocks.blocked') })
    onBlocked()
  }

  const moderationActions: ItemMenuAction[] = [
    {
      title: t('account.report.title'),
      icon: Flag,
      onPress: () => navigation.navigate('ReportItem', { itemKind, itemId }),
    },
    { title: t('account.blocks.action'), icon: Ban, isDestructive: true, onPress: blockAuthor },
  ]
  const allActions = isOwner ? actions : [...actions, ...moderationActions]
  if (allActions.length === 0) return null
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('common.more')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListCard>
          {allActions.map(({ title, icon, isDestructive, onPress }) => (
            <ListRow
              key={title}
              title={title}
              icon={icon}
              tone={isDestructive ? 'error' : 'neutral'}
              onPress={() => {
                setIsOpen(false)
                return onPress()
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  )
}
