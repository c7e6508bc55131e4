import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePetListQuery } from '../../hooks/pets/use-pet-list'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { PetAvatar } from './PetAvatar'

export function ArchivedPetList(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pets = usePetListQuery().data?.filter(pet => pet.archivedAt !== null) ?? []
  if (pets.length === 0) return null
  return (
    <Section title={t('pets.archived.title')}>
      <ListCard>
        {pets.map(pet => (
          <ListRow
            key={pet.id}
            title={pet.name}
            leading={<PetAvatar pet={pet} />}
            onPress={() => navigation.navigate('PetProfile', { petId: pet.id })}
          />
        ))}
      </ListCard>
    </Section>
  )
}
