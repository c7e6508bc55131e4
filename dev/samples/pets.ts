import { deletePetRow } from '@patiyol/mobile/src/database/repositories/pets'
import type { Pet } from '@patiyol/mobile/src/database/schema/pets'
import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import { savePet } from '@patiyol/mobile/src/services/pets/save-pet'
import { readClock } from '@patiyol/mobile/src/store/clock-store'
import { addDays, addMonths } from '@patiyol/shared'

export const SAMPLE_PET_IDS = {
  puppy: '00000000-0000-4000-8000-000000000001',
  cat: '00000000-0000-4000-8000-000000000002',
}

export type SamplePets = Record<keyof typeof SAMPLE_PET_IDS, Pet>

export async function createSamplePets(context: ServiceContext): Promise<SamplePets> {
  const { today } = readClock(context.platform.clock)
  await context.database.write(async db => {
    for (const petId of Object.values(SAMPLE_PET_IDS)) await deletePetRow(db, petId)
  })
  return {
    puppy: await savePet(context, {
      id: SAMPLE_PET_IDS.puppy,
      name: 'Zeytin',
      species: 'dog',
      sex: 'female',
      birthDate: addDays(today, -87),
      breed: 'Kangal',
      weightKg: 8.4,
      microchip: '999000000000001',
      contactPhone: '+905321234567',
    }),
    cat: await savePet(context, {
      id: SAMPLE_PET_IDS.cat,
      name: 'Pamuk',
      species: 'cat',
      sex: 'male',
      birthDate: addMonths(today, -140),
      breed: 'Ankara',
      weightKg: 4.5,
      microchip: '999000000000002',
    }),
  }
}
