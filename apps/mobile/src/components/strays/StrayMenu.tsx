import type { Stray } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { deleteStray } from '../../api/strays'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { useSetCaregiverRole } from '../../hooks/strays/use-stray'
import { getStrayName } from '../../services/strays/stray-text'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { ItemMenu, type ItemMenuAction } from '../moderation/ItemMenu'

export function StrayMenu({ stray }: { stray: Stray }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const setCaregiverRole = useSetCaregiverRole(stray.id)
  const deleteMutation = useServerMutation(deleteStray, {
    invalidatedKeys: [['strays']],
    showsErrorToast: true,
  })

  async function leaveRole(): Promise<void> {
    await setCaregiverRole(false)
    showToast({
      message: t('strays.caregivers.left'),
      action: { label: t('common.undo'), onPress: () => setCaregiverRole(true) },
    })
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('map.point.removeQuestion', { title: getStrayName(t, stray) }),
      message: t('strays.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteMutation.mutateAsync(stray.id)
    navigation.goBack()
    showToast({ message: t('map.point.removed') })
  }

  const actions: (ItemMenuAction | false)[] = [
    stray.canEdit &&
      !stray.isCaregiver && {
        title: t('strays.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('StrayForm', { stray }),
      },
    stray.isCaregiver && {
      title: t('strays.caregivers.leave'),
      icon: UserMinus,
      onPress: leaveRole,
    },
    stray.canDelete && {
      title: t('map.point.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ]
  return (
    <ItemMenu
      itemKind="stray"
      itemId={stray.id}
      isOwner={stray.isOwner}
      actions={actions.filter(action => action !== false)}
      onBlocked={navigation.goBack}
    />
  )
}
