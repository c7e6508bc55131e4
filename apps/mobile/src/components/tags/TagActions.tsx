import { formatPhoneNumber, type Tag } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useRevokeTag } from '../../hooks/tags/use-tags'
import { requestConfirmation, showToast } from '../../store/overlay-store'
import { AppText } from '../ui/AppText'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'

export function TagActions({ tag }: { tag: Tag }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const revokeMutation = useRevokeTag()

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tags.revoke.question'),
      message: t('tags.revoke.message'),
      confirmLabel: t('tags.revoke.confirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await revokeMutation.mutateAsync(tag)
    navigation.goBack()
    showToast({ message: t('tags.revoke.done') })
  }

  return (
    <ListCard>
      <ListRow
        icon={MapPin}
        title={t('tags.scans.title')}
        subtitle={t('tags.scans.summary')}
        onPress={() => navigation.navigate('TagScans', { tagId: tag.tagId })}
      />
      <ListRow
        icon={Phone}
        title={t('tags.contact')}
        subtitle={formatPhoneNumber(tag.contactPhone)}
        onPress={() => navigation.navigate('TagForm', { petId: tag.petId, tag })}
      >
        <AppText variant="small" color="on-surface-variant">
          {t(tag.showWhatsApp ? 'tags.callAndWhatsApp' : 'tags.callOnly')}
        </AppText>
      </ListRow>
      <ListRow
        icon={Ban}
        tone="error"
        title={t('tags.revoke.action')}
        isDisabled={!isOnline}
        onPress={confirmRevocation}
      />
    </ListCard>
  )
}
