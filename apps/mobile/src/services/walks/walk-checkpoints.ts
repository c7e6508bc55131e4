import {
  applyWalkEvent,
  createWalkSession,
  decodeWalkSession,
  encodeWalkSession,
  MINUTE_MS,
  type WalkSession,
} from '@patiyol/shared'
import {
  selectWalkCheckpoint,
  selectWalkEvents,
  replaceWalkCheckpoint,
} from '../../database/repositories/active-walks'
import type { ActiveWalkRow } from '../../database/schema/walks'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'

const CHECKPOINT_INTERVAL_MS = 10 * MINUTE_MS

function getIntervalIndex({ startedAt, lastEventMs }: WalkSession): number {
  return Math.floor((lastEventMs - startedAt) / CHECKPOINT_INTERVAL_MS)
}

/** `session` must be the fold of the stored log. Never rejects, because the log alone suffices. */
export async function writeCheckpointIfDue(
  { database, platform }: ServiceContext,
  walkId: string,
  previousSession: WalkSession,
  session: WalkSession
): Promise<void> {
  if (getIntervalIndex(session) === getIntervalIndex(previousSession)) return
  const row = { walkId, appVersion: platform.appInfo.version, ...encodeWalkSession(session) }
  await database
    .write(db => replaceWalkCheckpoint(db, row), { isSilent: true })
    .catch((error: unknown) => recordError(platform, error))
}

/** Folds the events after the checkpoint, or all of them when this release has not written one. */
export function loadWalkSession(
  { database, platform }: ServiceContext,
  { id, startedAt }: ActiveWalkRow
): Promise<WalkSession> {
  return database.read(async db => {
    const checkpoint = await selectWalkCheckpoint(db, id, platform.appInfo.version)
    const events = await selectWalkEvents(db, id, checkpoint?.lastBatchId)
    return events.reduce(
      applyWalkEvent,
      checkpoint ? decodeWalkSession(checkpoint) : createWalkSession(startedAt)
    )
  })
}
