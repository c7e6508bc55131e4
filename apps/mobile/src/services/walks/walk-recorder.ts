import {
  createWalkSession,
  EMPTY_DRAWN_ROUTE,
  MINUTE_MS,
  updateDrawnRoute,
  type Coordinates,
  type DrawnRoute,
  type LocationFix,
  type WalkEvent,
  type WalkSession,
} from '@patiyol/shared'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { insertWalkEvents, selectActiveWalk } from '../../database/repositories/active-walks'
import type { ActiveWalkRow } from '../../database/schema/walks'
import { createSerialQueue } from '../../database/serial-queue'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { loadWalkSession } from './walk-checkpoints'

/** When the OS restarts the location task within this time of a kill, recording continues. */
export const MAX_RESTART_GAP_MS = 5 * MINUTE_MS

export interface ActiveWalk {
  id: string
  petId: string
  session: WalkSession
  drawnRoute: DrawnRoute
  /** Follows the walker during a pause too. */
  position: Coordinates | null
  /** The newest fix, usable or not. */
  latestFix: LocationFix | null
  /** The process ended during this walk, and recording has not continued since. */
  isInterrupted: boolean
  /** Fixes whose write failed. They are written again with the next batch. */
  unsavedEvents: readonly WalkEvent[]
}

export interface WalkRecorder {
  /** `walk` is undefined until the database has been read. */
  store: StoreApi<{ walk: ActiveWalk | null | undefined }>
  /** Runs transitions one at a time, after recovery, and publishes the walk that each returns. */
  updateWalk(transition: (walk: ActiveWalk | null) => Promise<ActiveWalk | null>): Promise<void>
}

export function createActiveWalk({ id, petId, startedAt }: ActiveWalkRow): ActiveWalk {
  return {
    id,
    petId,
    session: createWalkSession(startedAt),
    drawnRoute: EMPTY_DRAWN_ROUTE,
    position: null,
    latestFix: null,
    isInterrupted: false,
    unsavedEvents: [],
  }
}

export function replaceSession(walk: ActiveWalk, session: WalkSession): ActiveWalk {
  return { ...walk, session, drawnRoute: updateDrawnRoute(walk.drawnRoute, session.track.path) }
}

/** Appends the walk's unsaved events and `events` to its log. */
export async function storeEvents(
  { database }: ServiceContext,
  walk: ActiveWalk,
  events: readonly WalkEvent[]
): Promise<ActiveWalk> {
  await database.write(db => insertWalkEvents(db, walk.id, [...walk.unsavedEvents, ...events]), {
    isSilent: true,
  })
  return { ...walk, unsavedEvents: [] }
}

export function startTracking({ platform, i18n }: ServiceContext): Promise<void> {
  return platform.location.startTracking({
    title: i18n.t('walks.trackingNotice.title'),
    body: i18n.t('walks.trackingNotice.body'),
  })
}

/** Never rejects: the next batch of an orphaned task stops it again. */
export function stopTracking({ platform }: ServiceContext): Promise<void> {
  return platform.location.stopTracking().catch((error: unknown) => recordError(platform, error))
}

async function loadStoredWalk(context: ServiceContext): Promise<ActiveWalk | null> {
  const row = await context.database.read(selectActiveWalk)
  if (!row) return null
  const session = await loadWalkSession(context, row)
  return {
    ...replaceSession(createActiveWalk(row), session),
    position: session.track.filter?.lastAcceptedFix ?? null,
    isInterrupted: session.status !== 'ended',
  }
}

async function recoverWalk(context: ServiceContext): Promise<ActiveWalk | null> {
  const { platform } = context
  const walk = await loadStoredWalk(context)
  const canContinue =
    walk?.session.status === 'recording' &&
    platform.clock.getTimestampMs() - walk.session.lastEventMs <= MAX_RESTART_GAP_MS
  if (!canContinue) await stopTracking(context)
  return walk
}

export const getWalkRecorder = memoizeByContext((context): WalkRecorder => {
  const { database, platform } = context
  const store: WalkRecorder['store'] = createStore<{ walk: ActiveWalk | null | undefined }>(() => ({
    walk: undefined,
  }))
  const enqueueTask = createSerialQueue()

  const updateWalk: WalkRecorder['updateWalk'] = transition =>
    enqueueTask(async () => {
      if (store.getState().walk === undefined) store.setState({ walk: await recoverWalk(context) })
      store.setState({ walk: await transition(store.getState().walk ?? null) })
    })

  // Deleting the pet deletes its active walk by cascade.
  database.subscribe(() => {
    if (!store.getState().walk) return
    updateWalk(async walk => {
      if (!walk || (await database.read(selectActiveWalk))) return walk
      await stopTracking(context)
      return null
    }).catch((error: unknown) => recordError(platform, error))
  })
  return { store, updateWalk }
})
