import {
  addDays,
  getWeekStart,
  toCalendarDate,
  toTimestampMs,
  type CalendarDate,
} from '@patiyol/shared'
import {
  deleteWalkRow,
  selectWalkAtOffset,
  selectWalksSince,
} from '../../database/repositories/walks'
import type { Walk } from '../../database/schema/walks'
import type { ServiceContext } from '../context'

export const HISTORY_PAGE_SIZE = 30
const CHART_DAY_COUNT = 7

export interface WalkGroup {
  /** The day, or the Monday of the week. */
  date: CalendarDate
  walks: Walk[]
}

export interface WalkHistory {
  /** The last seven days, oldest first. */
  days: WalkGroup[]
  /** Complete weeks that have a walk, newest first. */
  weeks: WalkGroup[]
  hasMore: boolean
}

interface WalkHistoryInput {
  petId: string
  today: CalendarDate
  timeZone: string
  minWalkCount: number
}

/** Reads at least `minWalkCount` walks and the rest of the oldest one's week, so totals are whole. */
export function loadWalkHistory(
  { database }: ServiceContext,
  { petId, today, timeZone, minWalkCount }: WalkHistoryInput
): Promise<WalkHistory> {
  const firstChartDate = addDays(today, 1 - CHART_DAY_COUNT)
  const getWeekStartMs = (date: CalendarDate): number =>
    toTimestampMs(`${getWeekStart(date)}T00:00`, timeZone)

  return database.read(async db => {
    const boundaryWalk = await selectWalkAtOffset(db, petId, minWalkCount)
    const sinceMs = boundaryWalk
      ? Math.min(
          getWeekStartMs(toCalendarDate(boundaryWalk.startedAt, timeZone)),
          getWeekStartMs(firstChartDate)
        )
      : 0
    const days = Array.from({ length: CHART_DAY_COUNT }, (_, index): WalkGroup => ({
      date: addDays(firstChartDate, index),
      walks: [],
    }))
    const weeks: WalkGroup[] = []
    for (const walk of await selectWalksSince(db, petId, sinceMs)) {
      const date = toCalendarDate(walk.startedAt, timeZone)
      const weekStart = getWeekStart(date)
      if (weeks.at(-1)?.date !== weekStart) weeks.push({ date: weekStart, walks: [] })
      weeks.at(-1)?.walks.push(walk)
      days.find(day => day.date === date)?.walks.push(walk)
    }
    return { days, weeks, hasMore: boundaryWalk !== null }
  })
}

export function sumWalks(walks: readonly Walk[], field: 'distanceM' | 'durationS'): number {
  return walks.reduce((total, walk) => total + walk[field], 0)
}

export function deleteWalk({ database }: ServiceContext, walkId: string): Promise<void> {
  return database.write(db => deleteWalkRow(db, walkId))
}
