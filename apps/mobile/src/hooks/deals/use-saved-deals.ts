import type { Deal } from '@patiyol/shared'
import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { selectSavedDeals } from '../../database/repositories/deals'
import type { SavedDeal } from '../../database/schema/deals'
import { canScheduleDealReminder } from '../../services/deals/deal-notifications'
import { removeSavedDeal, saveDeal } from '../../services/deals/saved-deals'
import { requestNotificationPermission } from '../../services/notifications/notification-permission'
import { readClock } from '../../store/clock-store'
import { showToast } from '../../store/overlay-store'
import { useLocalMutation, useLocalQuery } from '../use-local-data'
import { useServiceContext } from '../use-service-context'

export function useSavedDealsQuery(): UseQueryResult<SavedDeal[]> {
  return useLocalQuery(['saved-deals'], ({ database }) => database.read(selectSavedDeals))
}

export function useToggleSavedDeal(deal: Deal, saved: SavedDeal | undefined): () => Promise<void> {
  const { t } = useTranslation()
  const context = useServiceContext()
  const { haptics, notifications, clock } = context.platform
  const saveMutation = useLocalMutation(saveDeal)
  const removeMutation = useLocalMutation(removeSavedDeal)

  async function enableReminder(): Promise<void> {
    await saveMutation.mutateAsync({ deal, isReminderEnabled: true })
    let permission = await notifications.getPermission()
    if (permission === 'undetermined') permission = await requestNotificationPermission(context)
    if (permission === 'granted') return showToast({ message: t('deals.saved.reminderSet') })
    showToast({
      message: t('deals.options.notificationsOff'),
      isError: true,
      action: {
        label: t('common.openSettings'),
        onPress: () => context.platform.links.openAppSettings(),
      },
    })
  }

  return async () => {
    haptics.playHaptic('selection')
    if (saved) {
      await removeMutation.mutateAsync(deal.id)
      showToast({
        message: t('deals.saved.removed'),
        action: { label: t('common.undo'), onPress: () => saveMutation.mutateAsync(saved) },
      })
    } else {
      await saveMutation.mutateAsync({ deal })
      showToast({
        message: t('deals.saved.added'),
        action: canScheduleDealReminder(deal, readClock(clock))
          ? { label: t('deals.saved.remind'), onPress: enableReminder }
          : undefined,
      })
    }
  }
}
