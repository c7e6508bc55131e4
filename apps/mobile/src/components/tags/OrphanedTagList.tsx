import { formatPhoneNumber } from '@patiyol/shared'
import { StackActions, useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePetListQuery } from '../../hooks/pets/use-pet-list'
import { useOwnTags } from '../../hooks/tags/use-tags'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'

/** After a reinstall without a backup, the tag on the collar belongs to a pet id that is not here. */
export function OrphanedTagList(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: pets } = usePetListQuery()
  const { data: tags = [] } = useOwnTags()
  const orphanedTags = tags.filter(tag => pets?.every(pet => pet.id !== tag.petId))
  if (orphanedTags.length === 0) return null
  return (
    <Section title={t('tags.orphanedTitle')}>
      <ListCard>
        {orphanedTags.map(tag => (
          <ListRow
            key={tag.tagId}
            icon={QrCode}
            title={tag.petName}
            subtitle={formatPhoneNumber(tag.contactPhone)}
            onPress={() => navigation.dispatch(StackActions.push('PetTag', { petId: tag.petId }))}
          />
        ))}
      </ListCard>
    </Section>
  )
}
