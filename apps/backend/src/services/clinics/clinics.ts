import {
  CLINIC_SEARCH_RADIUS_M,
  getDistanceM,
  type Clinic,
  type ClinicList,
  type Coordinates,
} from '@patiyol/shared'
import { sql } from 'drizzle-orm'
import { insertInBatches, runInTransaction } from '../../database/connection'
import { isWithinRadius } from '../../database/geo-conditions'
import { clinicDatasets, clinics } from '../../database/schema'
import type { DatabaseContext } from '../context'
import { getOpeningState } from './opening-hours'

export type ClinicRow = typeof clinics.$inferSelect

const MAX_GROUP_SIZE = 50

export async function listClinics(
  { database, clock }: DatabaseContext,
  center: Coordinates
): Promise<ClinicList> {
  const rows = await database
    .select()
    .from(clinics)
    .where(isWithinRadius(clinics, center, CLINIC_SEARCH_RADIUS_M))
  const [dataset = null] = await database.select().from(clinicDatasets)

  const nowMs = clock.getTimestampMs()
  const groups: Record<Clinic['status'], Clinic[]> = { open: [], unknown: [] }
  for (const row of rows) {
    const { status, ...hours } = getOpeningState(row, nowMs)
    if (status === 'closed') continue
    const { id, name, phone, address, lat, lng } = row
    const distanceM = Math.round(getDistanceM(center, row))
    groups[status].push({ id, name, phone, address, lat, lng, distanceM, status, ...hours })
  }
  const items = [groups.open, groups.unknown].flatMap(group =>
    group.sort((first, second) => first.distanceM - second.distanceM).slice(0, MAX_GROUP_SIZE)
  )
  return { items, dataset }
}

/** Readers see the previous dataset until the commit. */
export function replaceClinics(
  { database }: DatabaseContext,
  rows: ClinicRow[],
  dataset: typeof clinicDatasets.$inferInsert
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await transaction.execute(sql`lock table ${clinics} in exclusive mode`)
    await transaction.delete(clinics)
    await transaction.delete(clinicDatasets)
    await insertInBatches(rows, batch => transaction.insert(clinics).values(batch))
    await transaction.insert(clinicDatasets).values(dataset)
  })
}
