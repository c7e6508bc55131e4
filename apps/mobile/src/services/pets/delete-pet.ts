import { upsertPetRevocation } from '../../database/repositories/pet-revocations'
import { deletePetRow } from '../../database/repositories/pets'
import type { ServiceContext } from '../context'
import { syncRevocations } from '../tags/revocation-sync'
import { removePhoto } from './pet-photos'

/**
 * Doses, reminders and walks cascade; the sync after the commit cancels the notifications. The
 * pet's tag and lost alerts are revoked now or at the next connection.
 */
export async function deletePet(context: ServiceContext, petId: string): Promise<void> {
  const pet = await context.database.write(async db => {
    await upsertPetRevocation(db, petId, null)
    return deletePetRow(db, petId)
  })
  void syncRevocations(context)
  await removePhoto(context, pet?.photoPath)
}
