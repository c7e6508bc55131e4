import {
  applyWalkEvent,
  MIN_WALK_DISTANCE_M,
  summarizeWalk,
  type WalkAction,
  type WalkEvent,
} from '@patiyol/shared'
import { deleteActiveWalk, insertActiveWalk } from '../../database/repositories/active-walks'
import { insertWalk } from '../../database/repositories/walks'
import type { ServiceContext } from '../context'
import {
  createActiveWalk,
  getWalkRecorder,
  replaceSession,
  startTracking,
  stopTracking,
  storeEvents,
  type ActiveWalk,
} from './walk-recorder'

/** The first call recovers an unfinished walk, or stops a location task that has none. */
export async function loadActiveWalk(context: ServiceContext): Promise<ActiveWalk | null> {
  const { store, updateWalk } = getWalkRecorder(context)
  await updateWalk(async walk => walk)
  return store.getState().walk ?? null
}

/** Does nothing while another walk is active. */
export function startWalk(context: ServiceContext, petId: string): Promise<void> {
  const { platform, database } = context
  return getWalkRecorder(context).updateWalk(async walk => {
    if (walk) return walk
    const row = { id: platform.createUuid(), petId, startedAt: platform.clock.getTimestampMs() }
    try {
      await startTracking(context)
      await database.write(db => insertActiveWalk(db, row), { isSilent: true })
    } catch (error) {
      await stopTracking(context)
      throw error
    }
    return createActiveWalk(row)
  })
}

/** Tracking keeps running during a pause, because it cannot be restarted from the background. */
export function recordWalkAction(context: ServiceContext, kind: WalkAction): Promise<void> {
  const { clock, location } = context.platform
  const event = { kind, t: clock.getTimestampMs() }
  return getWalkRecorder(context).updateWalk(async walk => {
    if (!walk) return null
    if (kind === 'resume' && (walk.isInterrupted || !(await location.isTracking()))) {
      await startTracking(context)
    }
    // The time for which the app was not running is not walking time.
    const events: WalkEvent[] = walk.isInterrupted
      ? [{ kind: 'pause', t: walk.session.lastEventMs }, event]
      : [event]
    const storedWalk = await storeEvents(context, walk, events)
    if (kind === 'end') await stopTracking(context)
    const session = events.reduce(applyWalkEvent, walk.session)
    return { ...replaceSession(storedWalk, session), isInterrupted: false }
  })
}

/** Replaces the event log with a compact record in one transaction. `endedAt` cuts off a tail. */
export function saveWalk(
  context: ServiceContext,
  { endedAt }: { endedAt?: number }
): Promise<void> {
  const { database, settingsStore } = context
  return getWalkRecorder(context).updateWalk(async walk => {
    if (!walk) return null
    const summary = summarizeWalk(walk.session, settingsStore.getState().walkerWeightKg, endedAt)
    if (summary.distanceM < MIN_WALK_DISTANCE_M) {
      throw new RangeError(
        `distanceM must be at least ${MIN_WALK_DISTANCE_M}, received ${summary.distanceM}`
      )
    }
    await database.write(async db => {
      await insertWalk(db, { ...summary, id: walk.id, petId: walk.petId })
      await deleteActiveWalk(db)
    })
    await stopTracking(context)
    return null
  })
}

export function discardWalk(context: ServiceContext): Promise<void> {
  return getWalkRecorder(context).updateWalk(async () => {
    await context.database.write(deleteActiveWalk, { isSilent: true })
    await stopTracking(context)
    return null
  })
}
