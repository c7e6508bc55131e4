import type { Tag } from '@patiyol/shared'
import { StackActions, useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePetListQuery } from '../../hooks/pets/use-pet-list'
import { EmptyState } from '../ui/EmptyState'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'

export function NoTagState({ petId, tags }: { petId: string; tags: Tag[] }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: pets = [] } = usePetListQuery()
  // After a reinstall without a backup, the tag on the collar belongs to a pet id that is not here.
  const orphanedTags = tags.filter(tag => !pets.some(pet => pet.id === tag.petId))
  return (
    <>
      <EmptyState
        icon={QrCode}
        title={t('tags.empty.title')}
        message={t('tags.empty.message')}
        action={{
          label: t('tags.empty.action'),
          isDisabled: !pets.some(pet => pet.id === petId),
          onPress: () => navigation.navigate('TagForm', { petId }),
        }}
      />
      {orphanedTags.length > 0 && (
        <Section title={t('tags.orphanedTitle')}>
          <ListCard>
            {orphanedTags.map(tag => (
              <ListRow
                key={tag.tagId}
                icon={QrCode}
                title={tag.petName}
                onPress={() =>
                  navigation.dispatch(StackActions.push('PetTag', { petId: tag.petId }))
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  )
}
