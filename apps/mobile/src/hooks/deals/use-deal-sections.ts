import { getDealValidity, type Deal } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import {
  filterDeals,
  partitionBySpecies,
  type DealFilters,
} from '../../services/deals/deal-filters'
import { useCurrentPets } from '../pets/use-pet-list'
import { useDealDate } from './use-deal-catalog'

/** Longer names would be truncated beside the city filter. */
const MAX_TITLE_NAMES_LENGTH = 22

export interface DealSection {
  title: string
  deals: Deal[]
}

function getOwnPetsTitle(t: TFunction, pets: Pet[]): string {
  const [first, second, third] = pets.map(pet => pet.name)
  if (!first || third || first.length + (second?.length ?? 0) > MAX_TITLE_NAMES_LENGTH)
    return t('deals.sections.ownPets', { count: pets.length })
  return second
    ? t('deals.sections.twoPets', { first, second })
    : t('deals.sections.onePet', { name: first })
}

export function useActiveDeals(deals: Deal[]): Deal[] {
  const dealDate = useDealDate()
  return useMemo(
    () => deals.filter(deal => getDealValidity(deal, dealDate) === 'active'),
    [deals, dealDate]
  )
}

export function useDealSections(
  deals: Deal[],
  { category, city, query }: DealFilters
): DealSection[] {
  const { t } = useTranslation()
  const pets = useCurrentPets()
  return useMemo(() => {
    const matches = filterDeals(deals, { category, city, query })
    if (pets.length === 0) return [{ title: t('deals.sections.all'), deals: matches }]
    const { matching, other } = partitionBySpecies(
      matches,
      pets.map(pet => pet.species)
    )
    return [
      { title: getOwnPetsTitle(t, pets), deals: matching },
      { title: t('deals.sections.otherPets'), deals: other },
    ]
  }, [deals, category, city, query, pets, t])
}
