import {
  compareDates,
  getDoseStatus,
  type CalendarDate,
  type PlannedDoseStatus,
} from '@patiyol/shared'
import { selectPetDoses } from '../../database/repositories/vaccine-doses'
import { selectVaccineItems } from '../../database/repositories/vaccine-items'
import type { Pet } from '../../database/schema/pets'
import type { VaccineDose, VaccineItem } from '../../database/schema/vaccines'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { createSchedule } from './vaccine-schedule'
import {
  describeInvalidDose,
  getFullVaccineName,
  getSeriesLabel,
  getVaccineName,
} from './vaccine-text'

interface DoseEntry extends Pick<VaccineItem, 'protocolKey'> {
  itemId: string
  /** In the app's language: "Karma aşısı". */
  name: string
  /** With the international name where that differs: "Karma aşısı (DHPPi)". */
  fullName: string
}

export interface GivenDoseEntry extends DoseEntry, VaccineDose {
  /** Why the dose does not count, in the app's language. Null for a valid dose. */
  invalidText: string | null
}

export interface PlannedDoseEntry extends DoseEntry {
  /** Derived from the item and the dose number, so a changed due date keeps it. */
  id: string
  dueDate: CalendarDate
  status: PlannedDoseStatus
  /** "Dose 2 of 4". Null outside a primary series. */
  seriesLabel: string | null
}

export interface VaccineRecord {
  /** Newest first. */
  givenDoses: GivenDoseEntry[]
  /** Soonest first, overdue doses included. Empty for an archived pet. */
  plannedDoses: PlannedDoseEntry[]
}

export async function loadVaccineRecord(context: ServiceContext, pet: Pet): Promise<VaccineRecord> {
  const { database, i18n, platform } = context
  const { today } = readClock(platform.clock)
  const { items, doses } = await database.read(async db => ({
    items: await selectVaccineItems(db, pet.id),
    doses: await selectPetDoses(db, pet.id),
  }))

  const record: VaccineRecord = { givenDoses: [], plannedDoses: [] }
  for (const item of items) {
    const itemDoses = doses.filter(dose => dose.itemId === item.id)
    const schedule = createSchedule(pet, item, itemDoses, today)
    const entry: DoseEntry = {
      itemId: item.id,
      protocolKey: item.protocolKey,
      name: getVaccineName(i18n.t, item),
      fullName: getFullVaccineName(i18n.t, item),
    }
    for (const { dose, evaluation } of schedule.history) {
      const invalidText = describeInvalidDose(i18n.t, schedule, evaluation)
      record.givenDoses.push({ ...entry, ...dose, invalidText })
    }
    for (const dose of schedule.plannedDoses) {
      record.plannedDoses.push({
        ...entry,
        id: `${item.id}-${dose.doseNumber}`,
        dueDate: dose.dueDate,
        status: getDoseStatus(dose.dueDate, today),
        seriesLabel: getSeriesLabel(i18n.t, schedule, dose),
      })
    }
  }
  record.givenDoses.sort((first, second) => compareDates(second.givenDate, first.givenDate))
  record.plannedDoses.sort((first, second) => compareDates(first.dueDate, second.dueDate))
  return record
}
