import { eq, sql } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import { pets, type NewPet, type Pet } from '../schema/pets'

/** Includes archived pets. */
export function selectPets(db: DatabaseExecutor): Promise<Pet[]> {
  return db
    .select()
    .from(pets)
    .orderBy(pets.createdAt, sql`rowid`)
}

export async function selectPet(db: DatabaseExecutor, petId: string): Promise<Pet | null> {
  const [pet] = await db.select().from(pets).where(eq(pets.id, petId))
  return pet ?? null
}

export function upsertPet(db: DatabaseExecutor, pet: NewPet): Promise<Pet> {
  const { id, createdAt, ...changes } = pet
  return db
    .insert(pets)
    .values(pet)
    .onConflictDoUpdate({ target: pets.id, set: changes })
    .returning()
    .get()
}

export async function updatePet(
  db: DatabaseExecutor,
  petId: string,
  changes: Partial<Pet>
): Promise<void> {
  await db.update(pets).set(changes).where(eq(pets.id, petId))
}

export async function deletePetRow(db: DatabaseExecutor, petId: string): Promise<Pet | null> {
  const [pet] = await db.delete(pets).where(eq(pets.id, petId)).returning()
  return pet ?? null
}
