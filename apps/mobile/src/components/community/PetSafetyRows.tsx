import { useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import Siren from 'lucide-react-native/icons/siren'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useOwnLostAlerts } from '../../hooks/lost/use-lost-alerts'
import { useOwnTags } from '../../hooks/tags/use-tags'
import { getOutdatedTagFields } from '../../services/tags/save-tag'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { StatusBadge } from '../ui/StatusBadge'

export function PetSafetyRows({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const tagsQuery = useOwnTags()
  const tag = tagsQuery.data?.find(({ petId }) => petId === pet.id)
  const alert = useOwnLostAlerts().find(({ petId }) => petId === pet.id)
  const isTagOutdated = tag !== undefined && getOutdatedTagFields(tag, pet).length > 0
  const needsSignIn = pet.tagId !== null && tagsQuery.errorCode === 'sign_in_required'
  const tagSummary = t(tag ? 'tags.active' : needsSignIn ? 'tags.signInToManage' : 'tags.summary')

  return (
    <ListCard>
      <ListRow
        icon={QrCode}
        title={t('tags.title')}
        subtitle={isTagOutdated ? undefined : tagSummary}
        trailing={
          isTagOutdated && (
            <StatusBadge tone="warning" icon={TriangleAlert} label={t('tags.outdated.badge')} />
          )
        }
        onPress={() => navigation.navigate('PetTag', { petId: pet.id })}
      />
      {alert && (
        <ListRow
          icon={Siren}
          tone="error"
          title={t('lost.title')}
          trailing={<StatusBadge tone="error" icon={Siren} label={t('lost.missing')} />}
          onPress={() => navigation.navigate('LostAlert', { alertId: alert.id })}
        />
      )}
      {!alert && pet.archivedAt === null && (
        <ListRow
          icon={Siren}
          tone="error"
          title={t('lost.form.title')}
          subtitle={t('lost.summary')}
          onPress={() => navigation.navigate('LostAlertForm', { petId: pet.id })}
        />
      )}
    </ListCard>
  )
}
