import { formatPhoneNumber, type Tag } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useServiceContext } from '../../hooks/use-service-context'
import { syncAccount } from '../../services/account/account-sync'
import { getOutdatedTagFields } from '../../services/tags/save-tag'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'

export function TagWarnings({ tag }: { tag: Tag }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const context = useServiceContext()
  const pet = usePetById(tag.petId)
  const { permission, requestPermission } = useNotificationPermission()
  const outdatedFields = pet ? getOutdatedTagFields(tag, pet) : []
  const shownValues = { petName: tag.petName, contactPhone: formatPhoneNumber(tag.contactPhone) }

  async function enableNotifications(): Promise<void> {
    await requestPermission()
    await syncAccount(context)
  }

  return (
    <>
      {outdatedFields.length > 0 && (
        <>
          <Banner
            tone="warning"
            message={t('tags.outdated.title')}
            detail={outdatedFields
              .map(field => t(`tags.outdated.${field}`, { value: shownValues[field] }))
              .join(' ')}
          />
          <Button
            variant="tonal"
            label={t('tags.outdated.action')}
            onPress={() => navigation.navigate('TagForm', { petId: tag.petId, tag })}
          />
        </>
      )}
      {permission !== undefined && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('tags.notificationsOff')}
          detail={t('account.alerts.needsNotifications')}
          onPress={enableNotifications}
        />
      )}
    </>
  )
}
