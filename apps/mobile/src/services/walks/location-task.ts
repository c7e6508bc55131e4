import {
  applyWalkEvent,
  DAY_MS,
  isUsableFix,
  type LocationFix,
  type WalkEvent,
} from '@patiyol/shared'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { handleWalkPosition } from '../hazards/walk-hazards'
import { announceMilestone } from './voice-announcements'
import { writeCheckpointIfDue } from './walk-checkpoints'
import {
  getWalkRecorder,
  MAX_RESTART_GAP_MS,
  replaceSession,
  startTracking,
  stopTracking,
  storeEvents,
  type ActiveWalk,
} from './walk-recorder'

interface BatchResult {
  walk: ActiveWalk
  /** The fixes that changed the session. */
  events: WalkEvent[]
  /** New fixes that give the walker's position, during a pause too. */
  validFixes: LocationFix[]
}

function applyBatch(walk: ActiveWalk, fixes: readonly LocationFix[]): BatchResult {
  let { session, latestFix } = walk
  const events: WalkEvent[] = []
  const validFixes: LocationFix[] = []
  const isPaused = session.status === 'paused'
  for (const fix of fixes) {
    const event = { kind: 'fix', ...fix } as const
    const nextSession = applyWalkEvent(session, event)
    const isNew = fix.t > (latestFix?.t ?? session.lastEventMs - 1)
    const isAccepted = nextSession.track.filter?.lastAcceptedFix === event
    if (nextSession !== session) events.push(event)
    if (isAccepted || (isPaused && isNew && isUsableFix(fix))) validFixes.push(fix)
    if (isNew) latestFix = fix
    session = nextSession
  }
  const position = validFixes.at(-1) ?? walk.position
  return {
    walk: replaceSession({ ...walk, latestFix, position }, session),
    events,
    validFixes,
  }
}

/** After a long gap, only the owner knows whether the walk goes on. */
function isRecordable({ session, isInterrupted }: ActiveWalk, fixes: LocationFix[]): boolean {
  if (!isInterrupted) return session.status !== 'ended'
  const firstNewFix = fixes.find(fix => fix.t > session.lastEventMs)
  const gapMs = firstNewFix ? firstNewFix.t - session.lastEventMs : 0
  return session.status === 'recording' && gapMs <= MAX_RESTART_GAP_MS
}

/** New fixes from a task that outlived the process continue the walk without the owner. */
async function continueWalk(context: ServiceContext, walk: ActiveWalk): Promise<ActiveWalk> {
  const { location, lifecycle } = context.platform
  try {
    if (!(await location.isTracking())) return walk
    // A task that Android restores can lack the foreground service that keeps it running.
    if (lifecycle.isForeground()) await startTracking(context)
    return { ...walk, isInterrupted: false }
  } catch (error) {
    recordError(context.platform, error)
    return walk
  }
}

export function handleLocationFixes(context: ServiceContext, batch: LocationFix[]): Promise<void> {
  const { platform } = context
  // One fix with a corrupt future timestamp would make every later fix look stale.
  const maxTimestampMs = platform.clock.getTimestampMs() + DAY_MS
  const fixes = batch
    .filter(fix => fix.t < maxTimestampMs)
    .sort((first, second) => first.t - second.t)

  return getWalkRecorder(context).updateWalk(async previous => {
    if (!previous || !isRecordable(previous, fixes)) {
      await stopTracking(context)
      return previous
    }
    const { walk, events, validFixes } = applyBatch(previous, fixes)
    const storedWalk =
      events.length === 0
        ? walk
        : await storeEvents(context, walk, events).catch((error: unknown) => {
            if (walk.unsavedEvents.length === 0) recordError(platform, error)
            return { ...walk, unsavedEvents: [...walk.unsavedEvents, ...events] }
          })
    if (storedWalk.unsavedEvents.length === 0) {
      await writeCheckpointIfDue(context, walk.id, previous.session, walk.session)
    }
    await announceMilestone(context, previous.session, walk.session)
    for (const fix of validFixes) await handleWalkPosition(context, { walkId: walk.id, fix })
    return walk.isInterrupted && events.length > 0 ? continueWalk(context, storedWalk) : storedWalk
  })
}
