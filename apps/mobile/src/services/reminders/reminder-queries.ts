import {
  addDays,
  addMonths,
  findOpenOccurrence,
  forecastSupply,
  isOpenOccurrence,
  listTodayOccurrences,
  type CalendarDate,
  type SupplyForecast,
  type TrackedOccurrence,
} from '@patiyol/shared'
import { readClock, type ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { loadOccurrences, loadReminder, loadReminders, type Reminder } from './load-reminders'

export interface ReminderOccurrence {
  reminder: Reminder
  occurrence: TrackedOccurrence
}

export interface TodayList {
  /** `isNext` marks each reminder's first open occurrence, the only one with a one-tap action. */
  items: (ReminderOccurrence & { isNext: boolean })[]
  lowSupplies: { reminder: Reminder; forecast: SupplyForecast }[]
}

export interface ReminderSummary {
  reminder: Reminder
  /** Due or upcoming. Null when the reminder is suspended or has finished. */
  nextOccurrence: TrackedOccurrence | null
  /** Null without a supply or without a next occurrence. */
  forecast: SupplyForecast | null
}

export async function loadTodayList({ database, platform }: ServiceContext): Promise<TodayList> {
  const clock = readClock(platform.clock)
  const reminders = (await database.read(db => loadReminders(db, {}, clock.today))).filter(
    reminder => reminder.petArchivedAt === null
  )
  const items = reminders.flatMap(reminder => {
    const occurrences = listTodayOccurrences(reminder, clock)
    const next = occurrences.find(isOpenOccurrence)
    return occurrences.map(occurrence => ({ reminder, occurrence, isNext: occurrence === next }))
  })
  const lowSupplies = reminders.flatMap(reminder => {
    const { supply } = reminder
    const forecast = supply && forecastSupply(reminder, supply, clock, supply.alertDayCount)
    return forecast?.kind === 'runsOut' ? [{ reminder, forecast }] : []
  })
  items.sort((first, second) => first.occurrence.timestampMs - second.occurrence.timestampMs)
  return { items, lowSupplies }
}

function summarizeReminder(reminder: Reminder, clock: ClockSnapshot): ReminderSummary {
  const nextOccurrence = findOpenOccurrence(reminder, clock)
  const forecast =
    nextOccurrence && reminder.supply && forecastSupply(reminder, reminder.supply, clock)
  return { reminder, nextOccurrence, forecast }
}

/** Soonest first; suspended and finished reminders come last. */
export async function listPetReminders(
  { database, platform }: ServiceContext,
  petId: string
): Promise<ReminderSummary[]> {
  const clock = readClock(platform.clock)
  const reminders = await database.read(db => loadReminders(db, { petId }, clock.today))
  const getSortKey = ({ nextOccurrence }: ReminderSummary): number =>
    nextOccurrence?.timestampMs ?? Number.MAX_SAFE_INTEGER
  return reminders
    .map(reminder => summarizeReminder(reminder, clock))
    .sort((first, second) => getSortKey(first) - getSortKey(second))
}

/** Medicines that are neither suspended nor finished. */
export async function listCurrentMedicines(
  context: ServiceContext,
  petId: string
): Promise<Reminder[]> {
  return (await listPetReminders(context, petId))
    .filter(({ reminder, nextOccurrence }) => reminder.type === 'med' && nextOccurrence)
    .map(summary => summary.reminder)
}

export async function loadReminderSummary(
  { database, platform }: ServiceContext,
  reminderId: string
): Promise<ReminderSummary | null> {
  const clock = readClock(platform.clock)
  const reminder = await database.read(db => loadReminder(db, reminderId, clock.today))
  return reminder && summarizeReminder(reminder, clock)
}

export function listMonthOccurrences(
  { database, platform }: ServiceContext,
  { reminderId, monthStart }: { reminderId: string; monthStart: CalendarDate }
): Promise<TrackedOccurrence[]> {
  const clock = readClock(platform.clock)
  const range = { fromDate: monthStart, toDate: addDays(addMonths(monthStart, 1), -1) }
  return database.read(async db => {
    const reminder = await loadReminder(db, reminderId, clock.today)
    return reminder ? loadOccurrences(db, reminder, range, clock) : []
  })
}
