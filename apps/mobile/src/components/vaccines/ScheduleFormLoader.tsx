import type { ReactElement, ReactNode } from 'react'
import type { Pet } from '../../database/schema/pets'
import { useSchedulesQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { PetGuard } from '../pets/PetGuard'
import { FormLoader } from './FormLoader'

export interface PetSchedules {
  pet: Pet
  schedules: VaccineSchedule[]
}

interface ScheduleFormLoaderProps {
  title: string
  petId: string
  children: (data: PetSchedules) => ReactNode
}

export function ScheduleFormLoader({
  title,
  petId,
  children,
}: ScheduleFormLoaderProps): ReactElement {
  const query = useSchedulesQuery()
  return (
    <PetGuard petId={petId}>
      {pet => (
        <FormLoader title={title} query={query}>
          {schedulesByPet => children({ pet, schedules: schedulesByPet.get(petId) ?? [] })}
        </FormLoader>
      )}
    </PetGuard>
  )
}
