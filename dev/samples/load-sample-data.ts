import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import { updateSettings } from '@patiyol/mobile/src/services/settings/settings'
import { createSamplePets } from './pets'
import { addSampleReminders } from './reminders'
import { addSampleVaccines } from './vaccines'
import { addSampleWalks } from './walks'

/** Replaces the sample pets and their records. Other pets are not touched. */
export async function loadSampleData(context: ServiceContext): Promise<void> {
  const pets = await createSamplePets(context)
  await addSampleVaccines(context, pets)
  await addSampleReminders(context, pets)
  await addSampleWalks(context, pets)
  await updateSettings(context, { isOnboarded: true, activePetId: pets.puppy.id })
}
