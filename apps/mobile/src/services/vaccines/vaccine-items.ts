import { PROTOCOLS, type CalendarDate, type ProtocolKey } from '@patiyol/shared'
import type { DatabaseExecutor } from '../../database/database'
import { updatePet } from '../../database/repositories/pets'
import { insertDoses } from '../../database/repositories/vaccine-doses'
import {
  deleteVaccineItemRow,
  insertVaccineItems,
  selectVaccineItem,
  selectVaccineItems,
  updateVaccineItem,
} from '../../database/repositories/vaccine-items'
import type { Pet } from '../../database/schema/pets'
import type { NewVaccineItem, VaccineItem } from '../../database/schema/vaccines'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { writeWithUndo, type UndoWrite } from './undoable-write'

interface ProtocolInput {
  pet: Pet
  /** Defaults to the preselected items of the pet's species. */
  protocolKeys?: readonly ProtocolKey[]
  /** Saved on a young pet that has no birth date. */
  estimatedBirthDate?: CalendarDate | null
}

export interface CustomVaccineInput extends Pick<
  NewVaccineItem,
  'petId' | 'startDate' | 'intervalCount' | 'intervalUnit'
> {
  customName: string
  /** Records a dose on `startDate`. */
  isGiven?: boolean
}

export type VaccineItemChanges = Pick<VaccineItem, 'id'> &
  Partial<Omit<VaccineItem, 'petId' | 'protocolKey' | 'startDate'>>

export async function requireVaccineItem(
  db: DatabaseExecutor,
  itemId: string
): Promise<VaccineItem> {
  const item = await selectVaccineItem(db, itemId)
  if (!item) throw new Error(`itemId must name a vaccine item, received ${itemId}`)
  return item
}

/** Adds the items that the pet lacks, and returns all of its items. */
export function applyProtocol(
  { database, platform }: ServiceContext,
  { pet, protocolKeys, estimatedBirthDate }: ProtocolInput
): Promise<VaccineItem[]> {
  const startDate = readClock(platform.clock).today
  const items = PROTOCOLS[pet.species]
    .filter(({ key, isPreselected }) => protocolKeys?.includes(key) ?? isPreselected)
    .map(({ key }) => ({ id: platform.createUuid(), petId: pet.id, protocolKey: key, startDate }))
  return database.write(async db => {
    if (estimatedBirthDate) {
      await updatePet(db, pet.id, { birthDate: estimatedBirthDate, isBirthDateEstimated: true })
    }
    await insertVaccineItems(db, items)
    return selectVaccineItems(db, pet.id)
  })
}

/** Returns the new item's id. */
export async function addCustomVaccine(
  { database, platform }: ServiceContext,
  { isGiven, ...item }: CustomVaccineInput
): Promise<string> {
  const itemId = platform.createUuid()
  await database.write(async db => {
    await insertVaccineItems(db, [{ ...item, id: itemId }])
    if (isGiven) {
      await insertDoses(db, [{ id: platform.createUuid(), itemId, givenDate: item.startDate }])
    }
  })
  return itemId
}

export function editVaccineItem(
  context: ServiceContext,
  { id, ...changes }: VaccineItemChanges
): Promise<UndoWrite> {
  return writeWithUndo(context, async db => {
    const previousItem = await requireVaccineItem(db, id)
    await updateVaccineItem(db, id, changes)
    return undoDb => updateVaccineItem(undoDb, id, previousItem)
  })
}

/** Its given doses cascade. */
export function deleteVaccineItem({ database }: ServiceContext, itemId: string): Promise<void> {
  return database.write(db => deleteVaccineItemRow(db, itemId))
}
