import { isPointActive, toWallClockTime, type Hazard, type SharedPoint } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { deletePoint } from '../../api/points'
import { getPointTypeName } from '../../hooks/map/point-appearance'
import { usePointMutation } from '../../hooks/map/use-point-mutation'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { usePlatform } from '../../hooks/use-service-context'
import { getApiClient } from '../../services/account/session'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { ItemMenu, type ItemMenuAction } from '../moderation/ItemMenu'

export function PointMenu({
  point,
  onRemoved,
}: {
  point: SharedPoint
  onRemoved: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { nowMs, timeZone } = useClock()
  const { sharing } = usePlatform()
  const navigation = useNavigation()
  const removeMutation = usePointMutation(
    context =>
      deletePoint(getApiClient(context), point.id).then(() => ({ ...point, active: false })),
    { showsErrorToast: true }
  )
  const typeName = getPointTypeName(t, point)
  const removeLabel = t(point.kind === 'hazard' ? 'hazards.retract' : 'map.point.remove')

  function shareHazard({ hazardType, createdAt, note, lat, lng }: Hazard): Promise<void> {
    // A message is forwarded for days, so it carries a date instead of an age.
    const time = toWallClockTime(Date.parse(createdAt), timeZone)
    const lines = [
      t('hazards.shareText', {
        title: typeName,
        time: `${formatDate(time.slice(0, 10))}, ${time.slice(11)}`,
      }),
      note,
      `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`,
      hazardType === 'poison' && t('hazards.vetAdvice'),
    ]
    return sharing.shareText(lines.filter(Boolean).join('\n'))
  }

  function openEditor(): void {
    if (point.kind === 'hazard') navigation.navigate('HazardForm', { hazard: point })
    else navigation.navigate('AidPointForm', { point })
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('map.point.removeQuestion', { title: point.title ?? typeName }),
      message: t('map.point.removeMessage'),
      confirmLabel: removeLabel,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removeMutation.mutateAsync()
    showToast({ message: t('map.point.removed') })
    onRemoved()
  }

  const actions: ItemMenuAction[] = []
  if (point.kind === 'hazard' && isPointActive(point, nowMs))
    actions.push({ title: t('hazards.share'), icon: Share, onPress: () => shareHazard(point) })
  if (point.canEdit)
    actions.push(
      { title: t('common.edit'), icon: Pencil, onPress: openEditor },
      { title: removeLabel, icon: Trash, isDestructive: true, onPress: confirmRemoval }
    )
  return (
    <ItemMenu
      variant="plain"
      itemKind={point.kind}
      itemId={point.id}
      isOwner={point.isOwner}
      actions={actions}
      onBlocked={onRemoved}
    />
  )
}
