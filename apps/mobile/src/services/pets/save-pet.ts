import { selectPet, updatePet, upsertPet } from '../../database/repositories/pets'
import { upsertSettings } from '../../database/repositories/settings'
import type { NewPet, Pet } from '../../database/schema/pets'
import type { FileLocation } from '../../platform/files'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { syncReminderSuspension } from '../reminders/save-reminder'
import { removePhoto, storePhoto } from './pet-photos'

export interface PetInput extends Omit<
  NewPet,
  'id' | 'createdAt' | 'photoPath' | 'tagId' | 'archivedAt'
> {
  id?: string
  /** Null removes the photo; undefined keeps it. */
  photo?: FileLocation | null
}

/** Creates or updates a pet. A new pet becomes the active one. */
export async function savePet(
  context: ServiceContext,
  { photo, ...input }: PetInput
): Promise<Pet> {
  const { database, platform, settingsStore } = context
  const id = input.id ?? platform.createUuid()
  const photoPath = photo && (await storePhoto(context, photo))

  const { pet, previousPet } = await database
    .write(async db => {
      const storedPet = await selectPet(db, id)
      if (!storedPet) await upsertSettings(db, { activePetId: id })
      const createdAt = platform.clock.getTimestampMs()
      return {
        previousPet: storedPet,
        pet: await upsertPet(db, { ...input, id, photoPath, createdAt }),
      }
    })
    .catch(async (error: unknown) => {
      if (photo?.root === 'cache') await removePhoto(context, photoPath)
      throw error
    })

  if (!previousPet) settingsStore.setState({ activePetId: id })
  else if (previousPet.photoPath !== pet.photoPath)
    await removePhoto(context, previousPet.photoPath)
  return pet
}

export function setPetArchived(
  { database, platform }: ServiceContext,
  { petId, isArchived }: { petId: string; isArchived: boolean }
): Promise<void> {
  const clock = readClock(platform.clock)
  return database.write(async db => {
    await updatePet(db, petId, { archivedAt: isArchived ? clock.nowMs : null })
    await syncReminderSuspension(db, petId, clock)
  })
}
