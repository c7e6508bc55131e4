import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import type { SamplePets } from './pets'

export async function addSampleVaccines(
  _context: ServiceContext,
  _pets: SamplePets
): Promise<void> {}
