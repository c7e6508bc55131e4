import type { Deal } from '@patiyol/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { SavedDeal } from '../../database/schema/deals'
import { useDealLabels } from '../../hooks/deals/use-deal-labels'
import { useToggleSavedDeal } from '../../hooks/deals/use-saved-deals'
import { IconButton } from '../ui/IconButton'

interface SaveDealButtonProps {
  deal: Deal
  saved: SavedDeal | undefined
  variant?: 'surface' | 'plain'
}

export function SaveDealButton({ deal, saved, variant }: SaveDealButtonProps): ReactElement {
  const { t } = useTranslation()
  const { title } = useDealLabels(deal)
  const toggleSavedDeal = useToggleSavedDeal(deal, saved)
  return (
    <IconButton
      variant={variant}
      icon={saved ? BookmarkCheck : Bookmark}
      color={saved && 'primary-text'}
      label={t(saved ? 'deals.saved.removeLabel' : 'deals.saved.addLabel', { title })}
      onPress={toggleSavedDeal}
    />
  )
}
