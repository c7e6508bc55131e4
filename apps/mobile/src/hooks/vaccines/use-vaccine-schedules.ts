import type { UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { selectPets } from '../../database/repositories/pets'
import { selectLatestVet } from '../../database/repositories/vaccine-doses'
import type { Pet } from '../../database/schema/pets'
import type { VaccineDose } from '../../database/schema/vaccines'
import { loadVaccineRecord, type VaccineRecord } from '../../services/vaccines/vaccine-record'
import {
  loadItemSchedule,
  loadSchedules,
  needsAttention,
  type VaccineSchedule,
} from '../../services/vaccines/vaccine-schedule'
import { useToday } from '../use-clock'
import { useLanguage } from '../use-formatter'
import { useLocalQuery } from '../use-local-data'

/** By pet id. One query serves every pet, so that switching pets reads nothing. */
export function useSchedulesQuery(): UseQueryResult<Map<string, VaccineSchedule[]>> {
  const today = useToday()
  return useLocalQuery(
    ['vaccine-schedules', today],
    async context =>
      loadSchedules(context, { pets: await context.database.read(selectPets), today }),
    { keepsPreviousData: true }
  )
}

export function useAttentionPetIds(): ReadonlySet<string> {
  const today = useToday()
  const { data } = useSchedulesQuery()
  return useMemo(() => {
    const schedules = [...(data?.values() ?? [])].flat()
    return new Set(
      schedules.filter(schedule => needsAttention(schedule, today)).map(({ pet }) => pet.id)
    )
  }, [data, today])
}

export function useItemScheduleQuery(
  itemId: string
): UseQueryResult<VaccineSchedule<VaccineDose> | null> {
  const today = useToday()
  return useLocalQuery(
    ['vaccine-item', itemId, today],
    context => loadItemSchedule(context, { itemId, today }),
    { keepsPreviousData: true }
  )
}

export function useVaccineRecordQuery(pet: Pet): UseQueryResult<VaccineRecord> {
  return useLocalQuery(['vaccine-record', pet, useLanguage()], context =>
    loadVaccineRecord(context, pet)
  )
}

export function useLatestVetQuery(petId: string): UseQueryResult<string | null> {
  return useLocalQuery(['latest-vet', petId], ({ database }) =>
    database.read(db => selectLatestVet(db, petId))
  )
}
