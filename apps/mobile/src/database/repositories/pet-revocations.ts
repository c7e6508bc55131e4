import { and, eq, isNull, ne, or } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { petRevocations } from '../schema/pet-revocations'
import { pets } from '../schema/pets'

export async function upsertPetRevocation(
  db: DatabaseExecutor,
  petId: string,
  revokedUserId: string | null
): Promise<void> {
  await db
    .insert(petRevocations)
    .values({ petId, revokedUserId })
    .onConflictDoUpdate({ target: petRevocations.petId, set: { revokedUserId } })
}

/** Excludes a pet that a backup has restored since its deletion. */
export async function selectUnrevokedPetIds(
  db: DatabaseExecutor,
  userId: string
): Promise<string[]> {
  const { petId, revokedUserId } = petRevocations
  const rows = await db
    .select({ petId })
    .from(petRevocations)
    .leftJoin(pets, eq(pets.id, petId))
    .where(and(isNull(pets.id), or(isNull(revokedUserId), ne(revokedUserId, userId))))
  return rows.map(row => row.petId)
}
