import type { CalendarDate } from '@patiyol/shared'
import type { DatabaseExecutor } from '../../database/database'
import {
  deleteDoseRows,
  insertDoses,
  selectDose,
  selectItemDoses,
  updateDose,
} from '../../database/repositories/vaccine-doses'
import { updateVaccineItem } from '../../database/repositories/vaccine-items'
import type { NewVaccineDose, VaccineDose, VaccineItem } from '../../database/schema/vaccines'
import type { ServiceContext } from '../context'
import { writeWithUndo, type UndoWrite } from './undoable-write'
import { requireVaccineItem } from './vaccine-items'

export type DoseInput = Omit<NewVaccineDose, 'id' | 'endsSeries'>

async function isLatestDate(
  db: DatabaseExecutor,
  itemId: string,
  date: CalendarDate
): Promise<boolean> {
  return (await selectItemDoses(db, itemId)).every(dose => dose.givenDate <= date)
}

/** A dose that becomes its item's latest clears a changed due date; a backfilled one keeps it. */
export function recordDoses(context: ServiceContext, inputs: DoseInput[]): Promise<UndoWrite> {
  const doses = inputs.map(input => ({ ...input, id: context.platform.createUuid() }))
  return writeWithUndo(context, async db => {
    const clearedItems: VaccineItem[] = []
    for (const { itemId, givenDate } of doses) {
      const item = await requireVaccineItem(db, itemId)
      if (item.dueDateOverride === null || !(await isLatestDate(db, itemId, givenDate))) continue
      await updateVaccineItem(db, itemId, { dueDateOverride: null })
      clearedItems.push(item)
    }
    await insertDoses(db, doses)

    return async undoDb => {
      await deleteDoseRows(
        undoDb,
        doses.map(dose => dose.id)
      )
      for (const { id, dueDateOverride } of clearedItems) {
        await updateVaccineItem(undoDb, id, { dueDateOverride })
      }
    }
  })
}

export function editDose(
  context: ServiceContext,
  { id, ...changes }: Pick<VaccineDose, 'id'> & Partial<Omit<VaccineDose, 'itemId'>>
): Promise<UndoWrite> {
  return writeWithUndo(context, async db => {
    const previousDose = await selectDose(db, id)
    if (!previousDose) throw new Error(`id must name a vaccine dose, received ${id}`)
    await updateDose(db, id, changes)
    return undoDb => updateDose(undoDb, id, previousDose)
  })
}

export function deleteDose(context: ServiceContext, doseId: string): Promise<UndoWrite> {
  return writeWithUndo(context, async db => {
    const deletedDoses = await deleteDoseRows(db, [doseId])
    return undoDb => insertDoses(undoDb, deletedDoses)
  })
}

/** Completes the series at its latest dose. A changed due date goes with the dose that it moved. */
export function endSeries(context: ServiceContext, itemId: string): Promise<UndoWrite> {
  return writeWithUndo(context, async db => {
    const { dueDateOverride } = await requireVaccineItem(db, itemId)
    const lastDose = (await selectItemDoses(db, itemId)).at(-1)
    if (!lastDose) throw new Error(`item ${itemId} must have a given dose to end its series`)
    await updateDose(db, lastDose.id, { endsSeries: true })
    await updateVaccineItem(db, itemId, { dueDateOverride: null })

    return async undoDb => {
      await updateDose(undoDb, lastDose.id, { endsSeries: lastDose.endsSeries })
      await updateVaccineItem(undoDb, itemId, { dueDateOverride })
    }
  })
}
