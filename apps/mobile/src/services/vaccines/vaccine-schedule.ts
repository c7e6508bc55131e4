import {
  canCompleteSeries,
  compareDates,
  createForecast,
  CUSTOM_DOSING_RULE,
  findProtocolItem,
  getDoseStatus,
  type CalendarDate,
  type DoseInterval,
  type Forecast,
  type GivenDose,
  type ProtocolItem,
} from '@patiyol/shared'
import { selectPet } from '../../database/repositories/pets'
import { selectGivenDosesByItem, selectItemDoses } from '../../database/repositories/vaccine-doses'
import { selectVaccineItem, selectVaccineItems } from '../../database/repositories/vaccine-items'
import type { Pet } from '../../database/schema/pets'
import type { VaccineDose, VaccineItem } from '../../database/schema/vaccines'
import type { ServiceContext } from '../context'

/** Sorts after every real date. */
const MAX_DATE = '9999-12-31'

export interface VaccineSchedule<Dose extends GivenDose = GivenDose> extends Forecast<Dose> {
  pet: Pet
  item: VaccineItem
  /** Null for a custom vaccine, and for an item of the pet's former species. */
  protocolItem: ProtocolItem | null
  /** When set, `plannedDoses` is empty. */
  inactiveReason: 'archived' | 'otherSpecies' | 'stopped' | null
}

export function getIntervalOverride(item: VaccineItem): DoseInterval | null {
  return item.intervalCount === null ? null : { count: item.intervalCount, unit: item.intervalUnit }
}

export function createSchedule<Dose extends GivenDose>(
  pet: Pet,
  item: VaccineItem,
  doses: readonly Dose[],
  today: CalendarDate
): VaccineSchedule<Dose> {
  const protocolItem = findProtocolItem(pet.species, item.protocolKey)
  const rule = protocolItem ?? CUSTOM_DOSING_RULE
  const birthDate = protocolItem && pet.birthDate
  const { history, plannedDoses, isSeriesComplete } = createForecast({
    rule,
    birthDate,
    today,
    // A corrected birth date can move a booster to an age at which no series can have ended.
    givenDoses: doses.map(dose =>
      dose.isBooster && protocolItem && !canCompleteSeries(rule, birthDate, dose.givenDate)
        ? { ...dose, isBooster: false }
        : dose
    ),
    startDate: item.startDate,
    dueDateOverride: item.dueDateOverride,
    intervalOverride: getIntervalOverride(item),
    boosterWeeksOverride: item.boosterWeeksOverride,
  })

  let inactiveReason: VaccineSchedule['inactiveReason'] = null
  if (pet.archivedAt !== null) inactiveReason = 'archived'
  else if (item.protocolKey && !protocolItem) inactiveReason = 'otherSpecies'
  else if (item.isStopped) inactiveReason = 'stopped'
  return {
    pet,
    item,
    protocolItem,
    inactiveReason,
    history,
    isSeriesComplete,
    plannedDoses: inactiveReason ? [] : plannedDoses,
  }
}

/** The schedules of `pets` by pet id, each list ordered by its next due date. */
export async function loadSchedules(
  { database }: ServiceContext,
  { pets, today }: { pets: readonly Pet[]; today: CalendarDate }
): Promise<Map<string, VaccineSchedule[]>> {
  const { items, dosesByItem } = await database.read(async db => ({
    items: await selectVaccineItems(db),
    dosesByItem: await selectGivenDosesByItem(db),
  }))
  const petsById = new Map(pets.map(pet => [pet.id, pet]))
  const schedulesByPet = new Map<string, VaccineSchedule[]>(pets.map(pet => [pet.id, []]))
  for (const item of items) {
    const pet = petsById.get(item.petId)
    if (!pet) continue
    schedulesByPet
      .get(pet.id)
      ?.push(createSchedule(pet, item, dosesByItem.get(item.id) ?? [], today))
  }
  for (const schedules of schedulesByPet.values()) {
    schedules.sort((first, second) =>
      compareDates(
        first.plannedDoses[0]?.dueDate ?? MAX_DATE,
        second.plannedDoses[0]?.dueDate ?? MAX_DATE
      )
    )
  }
  return schedulesByPet
}

/** One item's schedule with its full dose rows, or null when the item has been deleted. */
export function loadItemSchedule(
  { database }: ServiceContext,
  { itemId, today }: { itemId: string; today: CalendarDate }
): Promise<VaccineSchedule<VaccineDose> | null> {
  return database.read(async db => {
    const item = await selectVaccineItem(db, itemId)
    const pet = item && (await selectPet(db, item.petId))
    return pet && createSchedule(pet, item, await selectItemDoses(db, itemId), today)
  })
}

/** True when the next dose is due or overdue. */
export function needsAttention({ plannedDoses }: VaccineSchedule, today: CalendarDate): boolean {
  const [nextDose] = plannedDoses
  return nextDose !== undefined && getDoseStatus(nextDose.dueDate, today) !== 'scheduled'
}
