import { insertWalk, type WalkWithRoute } from '@patiyol/mobile/src/database/repositories/walks'
import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import { readClock } from '@patiyol/mobile/src/store/clock-store'
import {
  addDays,
  applyWalkEvent,
  createWalkSession,
  summarizeWalk,
  toTimestampMs,
  type LocationFix,
  type WalkEvent,
  type WalkSummary,
} from '@patiyol/shared'
import { BUILT_IN_ROUTES } from '../fakes/routes'
import type { SamplePets } from './pets'

const WALKER_WEIGHT_KG = 70
const SAMPLE_DAY_COUNT = 16
const PINS = [
  { kind: 'pee', fraction: 0.15 },
  { kind: 'poop', fraction: 0.45 },
  { kind: 'pee', fraction: 0.7 },
] as const

/** Runs `fixes`, whose `t` starts at 0, through the real reducer and adds three pins. */
export function summarizeSampleRoute(fixes: readonly LocationFix[]): WalkSummary {
  const durationMs = fixes.at(-1)?.t ?? 0
  const events: WalkEvent[] = [
    ...fixes.map(fix => ({ kind: 'fix' as const, ...fix })),
    ...PINS.map(({ kind, fraction }) => ({ kind, t: Math.round(durationMs * fraction) })),
  ]
  events.sort((first, second) => first.t - second.t)
  return summarizeWalk(events.reduce(applyWalkEvent, createWalkSession(0)), WALKER_WEIGHT_KG)
}

/** Dates a result of `summarizeSampleRoute` from `startedAt`. */
export function createSampleWalk(
  summary: WalkSummary,
  fields: Pick<WalkWithRoute, 'id' | 'petId' | 'startedAt'>
): WalkWithRoute {
  function shiftPoint<Point extends { t: number }>(point: Point): Point {
    return { ...point, t: point.t + fields.startedAt }
  }
  return {
    ...summary,
    ...fields,
    endedAt: summary.endedAt + fields.startedAt,
    route: summary.route.map(segment => segment.map(shiftPoint)),
    pottyPins: summary.pottyPins.map(shiftPoint),
  }
}

export async function addSampleWalks(context: ServiceContext, pets: SamplePets): Promise<void> {
  const { platform, database } = context
  const { nowMs, today, timeZone } = readClock(platform.clock)
  const { block, seaside } = BUILT_IN_ROUTES
  const routines = [
    { time: '07:40', fixes: seaside.fixes, everyDayCount: 3 },
    { time: '13:05', fixes: seaside.fixes.slice(0, 950), everyDayCount: 2 },
    { time: '20:15', fixes: block.fixes, everyDayCount: 1 },
  ]
  await database.write(async db => {
    for (const { time, fixes, everyDayCount } of routines) {
      const summary = summarizeSampleRoute(fixes)
      for (let dayOffset = 0; dayOffset < SAMPLE_DAY_COUNT; dayOffset += everyDayCount) {
        const startedAt = toTimestampMs(`${addDays(today, -dayOffset)}T${time}`, timeZone)
        const walk = createSampleWalk(summary, {
          id: platform.createUuid(),
          petId: pets.puppy.id,
          startedAt,
        })
        if (walk.endedAt <= nowMs) await insertWalk(db, walk)
      }
    }
  })
}
