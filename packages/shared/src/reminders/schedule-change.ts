import { addDays, toWallClockTime, type CalendarDate, type WallClockTime } from '../dates'
import { toOccurrence, type Occurrence } from './expand-occurrences'
import { findOpenOccurrence, type ReminderClock } from './occurrence-status'
import { getDatePart, getRuleTimes, getTimePart } from './rule'
import {
  iterateRule,
  iterateTimeline,
  takeThroughDate,
  type LogEntry,
  type ReminderHistory,
  type ScheduleVersion,
} from './timeline'

export type ScheduleChange = Pick<ScheduleVersion, 'rule' | 'isSuspended'>

interface ChangeContext extends ScheduleChange, ReminderClock {
  history: ReminderHistory
  dueAt: WallClockTime | null
}

function listSlots({ rule, history, timeZone }: ChangeContext, date: CalendarDate): Occurrence[] {
  return [...takeThroughDate(iterateRule(rule, history.entries, date, timeZone), date)]
}

/** Removes the slot that is nearest to `occurrence` from `slots`, and returns it. */
function takeNearestSlot(slots: Occurrence[], occurrence: Occurrence): Occurrence | undefined {
  const distances = slots.map(slot => Math.abs(slot.timestampMs - occurrence.timestampMs))
  return slots.splice(distances.indexOf(Math.min(...distances)), 1)[0]
}

/** Merges the old and new schedules for today, so that no dose is repeated or dropped. */
function planFirstDay(context: ChangeContext): { kept: Occurrence[]; upcoming: Occurrence[] } {
  const { history, rule, dueAt, today, nowMs, timeZone } = context
  const previous = [...takeThroughDate(iterateTimeline(history, today, timeZone), today)]
  const settled = previous.filter(({ entry, timestampMs }) => entry || timestampMs <= nowMs)
  if (context.isSuspended) return { kept: settled, upcoming: [] }

  const slots = listSlots(context, today)
  for (const occurrence of settled) if (occurrence.entry) takeNearestSlot(slots, occurrence)
  const futureSlots = slots.filter(slot => slot.timestampMs > nowMs)
  const due = settled.find(occurrence => occurrence.scheduledAt === dueAt)
  const isDueMoved = due && (takeNearestSlot(slots, due)?.timestampMs ?? nowMs) > nowMs

  // A pending dose whose new time has already passed keeps its old time for today.
  const pending = previous.filter(occurrence => !settled.includes(occurrence))
  const previousTimes = getRuleTimes(history.versions.at(-1)?.rule ?? rule)
  const passedSlots = slots.filter(
    slot => slot.timestampMs <= nowMs && !previousTimes.includes(getTimePart(slot.scheduledAt))
  )
  const retainedCount = Math.min(passedSlots.length, pending.length - futureSlots.length)
  const retained = pending
    .filter(({ scheduledAt }) => futureSlots.every(slot => slot.scheduledAt !== scheduledAt))
    .slice(0, rule.repeat === 'none' ? 0 : Math.max(0, retainedCount))

  return {
    kept: settled.filter(occurrence => !isDueMoved || occurrence !== due),
    upcoming: [...retained, ...futureSlots],
  }
}

function planDueOccurrence(
  context: ChangeContext
): Pick<ScheduleVersion, 'waivedTimes' | 'openFromAt'> {
  const { history, rule, isSuspended, dueAt, today, nowMs, timeZone } = context
  const current = history.versions.at(-1)
  const nowAt = toWallClockTime(nowMs, timeZone)
  const openFromAt = current?.isSuspended ? current.openFromAt : (dueAt ?? nowAt)
  const isPostponed = rule.repeat !== 'daily' && openFromAt < getDatePart(rule.startAt)
  const waivedTimes = current && current.fromDate >= today ? [...current.waivedTimes] : []
  if (dueAt && (isSuspended || isPostponed)) waivedTimes.push(dueAt)
  return { waivedTimes, openFromAt: isPostponed ? nowAt : openFromAt }
}

function countPriorOccurrences(context: ChangeContext, newWaivedTimes: WallClockTime[]): number {
  const { history, rule, today, nowMs, timeZone } = context
  const startDate = getDatePart(rule.startAt)
  if (!rule.count || startDate >= today) return 0

  // A course that began before the reminder was created has already used those occurrences.
  const [firstVersion] = history.versions
  const creationDate = firstVersion?.fromDate ?? today
  const firstTime = firstVersion?.firstDayTimes[0] ?? '24:00'
  const untrackedRule =
    firstVersion && getDatePart(firstVersion.rule.startAt) === startDate ? firstVersion.rule : rule
  const untracked = [
    ...takeThroughDate(iterateRule(untrackedRule, [], startDate, timeZone), creationDate),
  ].filter(({ scheduledAt, timestampMs }) =>
    firstVersion ? scheduledAt < `${creationDate}T${firstTime}` : timestampMs <= nowMs
  )

  const waivedTimes = [
    ...newWaivedTimes,
    ...history.versions.flatMap(version => version.waivedTimes),
  ]
  const tracked = [
    ...takeThroughDate(iterateTimeline(history, startDate, timeZone), addDays(today, -1)),
  ].filter(({ entry, scheduledAt }) => entry || !waivedTimes.includes(scheduledAt))
  return tracked.length + (startDate < creationDate ? untracked.length : 0)
}

/** An entry logged ahead of its day follows that day's new time, so that it still does not ring. */
function moveEarlyEntries<Entry extends LogEntry>(
  context: ChangeContext,
  entries: Entry[]
): Entry[] {
  const slotsByDate = new Map<CalendarDate, Occurrence[]>()
  const loggedTimes = new Set(entries.map(entry => entry.scheduledAt))
  return entries.map(entry => {
    const date = getDatePart(entry.scheduledAt)
    if (date <= context.today) return entry
    const daySlots = listSlots(context, date)
    if (daySlots.some(slot => slot.scheduledAt === entry.scheduledAt)) return entry
    const freeSlots =
      slotsByDate.get(date) ?? daySlots.filter(slot => !loggedTimes.has(slot.scheduledAt))
    slotsByDate.set(date, freeSlots)
    const slot = takeNearestSlot(freeSlots, toOccurrence(entry.scheduledAt, context.timeZone))
    return slot ? { ...entry, scheduledAt: slot.scheduledAt } : entry
  })
}

/**
 * The history after a reminder is created, edited, suspended or resumed at `clock`. `version` is
 * the last of `versions`. `entries` keeps its order, and an unchanged entry keeps its identity.
 */
export function applyScheduleChange<Entry extends LogEntry>(
  history: { versions: ScheduleVersion[]; entries: Entry[] },
  { rule, isSuspended }: ScheduleChange,
  clock: ReminderClock
): { version: ScheduleVersion; versions: ScheduleVersion[]; entries: Entry[] } {
  const openOccurrence = findOpenOccurrence(history, clock)
  const dueAt = openOccurrence?.status === 'due' ? openOccurrence.scheduledAt : null
  const context = { ...clock, history, rule, isSuspended, dueAt }

  const { waivedTimes, openFromAt } = planDueOccurrence(context)
  const { kept, upcoming } = planFirstDay(context)
  // Today's occurrences belong to an earlier course when the new one starts on a later day.
  const priorCount =
    getDatePart(rule.startAt) > clock.today
      ? 0 - kept.length
      : countPriorOccurrences(context, waivedTimes)
  const upcomingCount = Math.max(0, (rule.count ?? Infinity) - priorCount - kept.length)
  const firstDayTimes = [...kept, ...upcoming.slice(0, upcomingCount)].map(occurrence =>
    getTimePart(occurrence.scheduledAt)
  )

  const version = {
    fromDate: clock.today,
    rule,
    isSuspended,
    firstDayTimes: [...new Set(firstDayTimes)].sort(),
    priorCount,
    waivedTimes,
    openFromAt,
  }
  const versions = [...history.versions.filter(({ fromDate }) => fromDate < clock.today), version]
  const entries = moveEarlyEntries(context, history.entries)
  // A dose that is due again after a short pause can be missed like any other.
  const reopenedAt = findOpenOccurrence({ versions, entries }, clock)?.scheduledAt
  version.waivedTimes = waivedTimes.filter(time => time !== reopenedAt)
  return { version, versions, entries }
}
