import type { UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { selectPets } from '../../database/repositories/pets'
import type { Pet } from '../../database/schema/pets'
import { useSetting } from '../settings/use-settings'
import { useLocalQuery } from '../use-local-data'

/** Includes archived pets. */
export function usePetListQuery(): UseQueryResult<Pet[]> {
  return useLocalQuery(['pets'], ({ database }) => database.read(selectPets))
}

/** Pets that are not archived. The navigator mounts only after the list has loaded. */
export function useCurrentPets(): Pet[] {
  const { data } = usePetListQuery()
  return useMemo(() => data?.filter(pet => pet.archivedAt === null) ?? [], [data])
}

export function usePetById(petId: string | null | undefined): Pet | null {
  return usePetListQuery().data?.find(pet => pet.id === petId) ?? null
}

/** An archived pet is active only while the owner has opened its records. */
export function useActivePet(): Pet | null {
  const selectedPet = usePetById(useSetting('activePetId'))
  const [firstPet] = useCurrentPets()
  return selectedPet ?? firstPet ?? null
}
