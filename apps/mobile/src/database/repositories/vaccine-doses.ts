import type { CalendarDate, GivenDose } from '@patiyol/shared'
import { desc, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm'
import type { DatabaseExecutor } from '../database'
import {
  vaccineDoses,
  vaccineItems,
  type NewVaccineDose,
  type VaccineDose,
} from '../schema/vaccines'

const DOSE_ROW_ID = sql`${vaccineDoses}.rowid`

/** The forecast inputs of every item, by item id. One row per item crosses the native bridge. */
export async function selectGivenDosesByItem(
  db: DatabaseExecutor
): Promise<Map<string, GivenDose[]>> {
  const { itemId, givenDate, isBooster, endsSeries } = vaccineDoses
  const rows = await db
    .select({
      itemId,
      json: sql<string>`json_group_array(json_array(${givenDate}, ${isBooster}, ${endsSeries}))`,
    })
    .from(vaccineDoses)
    .groupBy(itemId)
  return new Map(
    rows.map(row => [
      row.itemId,
      (JSON.parse(row.json) as [CalendarDate, number, number][]).map(values => ({
        givenDate: values[0],
        isBooster: values[1] === 1,
        endsSeries: values[2] === 1,
      })),
    ])
  )
}

/** Oldest first. */
export function selectPetDoses(db: DatabaseExecutor, petId: string): Promise<VaccineDose[]> {
  return db
    .select(getTableColumns(vaccineDoses))
    .from(vaccineDoses)
    .innerJoin(vaccineItems, eq(vaccineItems.id, vaccineDoses.itemId))
    .where(eq(vaccineItems.petId, petId))
    .orderBy(vaccineDoses.givenDate, DOSE_ROW_ID)
}

/** Oldest first. */
export function selectItemDoses(db: DatabaseExecutor, itemId: string): Promise<VaccineDose[]> {
  return db
    .select()
    .from(vaccineDoses)
    .where(eq(vaccineDoses.itemId, itemId))
    .orderBy(vaccineDoses.givenDate, DOSE_ROW_ID)
}

export async function selectDose(
  db: DatabaseExecutor,
  doseId: string
): Promise<VaccineDose | null> {
  const [dose] = await db.select().from(vaccineDoses).where(eq(vaccineDoses.id, doseId))
  return dose ?? null
}

/** The vet of the pet's latest dose that names one or, failing that, of another pet's. */
export async function selectLatestVet(db: DatabaseExecutor, petId: string): Promise<string | null> {
  const [row] = await db
    .select({ vet: vaccineDoses.vet })
    .from(vaccineDoses)
    .innerJoin(vaccineItems, eq(vaccineItems.id, vaccineDoses.itemId))
    .where(isNotNull(vaccineDoses.vet))
    .orderBy(desc(eq(vaccineItems.petId, petId)), desc(vaccineDoses.givenDate), desc(DOSE_ROW_ID))
    .limit(1)
  return row?.vet ?? null
}

export async function insertDoses(db: DatabaseExecutor, doses: NewVaccineDose[]): Promise<void> {
  if (doses.length > 0) await db.insert(vaccineDoses).values(doses)
}

export async function updateDose(
  db: DatabaseExecutor,
  doseId: string,
  changes: Partial<VaccineDose>
): Promise<void> {
  await db.update(vaccineDoses).set(changes).where(eq(vaccineDoses.id, doseId))
}

export function deleteDoseRows(db: DatabaseExecutor, doseIds: string[]): Promise<VaccineDose[]> {
  return db.delete(vaccineDoses).where(inArray(vaccineDoses.id, doseIds)).returning()
}
