import { deletePetRow } from '../../database/repositories/pets'
import type { ServiceContext } from '../context'
import { removePhoto } from './pet-photos'

/** Doses, reminders and walks cascade; the sync after the commit cancels the notifications. */
export async function deletePet(context: ServiceContext, petId: string): Promise<void> {
  const pet = await context.database.write(db => deletePetRow(db, petId))
  await removePhoto(context, pet?.photoPath)
}
